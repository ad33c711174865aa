import { useState } from 'react';
import type { TextGift } from '@/domain/giftText';
import { isUnnamed } from '@/domain/scanner/unnamed';
import { isBlank } from '@/domain/text';
import { useTexts } from '../useTexts';
import type { GiftForm } from './useGiftForm';

const FILLABLE = ['name', 'price', 'store', 'link', 'quantity', 'notes'] as const;
type Fillable = (typeof FILLABLE)[number];
export type PasteTarget = 'name' | 'link';
type Filling = { into: PasteTarget; values: Partial<Record<Fillable, string>> };

/** Fills a form's empty fields from a pasted product. What the user typed stays. */
export function useProductFill(form: GiftForm) {
  const { amount } = useTexts();
  const [filling, setFilling] = useState<Filling>();
  const [hasFilledDetails, setHasFilledDetails] = useState(false);

  function fill(gift: TextGift, into: PasteTarget) {
    const told: Record<Fillable, string> = {
      name: isUnnamed(gift) ? '' : gift.name,
      price: amount(gift.price),
      store: gift.store ?? '',
      link: gift.link ?? '',
      quantity: gift.quantity > 1 ? String(gift.quantity) : '',
      notes: gift.notes ?? gift.unread ?? '',
    };
    const earlier = filling?.values ?? {};
    // Another product takes the place of what the last one filled in.
    const isAnother = !!earlier.link && !!gift.link && earlier.link !== gift.link;
    const values: Filling['values'] = {};
    for (const name of FILLABLE) {
      const now = form.getValues(name);
      const isRetold = into === filling?.into && told[name] !== '';
      const isFree =
        name === into || isBlank(now) || ((isAnother || isRetold) && now === earlier[name]);
      if (!isFree) continue;
      form.setValue(name, told[name], { shouldDirty: true, shouldValidate: told[name] !== '' });
      if (told[name]) values[name] = told[name];
    }
    setFilling({ into, values });
    if (values.quantity ?? values.notes) setHasFilledDetails(true);
  }

  /** The fields that the last paste filled, if it went into this one. */
  const filledBy = (target: PasteTarget) =>
    FILLABLE.filter((name) => filling?.into === target && filling.values[name]);

  return { fill, filledBy, hasFilledDetails };
}

export type ProductFill = ReturnType<typeof useProductFill>;
