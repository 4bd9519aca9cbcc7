import type { car as turkish } from '../tr/car';

export const car: typeof turkish = {};
