import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from '@/types/zod';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { contributionSchema, type Contribution } from '@/types/contribution';
import type { Gift } from '@/types/gift';
import { useFieldRules } from '../useFieldRules';
import { useSchemaForm } from '../useSchemaForm';
import { useTexts } from '../useTexts';
import { useToday } from '../useToday';

const usualAmountFor = (gift: Gift | undefined) =>
  (gift?.groupGoal ? gift.shareAmount : gift?.price) || undefined;

export function useContributionForm(stored: Contribution | undefined, giftId = '') {
  const store = useAppStore();
  const rules = useFieldRules();
  const { amount } = useTexts();
  const today = useToday();
  const schema = z.object({
    giftId: rules.optional(rules.label),
    contributor: rules.required(rules.label),
    amount: rules.required(rules.positiveMoney),
    status: contributionSchema.shape.status,
    date: rules.required(rules.date),
  });
  const form = useSchemaForm(schema, {
    giftId: stored ? (stored.giftId ?? '') : giftId,
    contributor: stored?.contributor ?? '',
    amount: amount(stored?.amount ?? usualAmountFor(store.getState().records.gifts[giftId])),
    status: stored?.status ?? 'pledged',
    date: stored?.date ?? today,
  });
  const chosenId = useWatch({ control: form.control, name: 'giftId' });
  const gift = useAppSelector((state) => state.records.gifts[chosenId]);

  // A pledge's day is not its payment's, and the bank statement is matched by the payment's.
  const status = useWatch({ control: form.control, name: 'status' });
  useEffect(() => {
    if (stored?.status !== 'pledged') return;
    const [from, to] = status === 'paid' ? [stored.date, today] : [today, stored.date];
    if (form.getValues('date') === from) form.setValue('date', to);
  }, [form, status, stored, today]);

  function chooseGift(chosen: Gift | undefined) {
    const isUntyped = !stored && form.getValues('amount') === amount(usualAmountFor(gift));
    if (isUntyped) form.setValue('amount', amount(usualAmountFor(chosen)));
    form.setValue('giftId', chosen?.id ?? '', { shouldDirty: true });
  }

  return { form, gift, chooseGift };
}
