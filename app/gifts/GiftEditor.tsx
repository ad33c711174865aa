import { useState } from 'react';
import { FormScreen } from '@/components/form/FormScreen';
import { GiftFormFields } from '@/components/gifts/GiftFormFields';
import { NoRoomNotice } from '@/components/paste/NoRoomNotice';
import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import { ReadOnlyNotice } from '@/components/ui/ReadOnlyNotice';
import type { Finding } from '@/domain/scanner/finding';
import { useCommand } from '@/hooks/useCommand';
import { useDialogs } from '@/hooks/useDialogs';
import { useGiftForm } from '@/hooks/gifts/useGiftForm';
import { useSurplusCheck } from '@/hooks/givers/useSurplusCheck';
import { useReadOnly } from '@/hooks/useReadOnly';
import { useRecordId } from '@/hooks/useRecordId';
import { useStack, type ScreenProps } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { editGift, saveGift, type GiftFields } from '@/store/commands/gifts';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { roomOn } from '@/store/selectors/paste';

type Params = { listId: string; giftId?: string; scanned?: Finding; pasted?: string };
type Added = { id: string; name: string };

function OneGift(props: Params & { added: Added | undefined; onAdded(added: Added): void }) {
  const { listId, scanned, pasted, added, onAdded } = props;
  const giftId = useRecordId(props.giftId);
  const store = useAppStore();
  const stack = useStack();
  const { run, ensureRoom } = useCommand();
  const { absorbSecondTap } = useDialogs();
  const { t } = useTexts();
  const [gift] = useState(() => store.getState().records.gifts[giftId]);
  const limit = useReadOnly(gift ? 'gifts' : 'lists', gift ? giftId : listId);
  const isFull = useAppSelector(
    (state) => !state.records.gifts[giftId] && !gift && roomOn(state, listId) === 0,
  );
  const form = useGiftForm(gift);
  const { isDirty } = form.formState;

  const allowsSurplus = useSurplusCheck();

  const add = (fields: GiftFields) => run(saveGift(listId, giftId, fields));

  async function save(fields: GiftFields) {
    if (!gift) return add(fields);
    const { quantity } = fields;
    const isAllowed = quantity === gift.quantity || (await allowsSurplus(giftId, { quantity }));
    return isAllowed && run(editGift(gift, fields));
  }

  const saveAndAddAnother = () =>
    form.handleSubmit((fields) => {
      if (store.getState().records.gifts[giftId] || !add(fields)) return;
      absorbSecondTap();
      onAdded({ id: giftId, name: fields.name });
      ensureRoom('gifts', listId);
    })();

  return (
    <FormScreen
      title={t(gift ? 'gifts.editTitle' : 'gifts.createTitle')}
      form={form}
      isBlankDone={added !== undefined}
      onSave={save}
    >
      {added && <Notice kind="success" text={t('gifts.added', { name: added.name })} />}
      <ReadOnlyNotice limit={limit} />
      {isFull && !limit && <NoRoomNotice room={0} />}
      <GiftFormFields
        {...{ form, listId, giftId, gift, scanned, pasted }}
        showsAll={props.giftId !== undefined}
        isWritable={!limit && !isFull}
        onList={(text) =>
          (isDirty || gift ? stack.push : stack.replace)('PasteList', { listId, text })
        }
      />
      {!gift && (
        <PillButton look="soft" label={t('gifts.saveAndAddAnother')} onPress={saveAndAddAnother} />
      )}
    </FormScreen>
  );
}

export function GiftEditor({ route: { params } }: ScreenProps<Params>) {
  const [added, setAdded] = useState<Added>();
  // After "Save and add another", a new form starts from nothing.
  const start = added ? { listId: params.listId, scanned: params.scanned } : params;
  return <OneGift key={added?.id} {...start} added={added} onAdded={setAdded} />;
}
