import * as z from 'zod/mini';
import { parseBarcode, printedDigits } from '@/domain/barcode';
import { contributionsOf } from '@/store/selectors/payments';
import { useAppSelector } from '@/store/hooks';
import { PRIORITIES } from '@/types/fields';
import type { Gift } from '@/types/gift';
import { fail, ok } from '@/types/result';
import { typedAs, useFieldRules } from '../useFieldRules';
import { useSchemaForm } from '../useSchemaForm';
import { useTexts } from '../useTexts';
import { usePhotoWait } from './usePhotoWait';

export function useGiftForm(gift: Partial<Gift> | undefined) {
  const rules = useFieldRules();
  const { t, amount } = useTexts();
  const needsGoal = useAppSelector((state) => contributionsOf(state, gift?.id ?? '').length > 0);
  const keptBarcode = (): string => form.getValues('keptBarcode');
  const fields = z.object({
    name: rules.required(rules.name),
    photoPath: rules.optional(rules.label),
    price: rules.optional(rules.money),
    store: rules.optional(rules.label),
    link: rules.optional(rules.link),
    priority: z.enum(PRIORITIES),
    category: rules.optional(rules.label),
    barcode: rules.optional((typed) => {
      if (typed === keptBarcode()) return rules.label(typed);
      const code = parseBarcode(typed, 'typed');
      return code.ok
        ? ok(printedDigits(code.value.gtin14))
        : fail(t(`scanner.refused.${code.reason}`));
    }),
    /** The text that the user asked to keep as a shop's own code. */
    keptBarcode: z.string(),
    notes: rules.optional(rules.notes),
    groupGoal: typedAs<number | undefined>((typed) => {
      if (typed.trim()) return rules.positiveMoney(typed);
      return needsGoal ? fail(t('gifts.goalInUse')) : ok(undefined);
    }),
  });
  const schema = z.pipe(
    fields,
    z.transform(({ keptBarcode, ...saved }) => saved),
  );
  const form = useSchemaForm(schema, {
    name: gift?.name ?? '',
    photoPath: gift?.photoPath ?? '',
    price: amount(gift?.price),
    store: gift?.store ?? '',
    link: gift?.link ?? '',
    priority: gift?.priority ?? 'medium',
    category: gift?.category ?? '',
    barcode: gift?.barcode ?? '',
    keptBarcode: gift?.barcode ?? '',
    notes: gift?.notes ?? '',
    groupGoal: amount(gift?.groupGoal),
  });
  return usePhotoWait(form);
}

export type GiftForm = ReturnType<typeof useGiftForm>;
