import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { schemaLimits } from '../../services/api/limits';
import type { Schemas } from '../../services/api/types';
import { useApi } from '../data/useApi';
import { useFieldSchemas } from '../useFieldSchemas';
import { useFormat } from '../useFormat';
import { useEditorForm, type EditorFormState } from './useEditorForm';

type TariffInput = Required<Schemas['TariffInput']>;
type TariffValues = Record<keyof TariffInput, string>;

const LIMITS = schemaLimits.TariffInput;

/** The server validates the high-power band; its field errors appear beside the fields. */
export function useTariffForm(
  tariff: Schemas['Tariff'] | undefined,
  newOperator = '',
): EditorFormState<TariffValues, TariffInput> {
  const { t } = useTranslation();
  const api = useApi();
  const fields = useFieldSchemas();
  const { formatNumberInput } = useFormat();
  return useEditorForm<TariffValues, TariffInput>({
    section: 'tariffs',
    recordId: tariff?.id,
    schema: z
      .object({
        operator: fields.text(LIMITS.operator),
        acTryPerKwh: fields.optionalDecimal(LIMITS.acTryPerKwh),
        dcTryPerKwh: fields.optionalDecimal(LIMITS.dcTryPerKwh),
        highPowerThresholdKw: fields.optionalWholeNumber(LIMITS.highPowerThresholdKw),
        highPowerDcTryPerKwh: fields.optionalDecimal(LIMITS.highPowerDcTryPerKwh),
      })
      .refine((values) => values.acTryPerKwh !== null || values.dcTryPerKwh !== null, {
        path: ['dcTryPerKwh'],
        error: t('editor.tariffs.priceRequired'),
      }),
    defaultValues: {
      operator: tariff?.operator ?? newOperator,
      acTryPerKwh: formatNumberInput(tariff?.acTryPerKwh),
      dcTryPerKwh: formatNumberInput(tariff?.dcTryPerKwh),
      highPowerThresholdKw: formatNumberInput(tariff?.highPowerThresholdKw),
      highPowerDcTryPerKwh: formatNumberInput(tariff?.highPowerDcTryPerKwh),
    },
    saveRecord: (params, body) => api.PUT('/tariffs/{id}', { params, body }),
    deleteRecord: (params) => api.DELETE('/tariffs/{id}', { params }),
  });
}
