import { z } from 'zod';

import { schemaLimits } from '../../services/api/limits';
import type { Schemas, VehicleModel } from '../../services/api/types';
import { getToday } from '../../utils/dates';
import { useApi } from '../data/useApi';
import { useFieldSchemas } from '../useFieldSchemas';
import { useFormat } from '../useFormat';
import { useEditorForm, type EditorFormState } from './useEditorForm';

type ModelInput = Required<Omit<Schemas['VehicleModelInput'], 'active'>>;
type ModelValues = Record<Exclude<keyof ModelInput, 'bodyType'>, string> &
  Pick<ModelInput, 'bodyType'>;

const LIMITS = schemaLimits.VehicleModelInput;

export function useModelForm(
  model: VehicleModel | undefined,
): EditorFormState<ModelValues, ModelInput> {
  const api = useApi();
  const fields = useFieldSchemas();
  const { formatNumber, formatNumberInput } = useFormat();
  return useEditorForm<ModelValues, ModelInput>({
    section: 'models',
    recordId: model?.id,
    schema: z.object({
      make: fields.text(LIMITS.make),
      model: fields.text(LIMITS.model),
      bodyType: z.custom<ModelInput['bodyType']>(),
      priceTry: fields.wholeNumber(LIMITS.priceTry),
      priceDate: fields.pastDate(),
      wltpCombinedKm: fields.wholeNumber(LIMITS.wltpCombinedKm),
      batteryKwh: fields.decimal(LIMITS.batteryKwh),
      wltpCityKm: fields.optionalWholeNumber(LIMITS.wltpCityKm),
      accel0to100S: fields.optionalDecimal(LIMITS.accel0to100S),
      dcMaxKw: fields.optionalWholeNumber(LIMITS.dcMaxKw),
      dcChargeMin: fields.optionalWholeNumber(LIMITS.dcChargeMin),
      dcChargeFromPct: fields.optionalWholeNumber(LIMITS.dcChargeFromPct),
      source: fields.optionalText(LIMITS.source),
    }),
    defaultValues: {
      make: model?.make ?? '',
      model: model?.model ?? '',
      bodyType: model?.bodyType ?? null,
      priceTry: model ? formatNumber(model.priceTry) : '',
      priceDate: model?.priceDate ?? getToday(),
      wltpCombinedKm: formatNumberInput(model?.wltpCombinedKm),
      batteryKwh: formatNumberInput(model?.batteryKwh),
      wltpCityKm: formatNumberInput(model?.wltpCityKm),
      accel0to100S: formatNumberInput(model?.accel0to100S),
      dcMaxKw: formatNumberInput(model?.dcMaxKw),
      dcChargeMin: formatNumberInput(model?.dcChargeMin),
      dcChargeFromPct: formatNumberInput(model?.dcChargeFromPct),
      source: model?.source ?? '',
    },
    saveRecord: (params, body) => api.PUT('/vehicle-models/{id}', { params, body }),
    deleteRecord: (params) => api.DELETE('/vehicle-models/{id}', { params }),
  });
}
