import type { more as english } from '../en/more';
import type { Translated } from '../translated';

export const more: Translated<typeof english> = {};
