import type { scanner as english } from '../en/scanner';
import type { Translated } from '../translated';

export const scanner: Translated<typeof english> = {};
