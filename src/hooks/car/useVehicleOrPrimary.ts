import type { Vehicle } from '../../services/api/types';
import { usePrimaryVehicle, useVehicles } from '../data/useRecords';

/** The vehicle `vehicleId`, or the primary one if it was deleted, possibly on another phone. */
export function useVehicleOrPrimary(vehicleId: string | undefined): Vehicle | undefined {
  const primaryVehicle = usePrimaryVehicle();
  return useVehicles().find(({ id }) => id === vehicleId) ?? primaryVehicle;
}
