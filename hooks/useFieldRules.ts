import { useMemo } from 'react';
import * as z from '@/types/zod';
import { parseMoney } from '@/domain/money';
import { parseStoreLink } from '@/domain/storeLink';
import { isBlank, tidy } from '@/domain/text';
import { calendarDate, MAX_LENGTH, MAX_QUANTITY, quantity } from '@/types/fields';
import { fail, ok, type Result } from '@/types/result';
import { useTexts, type Texts } from './useTexts';

type Reader<T> = (typed: string) => Result<T>;

/** A text field's schema from a reader whose failure reason is the message to show. */
export const typedAs = <T>(read: Reader<T>) =>
  z.pipe(
    z.string(),
    z.transform((typed, context) => {
      const result = read(typed);
      if (result.ok) return result.value;
      context.issues.push({ code: 'custom', message: result.reason, input: typed, continue: true });
      return z.NEVER;
    }),
  );

function fieldRules({ t, language }: Texts) {
  const required = <T>(read: Reader<T>) =>
    typedAs((typed) => (isBlank(typed) ? fail(t('fields.required')) : read(typed)));
  const optional = <T>(read: Reader<T>) =>
    typedAs<T | undefined>((typed) => (isBlank(typed) ? ok(undefined) : read(typed)));

  const within = (max: number, clean: (typed: string) => string) => (typed: string) => {
    // Cleaning takes away spaces and joins accents, but not this many.
    const text = typed.length > 4 * max ? typed : clean(typed);
    return text.length > max ? fail(t('fields.tooLong', { max })) : ok(text);
  };
  const money = (typed: string) => {
    const amount = parseMoney(typed, language);
    if (!amount.ok) return fail(t(`fields.money.${amount.reason}`));
    return amount.value === null ? fail(t('fields.money.notAnAmount')) : ok(amount.value);
  };

  return {
    required,
    optional,
    name: within(MAX_LENGTH.name, tidy),
    label: within(MAX_LENGTH.label, tidy),
    notes: within(MAX_LENGTH.notes, (typed) => typed.trim()),
    quantity(typed: string) {
      const count = /^\d+$/.test(typed.trim()) ? Number(typed) : 0;
      return quantity.safeParse(count).success
        ? ok(count)
        : fail(t('fields.quantity', { max: MAX_QUANTITY }));
    },
    money,
    positiveMoney(typed: string) {
      const amount = money(typed);
      return amount.ok && amount.value === 0 ? fail(t('fields.money.zero')) : amount;
    },
    link(typed: string) {
      const link = parseStoreLink(typed);
      return link.ok ? link : fail(t(`fields.link.${link.reason}`));
    },
    date: (typed: string) =>
      calendarDate.safeParse(typed).success && typed >= '1900' ? ok(typed) : fail(t('fields.date')),
  };
}

export type FieldRules = ReturnType<typeof fieldRules>;

/** The pieces of form schemas, such as `rules.optional(rules.money)`. */
export function useFieldRules(): FieldRules {
  const texts = useTexts();
  return useMemo(() => fieldRules(texts), [texts]);
}
