import { findLatestReading } from '../../domain/odometer';
import type { VehicleProgress } from '../../domain/reminders';
import { getDateOf } from '../../utils/dates';
import { useBatteryHealthEntries, useChargeSessions } from '../data/useRecords';
import { useNowMs } from '../useNowMs';

export function useVehicleProgress(vehicleId: string): VehicleProgress {
  const records = [...useChargeSessions(), ...useBatteryHealthEntries()];
  return {
    today: getDateOf(useNowMs()),
    odometerKm: findLatestReading(records, vehicleId)?.odometerKm ?? null,
  };
}
