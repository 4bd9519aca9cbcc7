/** A charge session or a battery health entry. */
export interface OdometerRecord {
  id: string;
  vehicleId: string;
  date: string;
  odometerKm: number | null;
}

export interface OdometerReading {
  date: string;
  odometerKm: number;
}

/** The vehicle's reading with the latest date. Among readings of one day, the highest is last. */
export function findLatestReading(
  records: readonly OdometerRecord[],
  vehicleId: string,
): OdometerReading | null {
  let latest: OdometerReading | null = null;
  for (const { vehicleId: recordVehicleId, date, odometerKm } of records) {
    if (recordVehicleId !== vehicleId || odometerKm === null) {
      continue;
    }
    if (!latest || date > latest.date || (date === latest.date && odometerKm > latest.odometerKm)) {
      latest = { date, odometerKm };
    }
  }
  return latest;
}

/** The latest reading dated on or before `entry`, other than that of `entry` itself. */
export function findPreviousReading(
  records: readonly OdometerRecord[],
  entry: Omit<OdometerRecord, 'odometerKm'>,
): OdometerReading | null {
  const earlierRecords = records.filter(({ id, date }) => id !== entry.id && date <= entry.date);
  return findLatestReading(earlierRecords, entry.vehicleId);
}

/** The previous reading if `entry` is lower than it, which triggers a warning; otherwise null. */
export function findConflictingReading(
  records: readonly OdometerRecord[],
  entry: OdometerRecord,
): OdometerReading | null {
  const previous = findPreviousReading(records, entry);
  const isLower = previous && entry.odometerKm !== null && entry.odometerKm < previous.odometerKm;
  return isLower ? previous : null;
}
