import type { errors as turkish } from '../tr/errors';

export const errors: typeof turkish = {};
