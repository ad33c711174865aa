import { useRef, useState } from 'react';
import { lookUpBarcode } from '@/domain/scanner/catalogue';
import type { Finding } from '@/domain/scanner/finding';
import { suggest, SUGGESTED_FIELDS, type SuggestedField } from '@/domain/scanner/suggestion';
import { hostOf } from '@/domain/storeLink';
import { useAppStore } from '@/store/hooks';
import type { GiftForm } from '../gifts/useGiftForm';
import { useDialogs } from '../useDialogs';
import { useTexts } from '../useTexts';

type Field = SuggestedField | 'link';

/** Puts codes into a gift form. A new one replaces what the last filled in, never what was typed. */
export function useCodeInForm(form: GiftForm, place: { listId: string; giftId: string }) {
  const store = useAppStore();
  const { confirm } = useDialogs();
  const { t, amount } = useTexts();
  const filled = useRef<Partial<Record<Field, string>>>({});
  const [origin, setOrigin] = useState<{ barcode: string; listNames: string[] }>();

  /** Blank where the field is empty, or still holds what a code put there. */
  function ownValue(name: Field) {
    const value = form.getValues(name);
    return value === filled.current[name] ? '' : value.trim();
  }

  function fill(name: Field, value = '') {
    filled.current[name] = value;
    if (value === form.getValues(name)) return;
    form.setValue(name, value, { shouldDirty: true, shouldValidate: value !== '' });
  }

  function fillFromCatalogue(barcode: string) {
    const { sources, duplicate } = lookUpBarcode(store.getState().records, barcode, place);
    const own = Object.fromEntries(SUGGESTED_FIELDS.map((name) => [name, ownValue(name)]));
    const { listNames, ...suggested } = suggest(duplicate ? [] : sources, own);
    const values = { ...suggested, price: amount(suggested.price) };
    for (const name of SUGGESTED_FIELDS) if (!own[name]) fill(name, values[name]);
    setOrigin(listNames.length > 0 ? { barcode, listNames } : undefined);
  }

  async function takeLink(link: string) {
    const typed = ownValue('link');
    if (typed === link) return;
    const question = {
      title: t('scanner.replaceLink.title'),
      body: t('scanner.replaceLink.body', { host: hostOf(link) ?? '' }),
      confirm: t('scanner.replaceLink.confirm'),
      cancel: t('scanner.replaceLink.cancel'),
    };
    if (!typed || (await confirm(question))) fill('link', link);
  }

  function take({ barcode, link }: Finding) {
    if (link) void takeLink(link);
    if (!barcode) return;
    form.setValue('keptBarcode', barcode);
    form.setValue('barcode', barcode, { shouldDirty: true, shouldValidate: true });
    fillFromCatalogue(barcode);
  }

  return { origin, take, fillFromCatalogue };
}
