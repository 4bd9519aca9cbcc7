import type { catalogue as turkish } from '../tr/catalogue';

export const catalogue: typeof turkish = {};
