import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RouteStop } from '../../domain/routePlan';
import { useRouteText } from '../../hooks/route/useRouteText';
import { useFormat } from '../../hooks/useFormat';
import { opacities } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { Touchable } from '../Touchable';

interface StopCardProps {
  stop: RouteStop;
  number: number;
  onPress(): void;
}

export function StopCard({ stop, number, onPress }: StopCardProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormat();
  const { formatChargeSpan, formatCost, formatStopEquipment } = useRouteText();
  const { name, backup, arrivePct, chargeToPct, isResidential } = stop;
  const figures = `${formatDuration(stop.chargeDurationMin)} · ${formatCost(stop.costTry)}`;
  const backupText = backup
    ? t('route.timeline.backup', { name: backup.name, distance: formatDistance(backup.distanceKm) })
    : t('route.timeline.noBackup');
  const labelParts = [
    t('route.timeline.stop', { number, name }),
    formatChargeSpan(stop),
    figures,
    formatStopEquipment(stop),
    ...(isResidential ? [t('route.timeline.residential')] : []),
    backupText,
  ];

  return (
    <Touchable
      label={labelParts.join(', ')}
      accessibilityHint={t('route.timeline.stopHint')}
      onPress={onPress}
      style={styles.card}
    >
      <Column>
        <Row align="flex-start">
          <AppText variant="bodyStrong" style={styles.name}>
            {name}
          </AppText>
          <Icon name="navigate-circle" size="lg" color="accentGraphic" />
        </Row>
        <AppText variant="caption" color="muted">
          {formatStopEquipment(stop)}
        </AppText>
      </Column>
      <Column gap="xs">
        <Row justify="space-between" canWrap style={styles.figures}>
          <AppText variant="headline">{formatChargeSpan(stop)}</AppText>
          <AppText variant="bodyStrong" color="body">
            {figures}
          </AppText>
        </Row>
        <View style={styles.track}>
          <View style={[styles.charge, styles.arrivalCharge, { width: `${arrivePct}%` }]} />
          <View style={[styles.charge, { width: `${chargeToPct - arrivePct}%` }]} />
        </View>
      </Column>
      {isResidential && (
        <Row>
          <Badge tone="warning" icon="lock-closed" label={t('route.timeline.residential')} />
        </Row>
      )}
      <AppText variant="caption" color="muted" tone={backup ? undefined : 'warning'}>
        {backupText}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.inset,
  },
  name: { flex: 1, paddingVertical: spacing.xxs },
  figures: { rowGap: 0 },
  track: {
    flexDirection: 'row',
    height: sizes.bar,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.divider,
  },
  charge: { backgroundColor: colors.accentGraphic },
  arrivalCharge: { opacity: opacities.disabled },
}));
