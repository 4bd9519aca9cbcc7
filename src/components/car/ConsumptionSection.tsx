import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CHARGING_EFFICIENCIES,
  estimateRealConsumption,
  MIN_DISTANCE_KM,
  type RealConsumption,
  suggestRangeFactor,
} from '../../domain/realConsumption';
import { useRecordMutations } from '../../hooks/data/useRecordMutations';
import { useChargeSessions, useSettings } from '../../hooks/data/useRecords';
import { useReportEdit } from '../../hooks/data/useReportEdit';
import { useFormat } from '../../hooks/useFormat';
import type { Vehicle } from '../../services/api/types';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { SectionHeader } from '../SectionHeader';
import { SettingsGroup } from '../SettingsGroup';
import { SettingsRow } from '../SettingsRow';
import { Column, Row } from '../Stack';

function ConsumptionCard({ consumption }: { consumption: RealConsumption }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatNumber, formatPercent } = useFormat();
  const { updateSettings } = useRecordMutations();
  const reportEdit = useReportEdit();
  const rangeFactor = suggestRangeFactor(consumption, useSettings().rangeFactor);
  const formatLoss = (efficiency: number): string => formatPercent((1 - efficiency) * 100);

  return (
    <Card>
      <Row canWrap justify="space-between">
        <AppText variant="largeFigure">
          {formatNumber(consumption.kwhPer100Km, 1, 1)}
          <AppText variant="bodyStrong"> kWh/100 km</AppText>
        </AppText>
        <Badge label={`WLTP ${formatNumber(consumption.wltpKwhPer100Km, 1, 1)}`} />
      </Row>
      <AppText variant="caption" color="muted">
        {t('car.consumption.basis', {
          count: consumption.sessionCount,
          distance: formatDistance(consumption.distanceKm),
          acLoss: formatLoss(CHARGING_EFFICIENCIES.AC),
          dcLoss: formatLoss(CHARGING_EFFICIENCIES.DC),
        })}
      </AppText>
      {consumption.isLogIncomplete && (
        <Notice tone="neutral" message={t('car.consumption.incompleteLog')} />
      )}
      {rangeFactor !== null && (
        <Notice
          tone="warning"
          message={t('car.consumption.suggestion')}
          action={{
            label: t('car.consumption.useFactor', { factor: formatNumber(rangeFactor, 2, 2) }),
            onPress: () => reportEdit(updateSettings({ rangeFactor }), t('settings.saved')),
          }}
        />
      )}
    </Card>
  );
}

export function ConsumptionSection({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const consumption = estimateRealConsumption(vehicle, useChargeSessions());
  return (
    <Column gap="sm">
      <SectionHeader title={t('car.consumption.title')} />
      {consumption ? (
        <ConsumptionCard consumption={consumption} />
      ) : (
        <SettingsGroup>
          <SettingsRow
            icon="flash-outline"
            tone="warning"
            title={t('car.consumption.emptyTitle')}
            subtitle={t('car.consumption.emptyMessage', {
              distance: formatDistance(MIN_DISTANCE_KM),
            })}
          />
        </SettingsGroup>
      )}
    </Column>
  );
}
