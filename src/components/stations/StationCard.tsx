import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listHighlights } from '../../domain/stations';
import { useFormat } from '../../hooks/useFormat';
import type { ChargeKind, StationSummary } from '../../services/api/types';
import { maxFontScales } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { Touchable } from '../Touchable';
import { PricePanel } from './PricePanel';
import { StatusBadge, useStatusText } from './StatusBadge';

const HIGHLIGHT_ICONS = { nearest: 'navigate', cheapest: 'pricetag' } as const;

export interface RankingProps {
  rankedStations: StationSummary[];
  kind: ChargeKind;
  nowMs: number;
  onNavigate(station: StationSummary): void;
}

interface StationCardProps extends RankingProps {
  station: StationSummary;
  /** Omits the prices and buttons, so that the map stays visible in a low window. */
  isCompact?: boolean;
}

/** One of `rankedStations`: identity, figures and actions. */
export function StationCard({
  station,
  rankedStations,
  kind,
  nowMs,
  onNavigate,
  isCompact = false,
}: StationCardProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance } = useFormat();
  const { name } = station;
  const rank = rankedStations.indexOf(station) + 1;
  const subtitle = `${formatDistance(station.distanceKm)} · ${station.operator}`;
  const statusText = useStatusText({ station, nowMs });
  const openDetail = (): void => navigation.navigate('StationDetail', { stationId: station.id });

  return (
    <Card testID="ranked-station" style={styles.card}>
      <Touchable
        label={[t('stations.best.rank', { rank }), name, subtitle, statusText].join(', ')}
        onPress={openDetail}
        style={styles.identity}
      >
        <View style={[styles.rank, rank === 1 && styles.firstRank]}>
          <AppText
            variant="title"
            color={rank === 1 ? 'onAccent' : 'accent'}
            maxFontSizeMultiplier={maxFontScales.chrome}
          >
            {rank}
          </AppText>
        </View>
        <Column isFlexible gap="xxs">
          <AppText variant="headline" numberOfLines={isCompact ? 2 : 3}>
            {name}
          </AppText>
          <AppText color="muted">{subtitle}</AppText>
        </Column>
        {isCompact && <Icon name="chevron-forward" size="sm" color="muted" />}
      </Touchable>
      <Row canWrap gap="xs">
        <StatusBadge station={station} nowMs={nowMs} />
        {listHighlights(station, rankedStations, kind).map((highlight) => (
          <Badge
            key={highlight}
            tone="info"
            icon={HIGHLIGHT_ICONS[highlight]}
            label={t(`stations.best.${highlight}`)}
          />
        ))}
        {station.isResidential && (
          <Badge tone="warning" icon="lock-closed" label={t('stations.restrictedAccess')} />
        )}
      </Row>
      {!isCompact && (
        <>
          <PricePanel station={station} scoredKind={kind} />
          <Row>
            <Button
              size="small"
              variant="secondary"
              label={t('stations.details')}
              accessibilityLabel={t('stations.actionLabel', {
                action: t('stations.details'),
                name,
              })}
              onPress={openDetail}
              style={styles.secondaryAction}
            />
            <Button
              size="small"
              icon="navigate"
              label={t('stations.directions')}
              accessibilityLabel={t('stations.actionLabel', {
                action: t('stations.directions'),
                name,
              })}
              onPress={() => onNavigate(station)}
              style={styles.primaryAction}
            />
          </Row>
        </>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes }) => ({
  card: { gap: spacing.sm, padding: spacing.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rank: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.accentTint,
  },
  firstRank: { backgroundColor: colors.accent },
  secondaryAction: { flex: 1 },
  primaryAction: { flex: 1.3 },
}));
