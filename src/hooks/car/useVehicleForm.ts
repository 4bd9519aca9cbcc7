import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getVehicleName } from '../../domain/vehicleName';
import type { StackScreenProps } from '../../navigation/types';
import { schemaLimits } from '../../services/api/limits';
import type { Vehicle, VehicleModel } from '../../services/api/types';
import { vehicleModelSchema } from '../../services/records/recordSchemas';
import { type RecordFormOptions, type RecordFormState, useRecordForm } from '../data/useRecordForm';
import { useRecordMutations } from '../data/useRecordMutations';
import { useVehicles } from '../data/useRecords';
import { useFieldSchemas } from '../useFieldSchemas';
import { useToast } from '../useToast';

type VehicleValues = Pick<Vehicle, 'model' | 'modelId' | 'nickname'>;
type VehicleFormInput = Omit<VehicleValues, 'model'> & { model: VehicleModel | null };
type VehicleForm = UseFormReturn<VehicleFormInput, unknown, VehicleValues>;

export interface VehicleFormState extends RecordFormState<VehicleForm> {
  selectModel(model: VehicleModel): void;
}

export function useVehicleForm(options: RecordFormOptions<Vehicle>): VehicleFormState {
  const { record, rejection } = options;
  const { t } = useTranslation();
  const navigation = useNavigation<StackScreenProps<'VehicleForm'>['navigation']>();
  const { saveRecord, deleteRecord } = useRecordMutations();
  const showToast = useToast();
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
  const { recordId, errorMessage, storeEdit, confirmDeletion } = useRecordForm(form, options);

  async function saveVehicle(values: VehicleValues): Promise<void> {
    // A driver's first car becomes primary by itself; a further one must not displace it.
    const { isPrimary = false, photoUrl = null } = savedVehicle ?? {};
    const vehicle = { ...values, id: recordId, isPrimary, photoUrl };
    if (!(await storeEdit(saveRecord('vehicles', vehicle)))) {
      return;
    }
    showToast(t('car.form.saved'));
    // My Car opens on this vehicle, so that the change is visible.
    if (navigation.getState().routes.at(-2)?.name === 'Tabs') {
      navigation.popTo('Tabs', { screen: 'MyCar', params: { vehicleId: recordId } });
    } else {
      navigation.goBack();
    }
  }

  async function deleteVehicle(vehicle: Vehicle): Promise<void> {
    const isConfirmed = await confirmDeletion({
      title: t('car.form.deleteTitle', { name: getVehicleName(vehicle) }),
      message: t('car.form.deleteMessage'),
    });
    if (isConfirmed && (await storeEdit(deleteRecord('vehicles', vehicle)))) {
      showToast(t('car.form.deleted'));
      navigation.goBack();
    }
  }

  return {
    form,
    recordId,
    errorMessage,
    submit: form.handleSubmit(saveVehicle),
    remove: record && !rejection ? () => deleteVehicle(record) : undefined,
    selectModel(model) {
      form.setValue('model', model);
      form.setValue('modelId', model.id, { shouldDirty: true, shouldValidate: true });
    },
  };
}
