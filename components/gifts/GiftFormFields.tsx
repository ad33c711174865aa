import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';
import { readPaste } from '@/domain/paste/product';
import type { Finding } from '@/domain/scanner/finding';
import { isUnnamed } from '@/domain/scanner/unnamed';
import { useGiftDraft } from '@/hooks/gifts/useGiftDraft';
import type { GiftForm } from '@/hooks/gifts/useGiftForm';
import { useProductFill } from '@/hooks/gifts/useProductFill';
import { useTexts } from '@/hooks/useTexts';
import { PRIORITIES } from '@/types/fields';
import type { Gift } from '@/types/gift';
import { ChoiceField, MoneyField, TextField } from '../form/fields';
import { Fold } from '../form/Fold';
import { BarcodeField } from '../scanner/BarcodeField';
import { Column, Row } from '../ui/Flex';
import { CategoryField } from './CategoryField';
import { GoalFields } from './GoalFields';
import { PasteField } from './PasteField';
import { PhotoSlot } from './PhotoSlot';

type Props = {
  form: GiftForm;
  listId: string;
  giftId: string;
  gift: Gift | undefined;
  scanned: Finding | undefined;
  /** One product's text, to start from. */
  pasted: string | undefined;
  showsAll: boolean;
  isWritable: boolean;
  onList(text: string): void;
};

export function GiftFormFields(props: Props) {
  const { form, listId, giftId, gift, scanned, pasted, showsAll, isWritable, onList } = props;
  const { t, language } = useTexts();
  const keepDraft = useGiftDraft(form, listId, giftId);
  const product = useProductFill(form);
  const { control } = form;
  const needsName = gift !== undefined && isUnnamed(gift);

  const fillFromPasted = useEffectEvent(() => {
    const found = pasted && readPaste(pasted, language);
    if (found && found !== 'list') product.fill(found, 'name');
  });
  useEffect(() => fillFromPasted(), []);

  return (
    <>
      <PasteField
        wraps
        form={form}
        name="name"
        product={product}
        onList={onList}
        label={t('gifts.name')}
        hint={needsName ? t('scanner.unnamed.hint') : undefined}
        placeholder={gift ? undefined : t('gifts.namePlaceholder')}
        autoFocus={isWritable && !pasted && (!gift || needsName)}
        enterKeyHint="done"
        // A browser knows only the older prop.
        submitBehavior="blurAndSubmit"
        blurOnSubmit
        onSubmitEditing={Keyboard.dismiss}
      />
      <Row gap="fieldGap">
        <PhotoSlot form={form} beforePick={keepDraft} />
        <Column fill>
          <MoneyField control={control} name="price" label={t('gifts.price')} />
        </Column>
      </Row>
      <ChoiceField
        control={control}
        name="priority"
        label={t('gifts.priority')}
        choices={PRIORITIES.map((value) => ({ value, label: t(`gifts.priorities.${value}`) }))}
      />
      <TextField control={control} name="store" label={t('gifts.store')} autoCapitalize="words" />
      <PasteField
        form={form}
        name="link"
        product={product}
        onList={onList}
        label={t('gifts.link')}
        placeholder={t('gifts.linkPlaceholder')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <BarcodeField
        form={form}
        listId={listId}
        giftId={giftId}
        scanned={scanned}
        beforePick={keepDraft}
      />
      <Fold
        key={String(product.hasFilledDetails)}
        label={t('gifts.moreDetails')}
        startsOpen={showsAll || product.hasFilledDetails}
      >
        <TextField
          control={control}
          name="quantity"
          label={t('gifts.quantity')}
          placeholder="1"
          inputMode="numeric"
        />
        <CategoryField form={form} listId={listId} />
        <TextField
          control={control}
          name="notes"
          label={t('gifts.notes')}
          placeholder={t('gifts.notesPlaceholder')}
          multiline
        />
        <GoalFields form={form} />
      </Fold>
    </>
  );
}
