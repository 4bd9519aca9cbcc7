import type { ReactElement } from 'react';

import { EditorRecordLoader } from '../components/editor/EditorRecordLoader';
import { ModelForm } from '../components/editor/ModelForm';
import { useVehicleModels } from '../hooks/data/useVehicleModels';
import type { StackScreenProps } from '../navigation/types';

export function EditorModelFormScreen({
  route,
}: StackScreenProps<'EditorModelForm'>): ReactElement {
  return (
    <EditorRecordLoader
      query={useVehicleModels()}
      recordId={route.params?.modelId}
      renderForm={(model) => <ModelForm model={model} />}
    />
  );
}
