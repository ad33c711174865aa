import type { dates as english } from '../en/dates';
import type { Translated } from '../translated';

export const dates: Translated<typeof english> = {};
