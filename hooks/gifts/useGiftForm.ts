import * as z from '@/types/zod';
import { parseBarcode, printedDigits } from '@/domain/barcode';
import { placeholderName } from '@/domain/scanner/finding';
import { isUnnamed } from '@/domain/scanner/unnamed';
import { isBlank } from '@/domain/text';
import { contributionsOf } from '@/store/selectors/payments';
import { useAppSelector } from '@/store/hooks';
import { PRIORITIES } from '@/types/fields';
import type { Gift } from '@/types/gift';
import { fail, ok, type Result } from '@/types/result';
import { typedAs, useFieldRules } from '../useFieldRules';
import { useSchemaForm } from '../useSchemaForm';
import { useTexts } from '../useTexts';
import { usePhotoWait } from './usePhotoWait';

export function useGiftForm(gift: Partial<Gift> | undefined) {
  const rules = useFieldRules();
  const { t, amount } = useTexts();
  const id = gift?.id ?? '';
  const needsGoal = useAppSelector((state) =>
    contributionsOf(state, id).some((money) => !money.inPlaceOfGift),
  );
  /** The scanner's stand-in for a name. The box then starts blank, and may stay so. */
  const placeholder = gift?.name && isUnnamed({ ...gift, name: gift.name }) ? gift.name : undefined;
  const typedGoal = (): Result<number> => rules.positiveMoney(form.getValues('groupGoal'));
  const keptBarcode = (): string => form.getValues('keptBarcode');
  const fields = z.object({
    name: placeholder ? rules.optional(rules.name) : rules.required(rules.name),
    photoPath: rules.optional(rules.label),
    price: rules.optional(rules.money),
    store: rules.optional(rules.label),
    link: rules.optional((typed) => (typed === gift?.link ? ok(typed) : rules.link(typed))),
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
      if (!isBlank(typed)) return rules.positiveMoney(typed);
      return needsGoal ? fail(t('gifts.goalInUse')) : ok(undefined);
    }),
    shareAmount: rules.optional<number | undefined>((typed) => {
      const goal = typedGoal();
      // Without a goal the field is hidden.
      if (!goal.ok) return ok(undefined);
      const share = rules.positiveMoney(typed);
      return share.ok && share.value > goal.value ? fail(t('gifts.shareOverGoal')) : share;
    }),
    quantity: rules.optional<number | undefined>((typed) => {
      const count = rules.quantity(typed);
      return count.ok && count.value === 1 ? ok(undefined) : count;
    }),
  });
  const schema = z.pipe(
    fields,
    z.transform(({ keptBarcode, name, ...saved }) => ({
      ...saved,
      name: name ?? placeholderName(saved) ?? placeholder ?? '',
    })),
  );
  const form = useSchemaForm(schema, {
    name: placeholder ? '' : (gift?.name ?? ''),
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
    shareAmount: amount(gift?.shareAmount),
    quantity: String(gift?.quantity ?? ''),
  });
  return usePhotoWait(form);
}

export type GiftForm = ReturnType<typeof useGiftForm>;
