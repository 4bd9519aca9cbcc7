import type { VehicleModel } from '../services/api/types';

export function formatModelName({ make, model }: Pick<VehicleModel, 'make' | 'model'>): string {
  return `${make} ${model}`;
}
