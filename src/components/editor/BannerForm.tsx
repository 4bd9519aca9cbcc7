import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBannerForm } from '../../hooks/editor/useBannerForm';
import { BANNER_TARGET_TABS } from '../../hooks/useHouseBanner';
import type { Schemas } from '../../services/api/types';
import { FormChoiceField } from '../form/FormChoiceField';
import { FormTextField } from '../form/FormTextField';
import { FormScreen } from '../FormScreen';

export function BannerForm({ banner }: { banner: Schemas['Banner'] | undefined }): ReactElement {
  const { t } = useTranslation();
  const { form, screenProps } = useBannerForm(banner);
  return (
    <FormScreen {...screenProps}>
      <FormChoiceField
        form={form}
        name="active"
        label={t('editor.banners.state')}
        options={[
          { value: true, label: t('editor.banners.active') },
          { value: false, label: t('editor.banners.inactive') },
        ]}
      />
      <FormTextField
        form={form}
        name="titleTr"
        nextField="bodyTr"
        label={t('editor.banners.titleTr')}
      />
      <FormTextField
        isOptional
        multiline
        form={form}
        name="bodyTr"
        label={t('editor.banners.bodyTr')}
      />
      <FormTextField
        form={form}
        name="titleEn"
        nextField="bodyEn"
        label={t('editor.banners.titleEn')}
      />
      <FormTextField
        isOptional
        multiline
        form={form}
        name="bodyEn"
        label={t('editor.banners.bodyEn')}
      />
      <FormChoiceField
        isOptional
        presentation="sheet"
        form={form}
        name="target"
        label={t('editor.banners.target')}
        options={[
          { value: null, label: t('editor.banners.noTarget') },
          ...Object.entries(BANNER_TARGET_TABS).map(([value, tab]) => ({
            value,
            label: t(`common.tabs.${tab}`),
          })),
        ]}
      />
      <FormTextField
        isOptional
        form={form}
        name="linkUrl"
        label={t('editor.banners.linkUrl')}
        hint={t('editor.banners.linkUrlHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormScreen>
  );
}
