import { z } from 'zod';

import { schemaLimits } from '../../services/api/limits';
import type { Schemas } from '../../services/api/types';
import { useApi } from '../data/useApi';
import { useFieldSchemas } from '../useFieldSchemas';
import { useEditorForm, type EditorFormState } from './useEditorForm';

type BannerInput = Required<Schemas['BannerInput']>;
type BannerValues = BannerInput & { linkUrl: string };

const LIMITS = schemaLimits.BannerInput;

export function useBannerForm(
  banner: Schemas['Banner'] | undefined,
): EditorFormState<BannerValues, BannerInput> {
  const api = useApi();
  const fields = useFieldSchemas();
  return useEditorForm<BannerValues, BannerInput>({
    section: 'banners',
    recordId: banner?.id,
    schema: z.object({
      titleTr: fields.text(LIMITS.titleTr),
      bodyTr: fields.optionalText(LIMITS.bodyTr),
      titleEn: fields.text(LIMITS.titleEn),
      bodyEn: fields.optionalText(LIMITS.bodyEn),
      target: z.custom<BannerInput['target']>(),
      linkUrl: fields.optionalText(LIMITS.linkUrl).transform((text) => text || null),
      active: z.boolean(),
    }),
    defaultValues: {
      titleTr: banner?.titleTr ?? '',
      bodyTr: banner?.bodyTr ?? '',
      titleEn: banner?.titleEn ?? '',
      bodyEn: banner?.bodyEn ?? '',
      target: banner?.target ?? null,
      linkUrl: banner?.linkUrl ?? '',
      active: banner?.active ?? true,
    },
    saveRecord: (params, body) => api.PUT('/banners/{id}', { params, body }),
    deleteRecord: (params) => api.DELETE('/banners/{id}', { params }),
  });
}
