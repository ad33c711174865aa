import type { givers as english } from '../en/givers';
import type { Translated } from '../translated';

export const givers: Translated<typeof english> = {
  title: 'Quem dá o quê',
  paste: 'Colar respostas',
};
