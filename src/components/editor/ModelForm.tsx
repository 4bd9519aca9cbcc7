import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useModelForm } from '../../hooks/editor/useModelForm';
import type { VehicleModel } from '../../services/api/types';
import { getToday } from '../../utils/dates';
import { FormChoiceField } from '../form/FormChoiceField';
import { FormDateField } from '../form/FormDateField';
import { FormNumberField } from '../form/FormNumberField';
import { FormTextField } from '../form/FormTextField';
import { FormScreen } from '../FormScreen';
import { SectionHeader } from '../SectionHeader';

const BODY_TYPES = ['hatchback', 'sedan', 'suv', 'van'] as const;

export function ModelForm({ model }: { model: VehicleModel | undefined }): ReactElement {
  const { t } = useTranslation();
  const { form, screenProps } = useModelForm(model);
  return (
    <FormScreen {...screenProps}>
      <FormTextField
        form={form}
        name="make"
        nextField="model"
        label={t('editor.models.make')}
        autoCorrect={false}
      />
      <FormTextField
        form={form}
        name="model"
        nextField="priceTry"
        label={t('editor.models.model')}
        autoCorrect={false}
      />
      <FormNumberField
        isWholeNumber
        form={form}
        name="priceTry"
        nextField="wltpCombinedKm"
        label={t('catalogue.figures.priceTry')}
        unit="₺"
        onChangeText={() => form.setValue('priceDate', getToday())}
      />
      <FormDateField
        form={form}
        name="priceDate"
        label={t('editor.models.priceDate')}
        maximumDate={getToday()}
      />
      <SectionHeader title={t('editor.models.specs')} subtitle={t('editor.models.specsHint')} />
      <FormNumberField
        isWholeNumber
        form={form}
        name="wltpCombinedKm"
        nextField="batteryKwh"
        label={t('catalogue.figures.wltpCombinedKm')}
        unit="km"
      />
      <FormNumberField
        form={form}
        name="batteryKwh"
        nextField="wltpCityKm"
        label={t('catalogue.figures.batteryKwh')}
        unit="kWh"
      />
      <FormNumberField
        isWholeNumber
        isOptional
        form={form}
        name="wltpCityKm"
        nextField="accel0to100S"
        label={t('catalogue.figures.wltpCityKm')}
        unit="km"
      />
      <FormNumberField
        isOptional
        form={form}
        name="accel0to100S"
        nextField="dcMaxKw"
        label={t('catalogue.figures.accel0to100S')}
        unit={t('editor.models.secondsUnit')}
      />
      <FormNumberField
        isWholeNumber
        isOptional
        form={form}
        name="dcMaxKw"
        nextField="dcChargeMin"
        label={t('catalogue.figures.dcMaxKw')}
        unit="kW"
      />
      <FormNumberField
        isWholeNumber
        isOptional
        form={form}
        name="dcChargeMin"
        nextField="dcChargeFromPct"
        label={t('catalogue.figures.dcChargeMin')}
        unit={t('editor.models.minutesUnit')}
      />
      <FormNumberField
        isWholeNumber
        isOptional
        form={form}
        name="dcChargeFromPct"
        nextField="source"
        label={t('editor.models.chargeFrom')}
        hint={t('editor.models.chargeFromHint')}
        unit="%"
      />
      <FormChoiceField
        isOptional
        presentation="sheet"
        form={form}
        name="bodyType"
        label={t('editor.models.bodyType')}
        options={[
          ...BODY_TYPES.map((value) => ({ value, label: t(`catalogue.bodyTypes.${value}`) })),
          { value: null, label: t('common.notAvailable') },
        ]}
      />
      <FormTextField
        isOptional
        form={form}
        name="source"
        label={t('editor.models.source')}
        hint={t('editor.models.sourceHint')}
      />
    </FormScreen>
  );
}
