import type { log as turkish } from '../tr/log';

export const log: typeof turkish = {};
