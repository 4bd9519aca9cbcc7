import type { VehicleModel } from '../services/api/types';

const SPACE_BEFORE_UNIT = /(\d) (kWh?)\b/g;
const SHORT_NAME_WORD_COUNT = 2;

/** `model` with a no-break space between a number and its unit, as in "Inster Dynamic 71 kW". */
export function formatTrimName({ model }: Pick<VehicleModel, 'model'>): string {
  return model.replace(SPACE_BEFORE_UNIT, '$1\u00a0$2');
}

export function formatModelName({ make, model }: Pick<VehicleModel, 'make' | 'model'>): string {
  return `${make} ${formatTrimName({ model })}`;
}

/** The first `SHORT_NAME_WORD_COUNT` words of `model`, such as "Model Y". */
export function formatShortModelName({ model }: Pick<VehicleModel, 'model'>): string {
  return model.split(' ', SHORT_NAME_WORD_COUNT).join(' ');
}
