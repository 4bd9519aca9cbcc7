import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useVehicleProgress } from '../../hooks/car/useVehicleProgress';
import { useRecordMutations } from '../../hooks/data/useRecordMutations';
import { useSettings, useVehicles } from '../../hooks/data/useRecords';
import { useReportEdit } from '../../hooks/data/useReportEdit';
import { useFormat } from '../../hooks/useFormat';
import type { Vehicle } from '../../services/api/types';
import { spacing } from '../../theme/tokens';
import { formatModelName } from '../../utils/vehicleModel';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { type Metric, MetricPanel } from '../MetricPanel';
import { Column, Row } from '../Stack';
import { VehiclePhotoPanel } from './VehiclePhotoPanel';

function useVehicleMetrics({ id, model }: Vehicle): Metric[] {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { rangeFactor } = useSettings();
  const { odometerKm } = useVehicleProgress(id);
  return [
    {
      icon: 'navigate',
      label: t('car.usableRange'),
      value: formatNumber(model.wltpCombinedKm * rangeFactor),
      unit: 'km',
    },
    {
      icon: 'battery-full',
      label: t('car.battery'),
      value: formatNumber(model.batteryKwh, 1),
      unit: 'kWh',
    },
    {
      icon: 'speedometer',
      label: t('car.odometer'),
      value: odometerKm === null ? t('car.noOdometer') : formatNumber(odometerKm),
      isMissing: odometerKm === null,
    },
  ];
}

function VehicleTitle({ vehicle: { nickname, model } }: { vehicle: Vehicle }): ReactElement {
  if (nickname) {
    return (
      <>
        <AppText role="heading" variant="section">
          {nickname}
        </AppText>
        <AppText color="muted">{formatModelName(model)}</AppText>
      </>
    );
  }
  return (
    <AppText role="heading" variant="section">
      <AppText variant="bodyStrong" color="accent">
        {model.make}
      </AppText>
      {`\n${model.model}`}
    </AppText>
  );
}

export function VehicleCard({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { saveRecord } = useRecordMutations();
  const reportEdit = useReportEdit();
  const metrics = useVehicleMetrics(vehicle);
  const hasSeveralVehicles = useVehicles().length > 1;

  function makePrimary(): void {
    reportEdit(saveRecord('vehicles', { ...vehicle, isPrimary: true }), t('car.madePrimary'));
  }

  return (
    <Card style={styles.card}>
      <VehiclePhotoPanel vehicle={vehicle} />
      <Row style={styles.heading}>
        <Column isFlexible gap="xxs" align="flex-start">
          <VehicleTitle vehicle={vehicle} />
          {hasSeveralVehicles && vehicle.isPrimary && (
            <Badge tone="success" icon="star" label={t('car.primary')} />
          )}
        </Column>
        <IconButton
          icon="create-outline"
          variant="inset"
          label={t('car.form.editTitle')}
          onPress={() => navigation.navigate('VehicleForm', { vehicleId: vehicle.id })}
        />
      </Row>
      <MetricPanel metrics={metrics} />
      {!vehicle.isPrimary && (
        <Button
          variant="tinted"
          size="small"
          icon="star-outline"
          label={t('car.makePrimary')}
          onPress={makePrimary}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
  heading: { paddingHorizontal: spacing.sm },
});
