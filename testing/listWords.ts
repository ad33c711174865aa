import { formatDate } from '../domain/calendar';
import { formatMoney } from '../domain/money';
import { listWordsOf } from '../hooks/share/listWordsOf';
import { guestTextsFor, translatorFor } from '../locales';

/** The words with which the app writes a shared list as text, image or print. */
export const wordsFor = (list, language = 'pt-BR') =>
  listWordsOf(list, {
    t: translatorFor(language).t,
    guest: guestTextsFor(language),
    money: (centavos) => formatMoney(centavos, language),
    date: (day) => formatDate(day, language),
  });
