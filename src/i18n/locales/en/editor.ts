import type { editor as turkish } from '../tr/editor';

export const editor: typeof turkish = {};
