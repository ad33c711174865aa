import { formatDate } from '../domain/calendar';
import { formatMoney } from '../domain/money';
import { listWordsOf } from '../hooks/share/listWordsOf';
import { GUEST_TEXTS, translatorFor } from '../locales';

/** The words with which the app writes a shared list as text, image or print. */
export const wordsFor = (list, language = 'pt-BR') =>
  listWordsOf(list, {
    t: translatorFor(language).t,
    guest: GUEST_TEXTS[language],
    money: (centavos) => formatMoney(centavos, language),
    date: (day) => formatDate(day, language),
  });
