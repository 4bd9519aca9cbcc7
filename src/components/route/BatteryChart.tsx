import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { RoutePlan } from '../../domain/routePlan';
import { useSettings } from '../../hooks/data/useRecords';
import { useFormat } from '../../hooks/useFormat';
import { motion, opacities, spacing, typography } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { SectionHeader } from '../SectionHeader';
import { Column, Row } from '../Stack';
import {
  calculateChartGeometry,
  CHART_HEIGHT,
  type ChartGeometry,
  findHighestElevation,
} from './batteryChartGeometry';
import { BatteryPlot } from './BatteryPlot';

const GRID_PERCENTAGES = [0, 50, 100];
const DISTANCE_LABELS = [
  { ratio: 0, align: 'left' },
  { ratio: 0.5, align: 'center' },
  { ratio: 1, align: 'right' },
] as const;
const AXIS_TEXT = { variant: 'tabLabel', color: 'muted', allowFontScaling: false } as const;

function ChartAxes({ plan, geometry }: { plan: RoutePlan; geometry: ChartGeometry }): ReactElement {
  const styles = useStyles();
  const { formatDistance, formatPercent } = useFormat();
  const { plot, scaleCharge } = geometry;
  const plotSpan = { left: plot.left, width: plot.right - plot.left };
  return (
    <>
      {GRID_PERCENTAGES.map((percent) => (
        <View key={percent} style={[styles.overlay, { top: scaleCharge(percent) }]}>
          <View style={[styles.gridLine, plotSpan]} />
          <AppText {...AXIS_TEXT} style={styles.percentLabel}>
            {formatPercent(percent)}
          </AppText>
        </View>
      ))}
      <View style={[styles.distanceAxis, plotSpan, { top: plot.bottom + spacing.xs }]}>
        {DISTANCE_LABELS.map(({ ratio, align }) => (
          <AppText {...AXIS_TEXT} key={ratio} align={align} style={styles.distanceLabel}>
            {formatDistance(plan.distanceKm * ratio)}
          </AppText>
        ))}
      </View>
    </>
  );
}

function LegendItem({
  label,
  swatchStyle,
}: {
  label: string;
  swatchStyle: ViewStyle;
}): ReactElement {
  return (
    <Row gap="xs">
      <View style={swatchStyle} />
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
    </Row>
  );
}

export function BatteryChart({ plan }: { plan: RoutePlan }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDistance, formatNumber, formatPercent } = useFormat();
  const { arrivalReservePct } = useSettings();
  const [width, setWidth] = useState(0);
  const revealRatio = useSharedValue(0);
  useEffect(() => {
    revealRatio.set(withTiming(1, { duration: motion.growDurationMs }));
  }, [revealRatio]);
  const revealStyle = useAnimatedStyle(() => ({ width: `${revealRatio.get() * 100}%` }));

  const geometry = calculateChartGeometry(plan, width);
  const highestElevationM = findHighestElevation(plan);
  const charges = plan.profile.map(({ chargePct }) => chargePct);
  const summary = t('route.chart.summary', {
    start: formatPercent(charges[0] ?? 0),
    lowest: formatPercent(Math.min(...charges)),
    arrival: formatPercent(plan.arrivePct),
    distance: formatDistance(plan.distanceKm),
  });

  return (
    <Column gap="xs">
      <SectionHeader title={t('route.chart.title')} />
      <View
        accessible
        role="img"
        aria-label={summary}
        style={styles.chart}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <>
            <ChartAxes plan={plan} geometry={geometry} />
            <Animated.View style={[styles.reveal, revealStyle]}>
              <BatteryPlot
                plan={plan}
                geometry={geometry}
                width={width}
                reservePct={arrivalReservePct}
              />
            </Animated.View>
          </>
        )}
      </View>
      <Row canWrap style={styles.legend}>
        <LegendItem label={t('route.chart.battery')} swatchStyle={styles.chargeSwatch} />
        <LegendItem
          label={t('route.chart.reserve', { percent: formatPercent(arrivalReservePct) })}
          swatchStyle={styles.reserveSwatch}
        />
        {highestElevationM !== null && (
          <LegendItem
            label={t('route.chart.elevation', { elevation: formatNumber(highestElevationM) })}
            swatchStyle={styles.elevationSwatch}
          />
        )}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, radii }) => ({
  chart: { height: CHART_HEIGHT },
  reveal: { overflow: 'hidden' },
  overlay: { position: 'absolute', left: 0, right: 0 },
  gridLine: { position: 'absolute', height: sizes.border, backgroundColor: colors.divider },
  percentLabel: { marginTop: -typography.tabLabel.lineHeight / 2 },
  distanceAxis: { position: 'absolute', flexDirection: 'row' },
  distanceLabel: { flex: 1 },
  legend: { columnGap: spacing.md, rowGap: spacing.xs },
  chargeSwatch: {
    width: spacing.md,
    height: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accentGraphic,
  },
  reserveSwatch: {
    width: spacing.md,
    height: sizes.border,
    backgroundColor: colors.tones.warning.foreground,
  },
  elevationSwatch: {
    width: spacing.md,
    height: spacing.sm,
    backgroundColor: colors.outline,
    opacity: opacities.disabled,
  },
}));
