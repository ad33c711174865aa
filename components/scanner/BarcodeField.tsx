import { useEffect, useEffectEvent, useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { parseBarcode, printedDigits } from '@/domain/barcode';
import { lookUpBarcode } from '@/domain/scanner/catalogue';
import { canBeShopCode } from '@/domain/scanner/identify';
import type { Finding } from '@/domain/scanner/finding';
import type { GiftForm } from '@/hooks/gifts/useGiftForm';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import { TextField } from '../form/fields';
import { Column } from '../ui/Flex';
import { Notice } from '../ui/Notice';
import { PillButton } from '../ui/PillButton';
import { CodeNotes } from './CodeNotes';

type Props = {
  form: GiftForm;
  listId: string;
  giftId: string;
  /** The scanner's latest answer, from the route. */
  scanned: Finding | undefined;
  beforePick(): void;
};

/** The gift form's barcode: typed or scanned, with what the phone already knows about it. */
export function BarcodeField({ form, listId, giftId, scanned, beforePick }: Props) {
  const stack = useStack();
  const { t, amount } = useTexts();
  const records = useAppSelector((state) => state.records);
  const { field, fieldState } = useController({ control: form.control, name: 'barcode' });
  const [filled, setFilled] = useState<{ barcode: string; list: string }>();
  const typed = field.value;
  const lookUp = (barcode: string) => lookUpBarcode(records, barcode, { listId, giftId });
  const isSettled =
    typed !== '' && (parseBarcode(typed, 'typed').ok || typed === form.getValues('keptBarcode'));
  const known = isSettled ? lookUp(typed) : undefined;
  const duplicate = known?.duplicate;

  const set = (name: 'name' | 'price' | 'photoPath' | 'link' | 'barcode', value: string) =>
    form.setValue(name, value, { shouldDirty: true, shouldValidate: true });

  /** Fills only what is blank: what the user typed comes first. */
  function fillFromCatalogue(barcode: string) {
    const { suggestion, duplicate } = lookUp(barcode);
    if (!suggestion || duplicate) return;
    const values = { ...suggestion, price: amount(suggestion.price) };
    for (const name of ['name', 'price', 'photoPath'] as const) {
      const value = values[name];
      if (!value || form.getValues(name).trim()) continue;
      set(name, value);
      setFilled({ barcode, list: suggestion.listName });
    }
  }

  function onFound({ barcode, link }: Finding) {
    if (link) set('link', link);
    if (!barcode) return;
    form.setValue('keptBarcode', barcode);
    set('barcode', barcode);
    fillFromCatalogue(barcode);
  }

  const takeScanned = useEffectEvent(() => {
    if (!scanned) return;
    stack.setParams({ scanned: undefined });
    onFound(scanned);
  });
  useEffect(() => stack.addListener('focus', () => takeScanned()), [stack]);

  function onTyped(text: string) {
    const parsed = parseBarcode(text, 'typed');
    if (parsed.ok) fillFromCatalogue(printedDigits(parsed.value.gtin14));
  }

  function scan() {
    Keyboard.dismiss();
    // The scanner may open the gallery.
    beforePick();
    stack.navigate('Scanner', { listId, giftId });
  }

  return (
    <Column gap="tight">
      <TextField
        control={form.control}
        name="barcode"
        label={t('scanner.barcode')}
        hint={
          filled?.barcode === typed ? t('scanner.filledFrom', { list: filled.list }) : undefined
        }
        onChangeText={onTyped}
        inputMode={/[a-z]/i.test(typed) ? 'text' : 'numeric'}
        autoCorrect={false}
        trailing={
          <PillButton small icon="barcode-outline" label={t('scanner.scan')} onPress={scan} />
        }
      />
      {fieldState.error && canBeShopCode(typed) && (
        <PillButton
          small
          look="plain"
          label={t('scanner.found.keep')}
          onPress={() => onFound({ barcode: typed })}
        />
      )}
      {duplicate && (
        <Notice
          kind="warning"
          text={t('scanner.duplicate', { name: duplicate.name })}
          action={{
            label: t('scanner.openGift'),
            onPress: () =>
              stack.isFocused() && stack.push('GiftEditor', { listId, giftId: duplicate.id }),
          }}
        />
      )}
      {known && <CodeNotes barcode={typed} friends={known.friends} />}
    </Column>
  );
}
