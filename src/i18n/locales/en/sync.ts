import type { sync as turkish } from '../tr/sync';

export const sync: typeof turkish = {};
