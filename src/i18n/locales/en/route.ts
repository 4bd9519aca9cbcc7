import type { route as turkish } from '../tr/route';

export const route: typeof turkish = {};
