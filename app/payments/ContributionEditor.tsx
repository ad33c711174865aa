import { useState } from 'react';
import { ChoiceField, DateField, MoneyField, TextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { PurposeField } from '@/components/payments/PurposeField';
import { ReadOnlyNotice } from '@/components/ui/ReadOnlyNotice';
import { useContributionForm } from '@/hooks/payments/useContributionForm';
import { useCommand } from '@/hooks/useCommand';
import { useReadOnly } from '@/hooks/useReadOnly';
import { useRecordId } from '@/hooks/useRecordId';
import type { ScreenProps } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { deleteContribution, saveContribution } from '@/store/commands/payments';
import { useAppStore } from '@/store/hooks';

type Params = { listId: string; giftId?: string; contributionId?: string };

/** Adds or edits any money of a list. A new contribution starts out for `giftId`, or for the list. */
export function ContributionEditor({ route }: ScreenProps<Params>) {
  const { listId, giftId, contributionId } = route.params;
  const id = useRecordId(contributionId);
  const store = useAppStore();
  const [stored] = useState(() => store.getState().records.contributions[id]);
  const { run } = useCommand();
  const { t } = useTexts();
  const { form, gift, chooseGift } = useContributionForm(stored, giftId);
  const { control } = form;
  const storedLimit = useReadOnly('contributions', id);
  const limit = useReadOnly(gift ? 'gifts' : 'lists', gift?.id ?? listId) ?? storedLimit;

  return (
    <FormScreen
      title={t(stored ? 'payments.editTitle' : 'payments.addTitle')}
      form={form}
      onSave={(fields) =>
        run(saveContribution({ id, listId, ...fields }), { undoable: t('payments.saved') })
      }
      deletion={
        stored && {
          label: t('payments.delete'),
          onPress: () =>
            run(deleteContribution(id), { undoable: t('payments.deleted'), deleted: 1 }),
        }
      }
    >
      <ReadOnlyNotice limit={limit} />
      <PurposeField listId={listId} gift={gift} onChange={chooseGift} />
      <TextField
        control={control}
        name="contributor"
        label={t('payments.contributor')}
        autoCapitalize="words"
        autoFocus={!stored && !limit}
      />
      <MoneyField control={control} name="amount" label={t('payments.amount')} />
      <ChoiceField
        control={control}
        name="status"
        label={t('payments.status')}
        choices={(['pledged', 'paid'] as const).map((value) => ({
          value,
          label: t(`payments.statuses.${value}`),
        }))}
      />
      <DateField control={control} name="date" label={t('payments.date')} />
    </FormScreen>
  );
}
