import type { reminders as turkish } from '../tr/reminders';

export const reminders: typeof turkish = {};
