import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getVehicleName } from '../../domain/vehicleName';
import type { RecordFormOptions } from '../../hooks/data/useRecordForm';
import { useVehicles } from '../../hooks/data/useRecords';
import { CHARGE_KINDS } from '../../hooks/log/sessionFormSchema';
import { useSessionForm } from '../../hooks/log/useSessionForm';
import { useStationChoice } from '../../hooks/log/useStationChoice';
import { useFormat } from '../../hooks/useFormat';
import type { ChargeSession } from '../../services/api/types';
import { getToday } from '../../utils/dates';
import { FieldRow } from '../FieldRow';
import { FormChoiceField } from '../form/FormChoiceField';
import { FormDateField } from '../form/FormDateField';
import { FormNumberField } from '../form/FormNumberField';
import { FormOdometerField } from '../form/FormOdometerField';
import { FormScreen } from '../FormScreen';
import { Notice } from '../Notice';
import { StationField } from './StationField';

interface SessionEditorProps extends RecordFormOptions<ChargeSession> {
  title: string;
  initialStationId?: string;
}

export function SessionEditor({
  title,
  initialStationId,
  ...options
}: SessionEditorProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatNumberInput, formatPricePerKwh } = useFormat();
  const vehicles = useVehicles();
  const { form, recordId, screenProps } = useSessionForm(options);
  const stationChoice = useStationChoice(form, initialStationId);
  const suggestion = stationChoice.amountSuggestion;

  return (
    <FormScreen title={title} {...screenProps}>
      <FormDateField form={form} name="date" label={t('log.form.date')} maximumDate={getToday()} />
      <StationField form={form} choice={stationChoice} />
      <FormChoiceField
        form={form}
        name="kind"
        label={t('log.form.kind')}
        options={CHARGE_KINDS.map((kind) => ({ value: kind, label: kind }))}
      />
      <FieldRow>
        <FormNumberField
          form={form}
          name="kwh"
          nextField="amountTry"
          label={t('log.form.kwh')}
          unit="kWh"
        />
        <FormNumberField
          form={form}
          name="amountTry"
          nextField="odometerKm"
          label={t('log.form.amount')}
          unit={t('log.form.amountUnit')}
        />
      </FieldRow>
      {suggestion && (
        <Notice
          tone="success"
          icon="calculator-outline"
          message={t(`log.form.priceSources.${suggestion.priceSource}`, {
            price: formatPricePerKwh(suggestion.priceTryPerKwh),
          })}
          action={{
            label: t('log.form.useAmount', { amount: formatMoney(suggestion.amountTry) }),
            onPress: () =>
              form.setValue('amountTry', formatNumberInput(suggestion.amountTry), {
                shouldDirty: true,
                shouldValidate: true,
              }),
          }}
        />
      )}
      {(vehicles.length > 1 || options.rejection) && (
        <FormChoiceField
          form={form}
          name="vehicleId"
          presentation="sheet"
          label={t('log.form.vehicle')}
          options={vehicles.map((vehicle) => ({
            value: vehicle.id,
            label: getVehicleName(vehicle),
          }))}
        />
      )}
      <FormOdometerField isOptional form={form} recordId={recordId} />
    </FormScreen>
  );
}
