import type { ReactElement } from 'react';

import { EditorRecordLoader } from '../components/editor/EditorRecordLoader';
import { TariffForm } from '../components/editor/TariffForm';
import { useTariffs } from '../hooks/data/useTariffs';
import type { StackScreenProps } from '../navigation/types';

export function EditorTariffFormScreen({
  route,
}: StackScreenProps<'EditorTariffForm'>): ReactElement {
  return (
    <EditorRecordLoader
      query={useTariffs()}
      recordId={route.params?.tariffId}
      renderForm={(tariff) => <TariffForm tariff={tariff} operator={route.params?.operator} />}
    />
  );
}
