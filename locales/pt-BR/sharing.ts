import type { sharing as english } from '../en/sharing';
import type { Translated } from '../translated';

export const sharing: Translated<typeof english> = {};
