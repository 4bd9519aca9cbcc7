import type { stations as turkish } from '../tr/stations';

export const stations: typeof turkish = {};
