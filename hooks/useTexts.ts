import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '@/domain/calendar';
import { formatAmount, formatMoney } from '@/domain/money';
import { guestTextsFor } from '@/locales';
import type { Language } from '@/types/fields';

/** The translator, with the formats of the same language. */
export function useTexts() {
  const { t, i18n } = useTranslation();
  const language = i18n.language as Language;
  return useMemo(
    () => ({
      t,
      language,
      /** The texts that the viewer has too. */
      guest: guestTextsFor(language),
      money: (centavos: number) => formatMoney(centavos, language),
      /** An amount as a field shows it; blank for none. */
      amount: (centavos?: number) =>
        centavos === undefined ? '' : formatAmount(centavos, language),
      date: (calendarDate: string) => formatDate(calendarDate, language),
    }),
    [t, language],
  );
}

export type Texts = ReturnType<typeof useTexts>;
