import { list } from '../../locales/guest/list/ptBR';
import type { PageTexts } from './en';

export const ptBR: PageTexts = {
  ...list,
  languageName: 'Português',
  daysToGo: (days) => (days > 1 ? `Faltam ${days} dias` : days ? 'Falta 1 dia' : 'É hoje!'),
  readMore: 'Ler mais',
  readLess: 'Ler menos',
  loading: 'Carregando…',
  notLoaded: 'Não deu para carregar. Confira sua conexão.',
  retry: 'Tentar de novo',
};
