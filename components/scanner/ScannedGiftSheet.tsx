import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { lookUpBarcode } from '@/domain/scanner/catalogue';
import { hostOf } from '@/domain/storeLink';
import type { Finding } from '@/domain/scanner/finding';
import { useCommand } from '@/hooks/useCommand';
import { useDialogs } from '@/hooks/useDialogs';
import { useGiftDraft } from '@/hooks/gifts/useGiftDraft';
import { useGiftForm } from '@/hooks/gifts/useGiftForm';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { saveScannedGift } from '@/store/commands/scanner';
import { useAppStore } from '@/store/hooks';
import { MAX_LENGTH } from '@/types/fields';
import { MoneyField, TextField } from '../form/fields';
import { PhotoSlot } from '../gifts/PhotoSlot';
import { Column, Row } from '../ui/Flex';
import { PillButton } from '../ui/PillButton';
import { Sheet } from '../ui/Sheet';
import { CodeNotes } from './CodeNotes';
import { Digits } from './Digits';

type Props = Finding & { id: string; listId: string; onClose(isSaved: boolean): void };

/** The short form that follows a read. Every field has a default, so saving takes one tap. */
export function ScannedGiftSheet({ id, listId, barcode, link, onClose }: Props) {
  const store = useAppStore();
  const stack = useStack();
  const { run } = useCommand();
  const { confirm } = useDialogs();
  const { t } = useTexts();
  const isFocused = useIsFocused();
  const [isAsking, setIsAsking] = useState(false);
  const [known] = useState(() =>
    barcode ? lookUpBarcode(store.getState().records, barcode) : undefined,
  );
  const suggestion = known?.suggestion;
  const form = useGiftForm({
    name: t('scanner.defaultName', {
      code: barcode ?? (hostOf(link ?? '') ?? '').slice(0, MAX_LENGTH.label),
    }),
    ...suggestion,
    store: store.getState().preferences.lastStore,
    barcode,
    link,
  });
  const {
    control,
    formState: { isDirty },
  } = form;
  const keepDraft = useGiftDraft(form, listId, id);

  const save = () =>
    form.handleSubmit((fields) => {
      if (run(saveScannedGift(listId, id, fields))) onClose(true);
    })();

  async function close() {
    if (!isDirty && stack.isFocused()) return onClose(false);
    // The sheet is about to go for a while, and takes with it any photo that nothing holds.
    keepDraft();
    if (!stack.isFocused()) return;
    setIsAsking(true);
    const discard = await confirm({
      title: t('fields.discard.title'),
      body: t('fields.discard.body'),
      confirm: t('fields.discard.confirm'),
      cancel: t('fields.discard.cancel'),
      destructive: true,
    });
    if (discard) onClose(false);
    else setIsAsking(false);
  }

  if (!isFocused || isAsking) return null;
  return (
    <Sheet title={t('gifts.createTitle')} onClose={close}>
      {barcode && <Digits barcode={barcode} />}
      {barcode && known && <CodeNotes barcode={barcode} friends={known.friends} />}
      <TextField
        control={control}
        name="name"
        label={t('gifts.name')}
        hint={suggestion && t('scanner.filledFrom', { list: suggestion.listName })}
        selectTextOnFocus
      />
      <Row gap="fieldGap">
        <Controller
          control={control}
          name="photoPath"
          render={({ field }) => (
            <PhotoSlot value={field.value} onChange={field.onChange} beforePick={keepDraft} />
          )}
        />
        <Column fill gap="tight">
          <MoneyField control={control} name="price" label={t('gifts.price')} />
          <TextField
            control={control}
            name="store"
            label={t('gifts.store')}
            autoCapitalize="words"
          />
        </Column>
      </Row>
      <PillButton label={t('scanner.saveAndNext')} onPress={save} />
    </Sheet>
  );
}
