import type { lock as english } from '../en/lock';
import type { Translated } from '../translated';

export const lock: Translated<typeof english> = {};
