import { MoneyField, SwitchField, TextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { PersonChoice } from '@/components/planner/PersonChoice';
import { ReadOnlyNotice } from '@/components/ui/ReadOnlyNotice';
import { useCommand } from '@/hooks/useCommand';
import { useDialogs } from '@/hooks/useDialogs';
import { usePlannedGiftForm, type Wish } from '@/hooks/planner/usePlannedGiftForm';
import { useReadOnly } from '@/hooks/useReadOnly';
import { useRecordId } from '@/hooks/useRecordId';
import { useLeave, type ScreenProps } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { remove } from '@/store/commands/commit';
import { savePlannedGift } from '@/store/commands/planner';
import { useAppSelector } from '@/store/hooks';
import { editablePeople } from '@/store/selectors/planner';

/** A stored gift, a new one for a person, or a copy of a friend's wish. */
type Params = { giftId?: string; personId?: string; wish?: Wish };

export function PlannedGiftEditor({ route }: ScreenProps<Params>) {
  const { giftId, personId, wish } = route.params;
  const leave = useLeave();
  const { run } = useCommand();
  const { notify } = useDialogs();
  const { t } = useTexts();
  const id = useRecordId(giftId);
  const gift = useAppSelector((state) => state.records.plannedGifts[id]);
  const limit = useReadOnly('plannedGifts', giftId);
  const form = usePlannedGiftForm(gift, personId, wish);
  const { control } = form;
  const origin = wish && { savedListGiftRef: wish.ref, link: wish.link };
  const hasOthers = useAppSelector(editablePeople).length > 1;

  const deletion = gift && {
    label: t('common.delete'),
    onPress: () =>
      run(remove('plannedGifts', id), {
        undoable: t('planner.gift.deleted', { name: gift.name }),
        deleted: 1,
      }),
  };

  return (
    <FormScreen
      title={t(giftId ? 'planner.gift.edit' : 'planner.gift.add')}
      form={form}
      deletion={giftId ? deletion : undefined}
      onSave={({ price = 0, ...fields }) =>
        run(savePlannedGift(id, { ...fields, price, ...origin }))
      }
      onSaved={() => {
        if (wish) notify(t('planner.gift.planned'));
        leave();
      }}
    >
      <ReadOnlyNotice limit={limit} />
      {wish && <PersonChoice form={form} ownerName={wish.ownerName} />}
      <TextField
        control={control}
        name="name"
        label={t('planner.gift.name')}
        autoFocus={!giftId && !wish}
        editable={!limit}
      />
      <MoneyField
        control={control}
        name="price"
        label={t('planner.gift.price')}
        editable={!limit}
      />
      {!limit && (
        <SwitchField
          control={control}
          name="bought"
          label={t('planner.gift.bought')}
          hint={t('planner.gift.boughtHint')}
        />
      )}
      {giftId && !limit && hasOthers && <PersonChoice form={form} />}
    </FormScreen>
  );
}
