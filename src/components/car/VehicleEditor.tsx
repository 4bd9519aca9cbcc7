import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useVehicleForm } from '../../hooks/car/useVehicleForm';
import type { RecordFormOptions } from '../../hooks/data/useRecordForm';
import type { Vehicle } from '../../services/api/types';
import { formatModelName } from '../../utils/vehicleModel';
import { ModelPickerSheet } from '../catalogue/ModelPickerSheet';
import { FormTextField } from '../form/FormTextField';
import { FormScreen } from '../FormScreen';
import { SelectField } from '../SelectField';
import { VehicleDrawing } from './VehicleDrawing';

export function VehicleEditor({
  title,
  ...options
}: RecordFormOptions<Vehicle> & { title: string }): ReactElement {
  const { t } = useTranslation();
  const { form, screenProps, selectModel } = useVehicleForm(options);
  const model = useWatch({ control: form.control, name: 'model' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <FormScreen title={title} {...screenProps}>
      <VehicleDrawing model={model} />
      <SelectField
        label={t('car.form.model')}
        icon="car-sport-outline"
        valueText={model && formatModelName(model)}
        placeholder={t('car.form.modelPlaceholder')}
        error={form.formState.errors.modelId?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      <FormTextField
        isOptional
        form={form}
        name="nickname"
        label={t('car.form.nickname')}
        placeholder={t('car.form.nicknamePlaceholder')}
        autoCapitalize="words"
      />
      <ModelPickerSheet
        isOpen={isPickerOpen}
        selectedModelId={model?.id}
        onSelect={selectModel}
        onClose={() => setIsPickerOpen(false)}
      />
    </FormScreen>
  );
}
