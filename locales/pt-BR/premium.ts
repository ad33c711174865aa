import type { premium as english } from '../en/premium';
import type { Translated } from '../translated';

export const premium: Translated<typeof english> = {};
