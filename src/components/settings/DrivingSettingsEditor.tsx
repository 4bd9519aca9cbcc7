import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePrimaryVehicle } from '../../hooks/data/useRecords';
import { useDrivingSettingsForm } from '../../hooks/settings/useDrivingSettingsForm';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme/tokens';
import { Card } from '../Card';
import { FieldRow } from '../FieldRow';
import { FormNumberField } from '../form/FormNumberField';
import { FormScreen } from '../FormScreen';
import { SectionHeader } from '../SectionHeader';
import { Column } from '../Stack';
import { TripSettingSlider } from './TripSettingSlider';

export function DrivingSettingsEditor(): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatNumber, formatPercent } = useFormat();
  const { form, screenProps } = useDrivingSettingsForm();
  const vehicle = usePrimaryVehicle();
  const rangeFactor = useWatch({ control: form.control, name: 'rangeFactor' });
  const rangeHint = vehicle
    ? t('settings.trip.vehicleRangeHint', {
        wltp: formatDistance(vehicle.model.wltpCombinedKm),
        usable: formatDistance(vehicle.model.wltpCombinedKm * rangeFactor),
      })
    : t('settings.trip.rangeFactorHint');

  return (
    <FormScreen title={t('settings.drivingTitle')} {...screenProps}>
      <Column gap="md">
        <SectionHeader title={t('settings.petrol.title')} subtitle={t('settings.petrol.hint')} />
        <FieldRow>
          <FormNumberField
            form={form}
            name="petrolPriceTryPerL"
            nextField="petrolLPer100Km"
            label={t('settings.petrol.price')}
            unit="₺/L"
          />
          <FormNumberField
            form={form}
            name="petrolLPer100Km"
            label={t('settings.petrol.consumption')}
            unit="L/100 km"
          />
        </FieldRow>
      </Column>
      <Column gap="md" style={styles.tripSection}>
        <SectionHeader title={t('settings.trip.title')} subtitle={t('settings.trip.hint')} />
        <Card>
          <Column gap="xl">
            <TripSettingSlider
              form={form}
              name="rangeFactor"
              label={t('settings.trip.rangeFactor')}
              hint={rangeHint}
              stepsPerUnit={100}
              formatValue={(factor) => formatNumber(factor, 2, 2)}
            />
            <TripSettingSlider
              form={form}
              name="arrivalReservePct"
              label={t('settings.trip.reserve')}
              hint={t('settings.trip.reserveHint')}
              formatValue={formatPercent}
            />
            <TripSettingSlider
              form={form}
              name="chargeToPct"
              label={t('settings.trip.target')}
              hint={t('settings.trip.targetHint')}
              formatValue={formatPercent}
            />
          </Column>
        </Card>
      </Column>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ tripSection: { marginTop: spacing.sm } });
