import type { BatteryHealthEntry } from '../services/api/types';

/** The vehicle's entries, oldest first. */
export function listHealthEntries(
  entries: readonly BatteryHealthEntry[],
  vehicleId: string,
): BatteryHealthEntry[] {
  return entries
    .filter((entry) => entry.vehicleId === vehicleId)
    .sort(
      (first, second) =>
        first.date.localeCompare(second.date) || first.odometerKm - second.odometerKm,
    );
}
