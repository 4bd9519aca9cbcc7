import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Line, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import type { RoutePlan } from '../../domain/routePlan';
import { useTheme } from '../../theme/useTheme';
import { CHART_HEIGHT, type ChartGeometry } from './batteryChartGeometry';
import { StopNumber } from './StopNumber';

const LINE_WIDTH = 2.5;
const OPACITIES = { chargeArea: 0.28, elevation: 0.3, unreachableBand: 0.14 };
const RESERVE_DASHES = [4, 4];

interface BatteryPlotProps {
  plan: RoutePlan;
  geometry: ChartGeometry;
  width: number;
  reservePct: number;
}

/** The chart's data layer: terrain, charge, unreachable legs, the reserve and the stop numbers. */
export function BatteryPlot({ plan, geometry, width, reservePct }: BatteryPlotProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const { plot, scaleCharge, scaleDistance } = geometry;
  const lineProps = { fill: 'none', strokeWidth: LINE_WIDTH, strokeLinejoin: 'round' } as const;
  return (
    <View style={{ width }}>
      <Svg width={width} height={CHART_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.accentGraphic} stopOpacity={OPACITIES.chargeArea} />
            <Stop offset="1" stopColor={colors.accentGraphic} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        {geometry.elevationArea && (
          <Path d={geometry.elevationArea} fill={colors.outline} opacity={OPACITIES.elevation} />
        )}
        <Path d={geometry.chargeArea} fill={`url(#${gradientId})`} />
        {plan.legs
          .filter(({ isReachable }) => !isReachable)
          .map(({ fromKm, toKm }) => (
            <Rect
              key={fromKm}
              x={scaleDistance(fromKm)}
              y={plot.top}
              width={scaleDistance(toKm) - scaleDistance(fromKm)}
              height={plot.bottom - plot.top}
              fill={colors.destructive}
              opacity={OPACITIES.unreachableBand}
            />
          ))}
        <Line
          x1={plot.left}
          x2={plot.right}
          y1={scaleCharge(reservePct)}
          y2={scaleCharge(reservePct)}
          stroke={colors.tones.warning.foreground}
          strokeDasharray={RESERVE_DASHES}
        />
        <Path {...lineProps} d={geometry.chargeLine} stroke={colors.accentGraphic} />
        {geometry.unreachableLines.map((line) => (
          <Path {...lineProps} key={line} d={line} stroke={colors.destructive} />
        ))}
      </Svg>
      {geometry.stopLabels.map(({ number, left, top }) => (
        <StopNumber key={number} number={number} style={{ position: 'absolute', left, top }} />
      ))}
    </View>
  );
}
