import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getVehicleName } from '../../domain/vehicleName';
import { schemaLimits } from '../../services/api/limits';
import type { Vehicle, VehicleModel } from '../../services/api/types';
import { vehicleModelSchema } from '../../services/records/recordSchemas';
import { useCloseForm } from '../data/useCloseForm';
import { type RecordFormOptions, type RecordFormState, useRecordForm } from '../data/useRecordForm';
import { useVehicles } from '../data/useRecords';
import { useFieldSchemas } from '../useFieldSchemas';

type VehicleValues = Pick<Vehicle, 'model' | 'modelId' | 'nickname'>;
type VehicleFormInput = Omit<VehicleValues, 'model'> & { model: VehicleModel | null };
type VehicleForm = UseFormReturn<VehicleFormInput, unknown, VehicleValues>;

export interface VehicleFormState extends RecordFormState<VehicleForm> {
  selectModel(model: VehicleModel): void;
}

export function useVehicleForm(options: RecordFormOptions<Vehicle>): VehicleFormState {
  const { record } = options;
  const { t } = useTranslation();
  const closeForm = useCloseForm();
  const savedVehicle = useVehicles().find(({ id }) => id === record?.id);

  const form: VehicleForm = useForm({
    resolver: zodResolver(
      z.object({
        // `modelId` carries the field's error, since the server's errors name it.
        modelId: z.string().min(1, t('car.form.modelRequired')),
        model: vehicleModelSchema.nullable().pipe(vehicleModelSchema),
        nickname: useFieldSchemas().optionalText(schemaLimits.VehicleInput.nickname),
      }),
    ),
    defaultValues: {
      modelId: record?.modelId ?? '',
      model: record?.model ?? null,
      nickname: record?.nickname ?? '',
    },
  });
  // A driver's first car becomes primary by itself; a further one must not displace it.
  const { isPrimary = false, photoUrl = null } = savedVehicle ?? {};

  const state = useRecordForm(form, options, {
    resource: 'vehicles',
    buildRecord: (values, id) => ({ ...values, id, isPrimary, photoUrl }),
    describeDeletion: (vehicle) => ({
      title: t('car.form.deleteTitle', { name: getVehicleName(vehicle) }),
      message: t('car.form.deleteMessage'),
    }),
    onSaved: ({ id }) =>
      closeForm(t('car.form.saved'), { screen: 'MyCar', params: { vehicleId: id } }),
    onDeleted: () => closeForm(t('car.form.deleted')),
  });

  return {
    ...state,
    selectModel(model) {
      form.setValue('model', model);
      form.setValue('modelId', model.id, { shouldDirty: true, shouldValidate: true });
    },
  };
}
