import type { saved as english } from '../en/saved';
import type { Translated } from '../translated';

export const saved: Translated<typeof english> = {};
