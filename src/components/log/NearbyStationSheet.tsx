import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useErrorMessage } from '../../hooks/data/useErrorMessage';
import { useNearbyStations } from '../../hooks/log/useNearbyStations';
import { useFormat } from '../../hooks/useFormat';
import { usePlatform } from '../../platform/PlatformContext';
import { queryLimits } from '../../services/api/limits';
import type { StationSummary } from '../../services/api/types';
import { spacing } from '../../theme/tokens';
import { IconTile } from '../IconTile';
import { OptionRow } from '../OptionRow';
import { SearchField } from '../SearchField';
import { Sheet } from '../Sheet';
import { SkeletonCards } from '../Skeleton';
import { Column } from '../Stack';
import { EmptyState, ErrorState, OfflineState } from '../StateViews';
import { KIND_TONES } from '../stations/PricePanel';

interface ResultsProps {
  searchText: string;
  onSelect(station: StationSummary): void;
}

function NearbyStationResults({ searchText, onSelect }: ResultsProps): ReactElement {
  const { t } = useTranslation();
  const { system } = usePlatform();
  const { formatDistance } = useFormat();
  const getErrorMessage = useErrorMessage();
  const state = useNearbyStations(searchText);

  switch (state.status) {
    case 'loading':
      return <SkeletonCards count={2} />;
    case 'offline':
      return <OfflineState isCompact message={t('log.station.emptyMessage')} />;
    case 'error':
      return (
        <ErrorState isCompact message={getErrorMessage(state.error)} onRetry={state.retrySearch} />
      );
    case 'noLocation':
      return (
        <EmptyState
          isCompact
          drawing="location"
          title={t('log.station.noLocationTitle')}
          message={t('log.station.noLocationMessage')}
          action={
            state.isBlocked
              ? {
                  label: t('log.station.openSettings'),
                  icon: 'settings-outline',
                  onPress: () => void system.openSettings(),
                }
              : { label: t('common.retry'), icon: 'refresh', onPress: state.retrySearch }
          }
        />
      );
    case 'loaded':
      return state.stations.length === 0 ? (
        <EmptyState
          isCompact
          drawing="search"
          title={t('log.station.emptyTitle')}
          message={t('log.station.emptyMessage')}
        />
      ) : (
        <Column>
          {state.stations.map((station) => {
            const kind = station.maxDcPowerKw ? 'DC' : 'AC';
            return (
              <OptionRow
                key={station.id}
                label={station.name}
                description={`${formatDistance(station.distanceKm)} · ${kind} · ${station.operator}`}
                leading={<IconTile icon="flash" tone={KIND_TONES[kind]} />}
                onPress={() => onSelect(station)}
              />
            );
          })}
        </Column>
      );
  }
}

interface NearbyStationSheetProps {
  isOpen: boolean;
  onSelect(station: StationSummary): void;
  onClose(): void;
}

/** The location is requested only once the sheet opens, because its content mounts then. */
export function NearbyStationSheet({
  isOpen,
  onSelect,
  onClose,
}: NearbyStationSheetProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  return (
    <Sheet
      isFullHeight
      isOpen={isOpen}
      title={t('log.station.nearby')}
      headerContent={
        <SearchField
          label={t('log.station.search')}
          maxLength={queryLimits['/stations/nearby'].q.maxLength}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
      onClose={onClose}
    >
      <Column style={styles.results}>
        <NearbyStationResults searchText={searchText} onSelect={onSelect} />
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({ results: { paddingTop: spacing.sm } });
