import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { ChoiceField, MoneyField, TextField } from '@/components/form/fields';
import { Fold } from '@/components/form/Fold';
import { FormScreen } from '@/components/form/FormScreen';
import { CategoryField } from '@/components/gifts/CategoryField';
import { PhotoSlot } from '@/components/gifts/PhotoSlot';
import { BarcodeField } from '@/components/scanner/BarcodeField';
import { Column, Row } from '@/components/ui/Flex';
import { ReadOnlyNotice } from '@/components/ui/ReadOnlyNotice';
import type { Finding } from '@/domain/scanner/finding';
import { useCommand } from '@/hooks/useCommand';
import { useGiftDraft } from '@/hooks/gifts/useGiftDraft';
import { useGiftForm } from '@/hooks/gifts/useGiftForm';
import { useReadOnly } from '@/hooks/useReadOnly';
import { useRecordId } from '@/hooks/useRecordId';
import type { ScreenProps } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { saveGift } from '@/store/commands/gifts';
import { useAppStore } from '@/store/hooks';
import { PRIORITIES } from '@/types/fields';

type Params = { listId: string; giftId?: string; scanned?: Finding };

export function GiftEditor({ route }: ScreenProps<Params>) {
  const { listId, scanned } = route.params;
  const giftId = useRecordId(route.params.giftId);
  const store = useAppStore();
  const [gift] = useState(() => store.getState().records.gifts[giftId]);
  const { run } = useCommand();
  const { t } = useTexts();
  const form = useGiftForm(gift);
  const keepDraft = useGiftDraft(form, listId, giftId);
  const { control } = form;

  return (
    <FormScreen
      title={t(gift ? 'gifts.editTitle' : 'gifts.createTitle')}
      form={form}
      onSave={(fields) => run(saveGift(listId, giftId, fields))}
    >
      <ReadOnlyNotice limit={useReadOnly('gifts', giftId)} />
      <TextField control={control} name="name" label={t('gifts.name')} autoFocus={!gift} />
      <Row gap="fieldGap">
        <Controller
          control={control}
          name="photoPath"
          render={({ field }) => (
            <PhotoSlot
              value={field.value}
              onChange={field.onChange}
              beforePick={keepDraft}
              onLoading={form.waitForPhoto}
            />
          )}
        />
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
      <TextField
        control={control}
        name="link"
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
      <Fold label={t('gifts.moreDetails')} startsOpen={route.params.giftId !== undefined}>
        <CategoryField form={form} listId={listId} />
        <TextField
          control={control}
          name="notes"
          label={t('gifts.notes')}
          placeholder={t('gifts.notesPlaceholder')}
          multiline
        />
        <MoneyField
          control={control}
          name="groupGoal"
          label={t('gifts.goal')}
          hint={t('gifts.goalHint')}
        />
      </Fold>
    </FormScreen>
  );
}
