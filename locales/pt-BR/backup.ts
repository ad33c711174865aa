import type { backup as english } from '../en/backup';
import type { Translated } from '../translated';

export const backup: Translated<typeof english> = {};
