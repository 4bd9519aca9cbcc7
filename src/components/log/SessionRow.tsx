import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getVehicleName } from '../../domain/vehicleName';
import { useAccountState } from '../../hooks/data/useAccountState';
import { useVehicles } from '../../hooks/data/useRecords';
import { useIsSyncDelayed } from '../../hooks/sync/useIsSyncDelayed';
import { useFormat } from '../../hooks/useFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { ChargeSession } from '../../services/api/types';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { PressableCard } from '../Card';
import { IconTile } from '../IconTile';
import { Column, Row } from '../Stack';

export const SessionRow = memo(function SessionRow({
  session,
}: {
  session: ChargeSession;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatEnergy, formatMoney } = useFormat();
  const isLargeText = useIsLargeText();
  const vehicles = useVehicles();
  const isSyncDelayed = useIsSyncDelayed();
  const isQueued = useAccountState(({ queue }) =>
    queue.pending.some(({ mutation }) => 'record' in mutation && mutation.record.id === session.id),
  );
  const isUnsent = isQueued && isSyncDelayed;

  const vehicle = vehicles.length > 1 && vehicles.find(({ id }) => id === session.vehicleId);
  const title = session.stationName || t('log.unnamedStation', { kind: session.kind });
  const vehicleName = vehicle && getVehicleName(vehicle);
  const details = [formatDate(session.date), session.kind];
  const amount = session.amountTry === 0 ? t('log.free') : formatMoney(session.amountTry);
  const energy = formatEnergy(session.kwh, 2);
  const labelParts = [title, ...details, vehicleName, energy, amount, isUnsent && t('log.unsent')];
  const figures = (
    <>
      <AppText variant="headline">{amount}</AppText>
      <AppText variant="caption" color="muted">
        {energy}
      </AppText>
    </>
  );

  return (
    <PressableCard
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('SessionForm', { sessionId: session.id })}
      style={styles.card}
    >
      <Row gap="md">
        <IconTile
          icon={session.kind === 'DC' ? 'flash' : 'battery-charging'}
          tone={session.kind === 'DC' ? 'info' : 'success'}
          shape="square"
        />
        <Column isFlexible gap="xxs">
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="muted">
            {details.join(' · ')}
          </AppText>
          {vehicleName ? (
            <AppText variant="caption" color="muted" numberOfLines={1}>
              {vehicleName}
            </AppText>
          ) : null}
          {isUnsent && (
            <Row>
              <Badge tone="warning" icon="cloud-upload-outline" label={t('log.unsent')} />
            </Row>
          )}
        </Column>
        {!isLargeText && (
          <Column align="flex-end" gap="xxs">
            {figures}
          </Column>
        )}
      </Row>
      {isLargeText && (
        <Row canWrap align="baseline" justify="space-between">
          {figures}
        </Row>
      )}
    </PressableCard>
  );
});

const styles = StyleSheet.create({
  card: { padding: spacing.md, marginTop: spacing.sm },
});
