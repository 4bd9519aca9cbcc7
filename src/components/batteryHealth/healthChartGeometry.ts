import type { BatteryHealthEntry } from '../../services/api/types';

export const CHART_HEIGHT = 148;
/** Space for the percentage labels, the last point's ring and the distance labels. */
const MARGIN = { top: 10, right: 10, bottom: 24, left: 42 };
const MAX_SOH_PCT = 100;
/** The axis spans a multiple of this, so that a drop of 1 % does not fill the plot. */
const AXIS_STEP_PCT = 10;

export interface ChartPoint {
  id: string;
  x: number;
  y: number;
}

export interface HealthChartGeometry {
  plot: { left: number; right: number; top: number; bottom: number };
  /** From left to right. */
  points: ChartPoint[];
  line: string;
  area: string;
  gridLines: { sohPct: number; y: number }[];
  /** The lowest and highest odometer values, or one value if they are equal. */
  distanceLabelsKm: number[];
}

/** `entries` must not be empty. */
export function calculateHealthChartGeometry(
  entries: readonly BatteryHealthEntry[],
  width: number,
): HealthChartGeometry {
  const plot = {
    left: MARGIN.left,
    right: width - MARGIN.right,
    top: MARGIN.top,
    bottom: CHART_HEIGHT - MARGIN.bottom,
  };
  const distancesKm = entries.map(({ odometerKm }) => odometerKm);
  const minKm = Math.min(...distancesKm);
  const maxKm = Math.max(...distancesKm);
  const lossPct = MAX_SOH_PCT - Math.min(...entries.map(({ sohPct }) => sohPct));
  const spanPct = Math.max(Math.ceil(lossPct / AXIS_STEP_PCT), 1) * AXIS_STEP_PCT;

  const scaleDistance = (distanceKm: number): number => {
    const ratio = maxKm === minKm ? 0.5 : (distanceKm - minKm) / (maxKm - minKm);
    return plot.left + ratio * (plot.right - plot.left);
  };
  const scaleHealth = (sohPct: number): number =>
    plot.top + ((MAX_SOH_PCT - sohPct) / spanPct) * (plot.bottom - plot.top);

  const points = entries
    .map(({ id, odometerKm, sohPct }) => ({
      id,
      x: scaleDistance(odometerKm),
      y: scaleHealth(sohPct),
    }))
    .sort((first, second) => first.x - second.x);
  const line = `M${points.map(({ x, y }) => `${x},${y}`).join('L')}`;

  return {
    plot,
    points,
    line,
    area: `${line}V${plot.bottom}H${scaleDistance(minKm)}Z`,
    gridLines: [0, spanPct / 2, spanPct].map((offsetPct) => ({
      sohPct: MAX_SOH_PCT - offsetPct,
      y: scaleHealth(MAX_SOH_PCT - offsetPct),
    })),
    distanceLabelsKm: [...new Set([minKm, maxKm])],
  };
}
