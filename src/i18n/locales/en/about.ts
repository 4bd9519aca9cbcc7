import type { about as turkish } from '../tr/about';

export const about: typeof turkish = {};
