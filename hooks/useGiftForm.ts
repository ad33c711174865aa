import * as z from 'zod/mini';
import { contributionsOf } from '@/store/selectors';
import { useAppSelector } from '@/store/hooks';
import { PRIORITIES } from '@/types/fields';
import type { Gift } from '@/types/gift';
import { fail, ok } from '@/types/result';
import { typedAs, useFieldRules } from './useFieldRules';
import { useSchemaForm } from './useSchemaForm';
import { useTexts } from './useTexts';

export function useGiftForm(gift: Gift | undefined) {
  const rules = useFieldRules();
  const { t, amount } = useTexts();
  const needsGoal = useAppSelector((state) => !!gift && contributionsOf(state, gift.id).length > 0);
  const schema = z.object({
    name: rules.required(rules.name),
    photoPath: rules.optional(rules.label),
    price: rules.optional(rules.money),
    store: rules.optional(rules.label),
    link: rules.optional(rules.link),
    priority: z.enum(PRIORITIES),
    category: rules.optional(rules.label),
    barcode: rules.optional(rules.label),
    notes: rules.optional(rules.notes),
    groupGoal: typedAs<number | undefined>((typed) => {
      if (typed.trim()) return rules.positiveMoney(typed);
      return needsGoal ? fail(t('gifts.goalInUse')) : ok(undefined);
    }),
  });
  return useSchemaForm(schema, {
    name: gift?.name ?? '',
    photoPath: gift?.photoPath ?? '',
    price: amount(gift?.price),
    store: gift?.store ?? '',
    link: gift?.link ?? '',
    priority: gift?.priority ?? 'medium',
    category: gift?.category ?? '',
    barcode: gift?.barcode ?? '',
    notes: gift?.notes ?? '',
    groupGoal: amount(gift?.groupGoal),
  });
}

export type GiftForm = ReturnType<typeof useGiftForm>;
