import type { Vehicle } from '../services/api/types';

/** The driver's own name for the car, or else its make and model. */
export function getVehicleName({ nickname, model }: Vehicle): string {
  return nickname || `${model.make} ${model.model}`;
}
