import type { Vehicle } from '../services/api/types';
import { formatModelName } from '../utils/vehicleModel';

/** The driver's own name for the car, or else its make and model. */
export function getVehicleName({ nickname, model }: Vehicle): string {
  return nickname || formatModelName(model);
}

/** The nickname, or else the make, or the model if another of `vehicles` has the same make. */
export function getShortVehicleName({ id, nickname, model }: Vehicle, vehicles: Vehicle[]): string {
  const isMakeShared = vehicles.some((other) => other.id !== id && other.model.make === model.make);
  return nickname || (isMakeShared ? model.model : model.make);
}
