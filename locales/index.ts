import { createInstance } from 'i18next';
import type { Language } from '@/types/fields';
import { en } from './en';
import { guest as englishForGuests } from './guest/en';
import { guest as portugueseForGuests } from './guest/ptBR';
import { ptBR } from './pt-BR';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
    strictKeyChecks: true;
  }
}

export const guestTextsFor = (language: Language) =>
  language === 'en' ? englishForGuests : portugueseForGuests;

// Hermes has no PluralRules, and CLDR's Portuguese would say "0 presente".
const ONE_OR_OTHER = {
  select: (count: number) => (count === 1 ? 'one' : 'other'),
  resolvedOptions: () => ({ pluralCategories: ['one', 'other'] }),
};

export function translatorFor(language: Language) {
  const translator = createInstance();
  void translator.init({
    lng: language,
    resources: { [language]: { translation: language === 'en' ? en : ptBR } },
    initAsync: false,
    // Texts are drawn as text, never as HTML.
    interpolation: { escapeValue: false },
  });
  translator.services.pluralResolver.getRule = () => ONE_OR_OTHER;
  return translator;
}

/** The first of the phone's languages that we speak; English when it has neither. */
export function languageFor(locales: readonly { languageCode: string | null }[]): Language {
  const known = locales.find(({ languageCode }) => languageCode === 'pt' || languageCode === 'en');
  return known?.languageCode === 'pt' ? 'pt-BR' : 'en';
}
