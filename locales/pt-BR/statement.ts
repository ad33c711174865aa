import type { statement as english } from '../en/statement';
import type { Translated } from '../translated';

export const statement: Translated<typeof english> = {
  title: 'Extrato do banco',
  open: 'Conferir pelo extrato do banco',
};
