import * as z from '@/types/zod';
import { fold } from '@/domain/text';
import { useAppSelector } from '@/store/hooks';
import { editablePeople } from '@/store/selectors/planner';
import type { PlannedGift } from '@/types/planner';
import { useFieldRules } from '../useFieldRules';
import { useSchemaForm } from '../useSchemaForm';
import { useTexts } from '../useTexts';

/** A gift on a friend's list, to be copied. */
export type Wish = { name: string; price?: number; link?: string; ref: string; ownerName?: string };

export function usePlannedGiftForm(gift?: PlannedGift, personId?: string, wish?: Wish) {
  const rules = useFieldRules();
  const { t, amount } = useTexts();
  const people = useAppSelector(editablePeople);
  const owner = people.find(({ name }) => fold(name) === fold(wish?.ownerName ?? ''));
  const source = gift ?? wish;

  return useSchemaForm(
    z.object({
      personId: z.string().check(z.minLength(1, t('planner.gift.choosePerson'))),
      name: rules.required(rules.name),
      price: rules.optional(rules.money),
      bought: z.boolean(),
    }),
    {
      personId: gift?.personId ?? personId ?? owner?.id ?? '',
      name: source?.name ?? '',
      price: amount(source?.price),
      bought: gift?.bought ?? false,
    },
  );
}

export type PlannedGiftForm = ReturnType<typeof usePlannedGiftForm>;
