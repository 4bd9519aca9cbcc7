import type { ReactElement } from 'react';

import { BannerForm } from '../components/editor/BannerForm';
import { EditorRecordLoader } from '../components/editor/EditorRecordLoader';
import { useBanners } from '../hooks/data/useBanners';
import type { StackScreenProps } from '../navigation/types';

export function EditorBannerFormScreen({
  route,
}: StackScreenProps<'EditorBannerForm'>): ReactElement {
  return (
    <EditorRecordLoader
      query={useBanners()}
      recordId={route.params?.bannerId}
      renderForm={(banner) => <BannerForm banner={banner} />}
    />
  );
}
