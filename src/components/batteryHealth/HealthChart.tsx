import { type ReactElement, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { useFormat } from '../../hooks/useFormat';
import type { BatteryHealthEntry } from '../../services/api/types';
import { typography } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Row } from '../Stack';
import {
  calculateHealthChartGeometry,
  CHART_HEIGHT,
  type HealthChartGeometry,
} from './healthChartGeometry';

const LINE_WIDTH = 2.5;
const POINT_RADIUS = 3.5;
const LATEST_POINT_RADIUS = 5.5;
const AREA_OPACITY = 0.24;
/** More markers than this would merge into a thick line. */
const MAX_MARKER_COUNT = 16;
const AXIS_TEXT = { variant: 'tabLabel', color: 'muted', allowFontScaling: false } as const;

interface HealthPlotProps {
  geometry: HealthChartGeometry;
  width: number;
  latestId: string;
}

function HealthPlot({ geometry, width, latestId }: HealthPlotProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const { plot, points } = geometry;
  const markers = points.filter(({ id }) => points.length <= MAX_MARKER_COUNT || id === latestId);
  const strokeProps = { stroke: colors.accentGraphic, strokeWidth: LINE_WIDTH };
  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.accentGraphic} stopOpacity={AREA_OPACITY} />
          <Stop offset="1" stopColor={colors.accentGraphic} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {geometry.gridLines.map(({ y }) => (
        <Line key={y} x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={colors.divider} />
      ))}
      <Path d={geometry.area} fill={`url(#${gradientId})`} />
      <Path {...strokeProps} d={geometry.line} fill="none" strokeLinejoin="round" />
      {markers.map(({ id, x, y }) => (
        <Circle
          {...strokeProps}
          key={id}
          cx={x}
          cy={y}
          r={id === latestId ? LATEST_POINT_RADIUS : POINT_RADIUS}
          fill={id === latestId ? colors.accentGraphic : colors.card}
        />
      ))}
    </Svg>
  );
}

interface HealthChartProps {
  entries: BatteryHealthEntry[];
  latestEntry: BatteryHealthEntry;
}

/** State of health against the odometer. A screen reader reads a summary. */
export function HealthChart({ entries, latestEntry }: HealthChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatPercent } = useFormat();
  const [width, setWidth] = useState(0);
  const geometry = calculateHealthChartGeometry(entries, width);
  const { plot, distanceLabelsKm } = geometry;
  const describeEntry = ({ sohPct, odometerKm }: BatteryHealthEntry): string =>
    t('car.health.point', { soh: formatPercent(sohPct, 1), distance: formatDistance(odometerKm) });
  const summary = t('car.health.chartSummary', {
    count: entries.length,
    first: describeEntry(entries[0] ?? latestEntry),
    latest: describeEntry(latestEntry),
  });

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <View style={StyleSheet.absoluteFill}>
          <HealthPlot geometry={geometry} width={width} latestId={latestEntry.id} />
          {geometry.gridLines.map(({ sohPct, y }) => (
            <AppText {...AXIS_TEXT} key={sohPct} style={[styles.healthLabel, { top: y }]}>
              {formatPercent(sohPct)}
            </AppText>
          ))}
          <Row
            justify={distanceLabelsKm.length > 1 ? 'space-between' : 'center'}
            style={[styles.distanceAxis, { left: plot.left, width: plot.right - plot.left }]}
          >
            {distanceLabelsKm.map((distanceKm) => (
              <AppText {...AXIS_TEXT} key={distanceKm}>
                {formatDistance(distanceKm)}
              </AppText>
            ))}
          </Row>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  healthLabel: { position: 'absolute', left: 0, marginTop: -typography.tabLabel.lineHeight / 2 },
  distanceAxis: { position: 'absolute', bottom: 0 },
});
