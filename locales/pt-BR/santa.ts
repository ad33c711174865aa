import type { santa as english } from '../en/santa';
import type { Translated } from '../translated';

export const santa: Translated<typeof english> = {};
