import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getVehicleName } from '../../domain/vehicleName';
import { useRecordsLoadState } from '../../hooks/data/useRecords';
import { useFormat } from '../../hooks/useFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { BatteryHealthEntry, Vehicle } from '../../services/api/types';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Card, PressableCard } from '../Card';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { SectionHeader } from '../SectionHeader';
import { Column, Row } from '../Stack';
import { SyncStatusNotice } from '../sync/SyncStatusNotice';
import { HealthSummary } from './HealthSummary';

function HealthEntryRow({ entry }: { entry: BatteryHealthEntry }): ReactElement {
  const navigation = useNavigation();
  const { formatDate, formatDistance, formatPercent } = useFormat();
  const isLargeText = useIsLargeText();
  const { id: entryId, vehicleId } = entry;
  const health = formatPercent(entry.sohPct, 1, 1);
  const distance = formatDistance(entry.odometerKm);
  const date = formatDate(entry.date);
  return (
    <PressableCard
      label={[health, distance, date].join(', ')}
      onPress={() => navigation.navigate('BatteryHealthForm', { vehicleId, entryId })}
      style={styles.row}
    >
      <Row gap="md">
        {!isLargeText && <IconTile icon="pulse-outline" tone="info" shape="square" />}
        <Column isFlexible gap="xxs">
          <AppText variant="bodyStrong">{distance}</AppText>
          <AppText variant="caption" color="muted">
            {date}
          </AppText>
        </Column>
        <AppText variant="headline">{health}</AppText>
        <Icon name="chevron-forward" size="sm" color="muted" />
      </Row>
    </PressableCard>
  );
}

interface HealthEntryListProps {
  vehicle: Vehicle;
  /** Oldest first. */
  entries: BatteryHealthEntry[];
}

export function HealthEntryList({ vehicle, entries }: HealthEntryListProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(useRecordsLoadState().refreshRecords);
  return (
    <FlashList
      data={[...entries].reverse()}
      renderItem={({ item }) => <HealthEntryRow entry={item} />}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={
        <Column gap="lg" style={styles.header}>
          <SyncStatusNotice />
          <Card>
            <AppText variant="bodyStrong" color="accent">
              {getVehicleName(vehicle)}
            </AppText>
            <HealthSummary entries={entries} />
          </Card>
          <SectionHeader title={t('car.health.entries')} />
        </Column>
      }
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...styles.content, paddingBottom: insets.bottom + spacing.lg }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  header: { marginBottom: spacing.sm },
  row: { marginBottom: spacing.sm, paddingVertical: spacing.md },
});
