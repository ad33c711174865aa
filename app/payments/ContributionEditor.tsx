import { useState } from 'react';
import * as z from 'zod/mini';
import { ChoiceField, DateField, MoneyField, TextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { ReadOnlyNotice } from '@/components/ui/ReadOnlyNotice';
import { Txt } from '@/components/ui/Txt';
import { useCommand } from '@/hooks/useCommand';
import { useFieldRules } from '@/hooks/useFieldRules';
import { useReadOnly } from '@/hooks/useReadOnly';
import { useRecordId } from '@/hooks/useRecordId';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { ScreenProps } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { useToday } from '@/hooks/useToday';
import { remove } from '@/store/commands/commit';
import { saveContribution } from '@/store/commands/payments';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { contributionSchema } from '@/types/contribution';

const { status } = contributionSchema.shape;

export function ContributionEditor({
  route,
}: ScreenProps<{ giftId: string; contributionId?: string }>) {
  const { giftId } = route.params;
  const id = useRecordId(route.params.contributionId);
  const store = useAppStore();
  const [stored] = useState(() => store.getState().records.contributions[id]);
  const giftName = useAppSelector((state) => state.records.gifts[giftId]?.name);
  const { run } = useCommand();
  const rules = useFieldRules();
  const { t, amount } = useTexts();
  const today = useToday();
  const schema = z.object({
    contributor: rules.required(rules.label),
    amount: rules.required(rules.positiveMoney),
    status,
    date: rules.required(rules.date),
  });
  const form = useSchemaForm(schema, {
    contributor: stored?.contributor ?? '',
    amount: amount(stored?.amount),
    status: stored?.status ?? 'pledged',
    date: stored?.date ?? today,
  });
  const { control } = form;

  return (
    <FormScreen
      title={t(stored ? 'payments.editTitle' : 'payments.addTitle')}
      form={form}
      onSave={(fields) =>
        run(saveContribution({ id, giftId, ...fields }), { undoable: t('payments.saved') })
      }
      deletion={
        stored && {
          label: t('payments.delete'),
          onPress: () => run(remove('contributions', id), { undoable: t('payments.deleted') }),
        }
      }
    >
      <Txt tone="inkSoft">{giftName}</Txt>
      <ReadOnlyNotice limit={useReadOnly('gifts', giftId)} />
      <TextField
        control={control}
        name="contributor"
        label={t('payments.contributor')}
        autoCapitalize="words"
        autoFocus={!stored}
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
