import type { planner as english } from '../en/planner';
import type { Translated } from '../translated';

export const planner: Translated<typeof english> = {};
