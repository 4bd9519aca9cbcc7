import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import type { BatteryHealthEntry } from '../../services/api/types';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Column, Row } from '../Stack';
import { HealthChart } from './HealthChart';

/** The latest reading and the chart. `entries` are oldest first; it renders nothing if empty. */
export function HealthSummary({ entries }: { entries: BatteryHealthEntry[] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, formatDistance, formatPercent } = useFormat();
  const [firstEntry] = entries;
  const latestEntry = entries.at(-1);
  if (!firstEntry || !latestEntry) {
    return null;
  }
  const changePct = latestEntry.sohPct - firstEntry.sohPct;
  const hasGained = changePct > 0;
  const distanceKm = latestEntry.odometerKm - firstEntry.odometerKm;

  return (
    <>
      <Column gap="xxs">
        <Row canWrap justify="space-between">
          <AppText variant="largeFigure">{formatPercent(latestEntry.sohPct, 1, 1)}</AppText>
          {distanceKm > 0 && (
            <Badge
              icon={hasGained ? 'trending-up' : 'trending-down'}
              label={t(hasGained ? 'car.health.gain' : 'car.health.loss', {
                change: formatPercent(Math.abs(changePct), 1),
                distance: formatDistance(distanceKm),
              })}
            />
          )}
        </Row>
        <AppText variant="caption" color="muted">
          {t('car.health.latest', {
            date: formatDate(latestEntry.date),
            distance: formatDistance(latestEntry.odometerKm),
          })}
        </AppText>
      </Column>
      <HealthChart entries={entries} latestEntry={latestEntry} />
      {entries.length === 1 && (
        <AppText variant="caption" color="muted">
          {t('car.health.singleEntryHint')}
        </AppText>
      )}
    </>
  );
}
