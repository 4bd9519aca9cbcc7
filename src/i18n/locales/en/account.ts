import type { account as turkish } from '../tr/account';

export const account: typeof turkish = {};
