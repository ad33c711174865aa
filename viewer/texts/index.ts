import { createContext } from 'preact';
import { useContext } from 'preact/hooks';
import { formatDate } from '../../domain/calendar';
import { formatMoney } from '../../domain/money';
import type { Language } from '../../types/fields';
import { en, type Texts } from './en';
import { ptBR } from './ptBR';

export const TEXTS: Record<Language, Texts> = { en, 'pt-BR': ptBR };

/** The first of the browser's languages that we speak, or else English. */
export const readersLanguage = (): Language =>
  navigator.languages.find((tag) => /^(pt|en)\b/.test(tag))?.startsWith('pt') ? 'pt-BR' : 'en';

export const LanguageContext = createContext<Language>('en');

export function useTexts() {
  const language = useContext(LanguageContext);
  return {
    language,
    t: TEXTS[language],
    money: (centavos: number) => formatMoney(centavos, language),
    date: (day: string) => formatDate(day, language),
  };
}
