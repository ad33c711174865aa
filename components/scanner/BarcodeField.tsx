import { useEffect, useEffectEvent } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { parseBarcode, printedDigits } from '@/domain/barcode';
import { lookUpBarcode } from '@/domain/scanner/catalogue';
import type { Finding } from '@/domain/scanner/finding';
import type { GiftForm } from '@/hooks/gifts/useGiftForm';
import { useCodeInForm } from '@/hooks/scanner/useCodeInForm';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import { TextField } from '../form/fields';
import { Column } from '../ui/Flex';
import { Notice } from '../ui/Notice';
import { PillButton } from '../ui/PillButton';
import { CodeNotes } from './CodeNotes';
import { KeepTyped } from './KeepTyped';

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
  const { t } = useTexts();
  const records = useAppSelector((state) => state.records);
  const { field, fieldState } = useController({ control: form.control, name: 'barcode' });
  const { origin, take, fillFromCatalogue } = useCodeInForm(form, { listId, giftId });
  const typed = field.value;
  const isSettled =
    typed !== '' && (parseBarcode(typed, 'typed').ok || typed === form.getValues('keptBarcode'));
  const known = isSettled ? lookUpBarcode(records, typed, { listId, giftId }) : undefined;
  const duplicate = known?.duplicate;

  const takeScanned = useEffectEvent(() => {
    if (!scanned) return;
    stack.setParams({ scanned: undefined });
    take(scanned);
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
          origin?.barcode === typed
            ? t('scanner.filledFrom', { list: origin.listNames.join(', ') })
            : undefined
        }
        onChangeText={onTyped}
        inputMode={/[a-z]/i.test(typed) ? 'text' : 'numeric'}
        autoCorrect={false}
        trailing={
          <PillButton small icon="barcode-outline" label={t('scanner.scan')} onPress={scan} />
        }
      />
      {fieldState.error && <KeepTyped typed={typed} onKeep={(barcode) => take({ barcode })} />}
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
