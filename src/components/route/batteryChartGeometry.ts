import type { Point } from '../../domain/mapProjection';
import type { RoutePlan } from '../../domain/routePlan';

export const CHART_HEIGHT = 168;
export const STOP_NUMBER_SIZE = 20;
/** Space for the percentage labels, the stop numbers and the distance labels. */
const MARGIN = { top: STOP_NUMBER_SIZE, right: STOP_NUMBER_SIZE / 2, bottom: 20, left: 34 };
/** The share of the plot's height that the highest point of the terrain takes. */
const ELEVATION_HEIGHT_RATIO = 0.45;
/** A smaller scale would draw a coastal plain as mountains. */
const MIN_ELEVATION_SCALE_M = 1000;

/** With less width for each stop, the numbers would hide the line, so none is drawn. */
const MIN_WIDTH_PER_STOP = 26;

type ProfilePoint = RoutePlan['profile'][number];

interface StopLabel {
  number: number;
  left: number;
  top: number;
}

export interface ChartGeometry {
  plot: { left: number; right: number; top: number; bottom: number };
  scaleDistance(distanceKm: number): number;
  scaleCharge(chargePct: number): number;
  chargeLine: string;
  chargeArea: string;
  /** Null without terrain data. */
  elevationArea: string | null;
  unreachableLines: string[];
  stopLabels: StopLabel[];
}

/** Null without terrain data. */
export function findHighestElevation({ profile }: RoutePlan): number | null {
  const elevations = profile.flatMap(({ elevationM }) => elevationM ?? []);
  return elevations.length === 0 ? null : Math.max(...elevations);
}

/** A stop has an arrival point and a departure point; a leg takes only the one on its side. */
function selectLegPoints(profile: ProfilePoint[], fromKm: number, toKm: number): ProfilePoint[] {
  const startIndex = profile.findLastIndex(({ atKm }) => atKm <= fromKm);
  const endIndex = profile.findIndex(({ atKm }) => atKm >= toKm);
  return profile.slice(Math.max(startIndex, 0), endIndex < 0 ? undefined : endIndex + 1);
}

/** Raises a label that would overlap an earlier one by one row, and omits it if that fails too. */
function placeStopLabels(peaks: Point[]): StopLabel[] {
  const labels: StopLabel[] = [];
  peaks.forEach(({ x, y }, index) => {
    const left = x - STOP_NUMBER_SIZE / 2;
    const isFree = (top: number): boolean =>
      top >= 0 &&
      labels.every((label) => Math.hypot(label.left - left, label.top - top) >= STOP_NUMBER_SIZE);
    const top = [y - STOP_NUMBER_SIZE, y - 2 * STOP_NUMBER_SIZE].find(isFree);
    if (top !== undefined) {
      labels.push({ number: index + 1, left, top });
    }
  });
  return labels;
}

export function calculateChartGeometry(plan: RoutePlan, width: number): ChartGeometry {
  const plot = {
    left: MARGIN.left,
    right: width - MARGIN.right,
    top: MARGIN.top,
    bottom: CHART_HEIGHT - MARGIN.bottom,
  };
  const scaleRatio = (ratio: number): number => plot.bottom - ratio * (plot.bottom - plot.top);
  const scaleCharge = (chargePct: number): number => scaleRatio(chargePct / 100);
  const scaleDistance = (distanceKm: number): number =>
    plot.left + (distanceKm / (plan.distanceKm || 1)) * (plot.right - plot.left);

  const buildLine = (points: ProfilePoint[], scaleY: (point: ProfilePoint) => number): string =>
    `M${points.map((point) => `${scaleDistance(point.atKm)},${scaleY(point)}`).join('L')}`;
  const buildChargeLine = (points: ProfilePoint[]): string =>
    buildLine(points, ({ chargePct }) => scaleCharge(chargePct));
  const closeArea = (line: string): string => `${line}V${plot.bottom}H${plot.left}Z`;

  const highestElevationM = findHighestElevation(plan);
  const elevationScaleM = Math.max(highestElevationM ?? 0, MIN_ELEVATION_SCALE_M);
  const elevationLine = buildLine(plan.profile, ({ elevationM }) =>
    scaleRatio((Math.max(elevationM ?? 0, 0) / elevationScaleM) * ELEVATION_HEIGHT_RATIO),
  );
  const chargeLine = buildChargeLine(plan.profile);
  const labelledStops =
    plan.stops.length * MIN_WIDTH_PER_STOP <= plot.right - plot.left ? plan.stops : [];

  return {
    plot,
    scaleDistance,
    scaleCharge,
    chargeLine,
    chargeArea: closeArea(chargeLine),
    elevationArea: highestElevationM === null ? null : closeArea(elevationLine),
    unreachableLines: plan.legs
      .filter(({ isReachable }) => !isReachable)
      .map(({ fromKm, toKm }) => buildChargeLine(selectLegPoints(plan.profile, fromKm, toKm))),
    stopLabels: placeStopLabels(
      labelledStops.map((stop) => ({
        x: scaleDistance(stop.atKm),
        y: scaleCharge(stop.chargeToPct),
      })),
    ),
  };
}
