import type { Vehicle } from '../services/api/types';
import { formatModelName } from '../utils/vehicleModel';

/** The driver's own name for the car, or else its make and model. */
export function getVehicleName({ nickname, model }: Vehicle): string {
  return nickname || formatModelName(model);
}
