import type { paste as english } from '../en/paste';
import type { Translated } from '../translated';

export const paste: Translated<typeof english> = {
  title: 'Colar uma lista',
};
