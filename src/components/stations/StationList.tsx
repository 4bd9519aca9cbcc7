import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BestStations } from '../../hooks/stations/useBestStations';
import { useFormat } from '../../hooks/useFormat';
import { AdSlot } from '../AdSlot';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { SectionHeader } from '../SectionHeader';
import { Column } from '../Stack';
import { StationCard, type RankingProps } from './StationCard';
import { UnpricedStationRow } from './UnpricedStationRow';

const FULL_RANKING_COUNT = 3;

export function StationList({
  unpricedStations,
  stationDataUpdatedAt,
  ...ranking
}: BestStations & RankingProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { rankedStations, kind, nowMs } = ranking;
  const count = rankedStations.length;
  return (
    <>
      {count === 0 ? (
        <Notice message={t('stations.best.nonePriced', { kind })} />
      ) : (
        <Column gap="md">
          <SectionHeader
            title={t('stations.best.title', { count })}
            subtitle={t('stations.best.subtitle', { kind })}
          />
          {rankedStations.map((station) => (
            <StationCard key={station.id} station={station} {...ranking} />
          ))}
          {count < FULL_RANKING_COUNT && (
            <Notice message={t('stations.best.fewer', { count, kind })} />
          )}
        </Column>
      )}
      {count > 0 && <AdSlot />}
      {unpricedStations.length > 0 && (
        <Column gap="md">
          <SectionHeader
            title={t('stations.priceUnknown')}
            subtitle={t('stations.unpricedSubtitle')}
          />
          <Card>
            {unpricedStations.map((station) => (
              <UnpricedStationRow key={station.id} station={station} kind={kind} nowMs={nowMs} />
            ))}
          </Card>
        </Column>
      )}
      {stationDataUpdatedAt && (
        <AppText variant="caption" color="muted" align="center">
          {t('stations.dataDate', { date: formatDate(stationDataUpdatedAt) })}
        </AppText>
      )}
    </>
  );
}
