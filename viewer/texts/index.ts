import { createContext } from 'preact';
import { useContext } from 'preact/hooks';
import { formatDate } from '../../domain/calendar';
import { withoutZeroCentavos } from '../../domain/guest/gift';
import { formatMoney } from '../../domain/money';
import type { Language } from '../../types/fields';
import { LANGUAGE_KEY, readStored } from '../storage';
import { en, type PageTexts } from './en';
import { ptBR } from './ptBR';

export const TEXTS: Record<Language, PageTexts> = { en, 'pt-BR': ptBR };

/** The one that the reader picked here, the first of the browser's that we speak, or else English. */
export const readersLanguage = (): Language =>
  [readStored(LANGUAGE_KEY) ?? '', ...navigator.languages]
    .find((tag) => /^(pt|en)\b/.test(tag))
    ?.startsWith('pt')
    ? 'pt-BR'
    : 'en';

export const LanguageContext = createContext<Language>('en');

export function usePageTexts() {
  const language = useContext(LanguageContext);
  return {
    language,
    t: TEXTS[language],
    money: (centavos: number) => formatMoney(centavos, language),
    roundMoney: (centavos: number) => withoutZeroCentavos(formatMoney(centavos, language)),
    date: (day: string) => formatDate(day, language),
  };
}
