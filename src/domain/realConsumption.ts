import { schemaLimits } from '../services/api/limits';
import type { ChargeKind, ChargeSession, Vehicle } from '../services/api/types';

/** Assumed share of the metered energy that reaches the battery. */
export const CHARGING_EFFICIENCIES: Record<ChargeKind, number> = { AC: 0.88, DC: 0.94 };
/** The charge level at both ends is unknown, and over a shorter distance that error dominates. */
export const MIN_DISTANCE_KM = 1000;
/** Below this share of the WLTP figure, the log probably lacks some charges. */
const MIN_PLAUSIBLE_WLTP_RATIO = 0.8;
/** A smaller change of the range factor is within the estimate's error. */
const MIN_FACTOR_CHANGE_PCT = 2;

export interface RealConsumption {
  kwhPer100Km: number;
  wltpKwhPer100Km: number;
  distanceKm: number;
  sessionCount: number;
  isLogIncomplete: boolean;
}

type MeteredSession = ChargeSession & { odometerKm: number };

function hasOdometer(session: ChargeSession): session is MeteredSession {
  return session.odometerKm !== null;
}

/** The first of the latest readings that never decrease. Those before a decrease hold a typo. */
function findStartSession(meteredSessions: MeteredSession[]): MeteredSession | undefined {
  const decreaseIndex = meteredSessions.findLastIndex(
    ({ odometerKm }, index) => odometerKm < (meteredSessions[index - 1]?.odometerKm ?? 0),
  );
  // Either reading of the decreasing pair may be the wrong one, so both are skipped.
  return meteredSessions[decreaseIndex + 1];
}

/**
 * The energy charged after the first odometer reading, up to the last one, over the distance
 * between them. Null if the log covers less than MIN_DISTANCE_KM.
 */
export function estimateRealConsumption(
  { id, model }: Vehicle,
  sessions: readonly ChargeSession[],
): RealConsumption | null {
  const sortedSessions = sessions
    .filter(({ vehicleId }) => vehicleId === id)
    .sort(
      (first, second) =>
        first.date.localeCompare(second.date) || (first.odometerKm ?? 0) - (second.odometerKm ?? 0),
    );
  const meteredSessions = sortedSessions.filter(hasOdometer);
  const start = findStartSession(meteredSessions);
  const end = meteredSessions.at(-1);
  if (!start || !end || end.odometerKm - start.odometerKm < MIN_DISTANCE_KM) {
    return null;
  }

  const countedSessions = sortedSessions.slice(
    sortedSessions.indexOf(start) + 1,
    sortedSessions.indexOf(end) + 1,
  );
  const energyKwh = countedSessions.reduce(
    (total, { kwh, kind }) => total + kwh * CHARGING_EFFICIENCIES[kind],
    0,
  );
  const distanceKm = end.odometerKm - start.odometerKm;
  const kwhPer100Km = (energyKwh / distanceKm) * 100;
  const wltpKwhPer100Km = (model.batteryKwh / model.wltpCombinedKm) * 100;
  return {
    kwhPer100Km,
    wltpKwhPer100Km,
    distanceKm,
    sessionCount: countedSessions.length,
    isLogIncomplete: kwhPer100Km < wltpKwhPer100Km * MIN_PLAUSIBLE_WLTP_RATIO,
  };
}

/** A factor below `currentFactor`, or null. Unlogged charges inflate it, so none is ever higher. */
export function suggestRangeFactor(
  { kwhPer100Km, wltpKwhPer100Km }: Pick<RealConsumption, 'kwhPer100Km' | 'wltpKwhPer100Km'>,
  currentFactor: number,
): number | null {
  const factorPct = Math.round(
    Math.max(wltpKwhPer100Km / kwhPer100Km, schemaLimits.Settings.rangeFactor.minimum) * 100,
  );
  const isLower = factorPct <= Math.round(currentFactor * 100) - MIN_FACTOR_CHANGE_PCT;
  return isLower ? factorPct / 100 : null;
}
