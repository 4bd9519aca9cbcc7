import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  hasUnreachableLeg,
  isDestinationReachable,
  needsInitialChargeOnly,
  type RoutePlan,
} from '../../domain/routePlan';
import { useRouteText } from '../../hooks/route/useRouteText';
import { useFontScale } from '../../hooks/useFontScale';
import { useFormat } from '../../hooks/useFormat';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import { sizes } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { HighlightCard } from '../Card';
import { Column, Row } from '../Stack';

/** Multiplied by the font scale, so that figures wrap at large text sizes. */
const MIN_FIGURE_WIDTH = 64;

interface FigureProps {
  label: string;
  value: string;
  isError?: boolean;
}

function Figure({ label, value, isError }: FigureProps): ReactElement {
  const fontScale = useFontScale();
  return (
    <View accessible style={{ flexGrow: 1, minWidth: MIN_FIGURE_WIDTH * fontScale }}>
      <AppText variant="caption" color="onHighlightMuted">
        {label}
      </AppText>
      <AppText variant="headline" color={isError ? 'onHighlightError' : 'onHighlight'}>
        {value}
      </AppText>
    </View>
  );
}

export function PlanSummary({ plan }: { plan: RoutePlan }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatPercent } = useFormat();
  const { formatPlanCost } = useRouteText();
  const isCompact = useIsCompactWindow();
  // Rounded first, so that the two durations add up to the total shown.
  const stopDurationMin = Math.round(plan.totalDurationMin) - Math.round(plan.durationMin);
  // arrivePct assumes that the car passes every unreachable leg.
  const isOutOfRange = hasUnreachableLeg(plan) && !needsInitialChargeOnly(plan);
  return (
    <HighlightCard style={styles.card}>
      <Row accessible justify="space-between" canWrap>
        <AppText variant={isCompact ? 'title' : 'largeFigure'} color="onHighlight">
          {formatDuration(plan.totalDurationMin)}
        </AppText>
        <Column>
          <AppText variant="caption" color="onHighlightMuted">
            {t('route.summary.drivingTime', { duration: formatDuration(plan.durationMin) })}
          </AppText>
          <AppText variant="captionStrong" color="onHighlightAccent">
            {plan.stops.length === 0
              ? t('route.summary.noStops')
              : t('route.summary.stopTime', { duration: formatDuration(stopDurationMin) })}
          </AppText>
        </Column>
      </Row>
      <Row align="flex-start" canWrap style={styles.figures}>
        <Figure label={t('route.summary.distance')} value={formatDistance(plan.distanceKm)} />
        <Figure label={t('route.summary.cost')} value={formatPlanCost(plan)} />
        <Figure
          label={t('route.summary.arrival')}
          value={isOutOfRange ? t('route.modes.outOfRange') : formatPercent(plan.arrivePct)}
          isError={isOutOfRange || !isDestinationReachable(plan)}
        />
      </Row>
    </HighlightCard>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  figures: {
    paddingTop: spacing.sm,
    borderTopWidth: sizes.border,
    borderTopColor: colors.highlightInset,
  },
}));
