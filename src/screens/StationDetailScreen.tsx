import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { NavigationSheet } from '../components/externalNavigation/NavigationSheet';
import { Screen } from '../components/Screen';
import { Row } from '../components/Stack';
import { ConnectorTiles } from '../components/stationDetail/ConnectorTiles';
import { ReportHistory } from '../components/stationDetail/ReportHistory';
import { ReportTiles } from '../components/stationDetail/ReportTiles';
import { StationOverview } from '../components/stationDetail/StationOverview';
import { StationPlaceholder } from '../components/stationDetail/StationPlaceholder';
import { TariffCard } from '../components/stationDetail/TariffCard';
import { StaleStatusNotice } from '../components/stations/StaleStatusNotice';
import { refreshQuery } from '../hooks/data/refreshQuery';
import { useStationDetailScreen } from '../hooks/stationDetail/useStationDetailScreen';
import { useFormat } from '../hooks/useFormat';
import type { StackScreenProps } from '../navigation/types';
import { spacing } from '../theme/tokens';

export function StationDetailScreen({ route }: StackScreenProps<'StationDetail'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [isNavigationOpen, setIsNavigationOpen] = useState(false);
  const { query, station, nowMs, reportStatus, logCharge } = useStationDetailScreen(
    route.params.stationId,
  );

  if (!station) {
    return (
      <Screen title={t('stations.detail.title')}>
        <StationPlaceholder query={query} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('stations.detail.title')}
      onRefresh={() => refreshQuery(query)}
      footer={
        <Row canWrap>
          <Button
            size="large"
            variant="secondary"
            label={t('stations.detail.logCharge')}
            onPress={logCharge}
            style={styles.action}
          />
          <Button
            size="large"
            icon="navigate"
            label={t('stations.directions')}
            onPress={() => setIsNavigationOpen(true)}
            style={styles.action}
          />
        </Row>
      }
    >
      <StaleStatusNotice query={query} />
      <StationOverview station={station} nowMs={nowMs} />
      {station.active && <ReportTiles onReport={reportStatus} />}
      <ConnectorTiles connectors={station.connectors} />
      <TariffCard tariff={station.tariff} />
      <ReportHistory reports={station.reports} nowMs={nowMs} />
      <AppText variant="caption" color="muted" align="center">
        {t('stations.dataDate', { date: formatDate(station.cachedAt) })}
      </AppText>
      <NavigationSheet
        target={isNavigationOpen ? station : null}
        subtitle={station.address}
        onClose={() => setIsNavigationOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, paddingHorizontal: spacing.sm } });
