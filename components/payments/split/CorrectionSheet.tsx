import * as z from '@/types/zod';
import type { Correction, Sharer } from '@/domain/payments/split';
import { useFieldRules } from '@/hooks/useFieldRules';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTexts } from '@/hooks/useTexts';
import { MoneyField, SwitchField, TextField } from '../../form/fields';
import { PillButton } from '../../ui/PillButton';
import { Sheet } from '../../ui/Sheet';

type Props = { person: Sharer; onDone(fields: Correction): void; onClose(): void };

export function CorrectionSheet({ person, onDone, onClose }: Props) {
  const rules = useFieldRules();
  const { t, amount } = useTexts();
  const schema = z.object({
    name: rules.required(rules.label),
    amount: rules.optional(rules.positiveMoney),
    paid: z.boolean(),
  });
  const { control, handleSubmit } = useSchemaForm(schema, {
    name: person.name,
    amount: amount(person.amount),
    paid: person.paid ?? false,
  });
  const finish = handleSubmit((fields) => {
    onDone({ ...fields, amount: fields.amount, isLeftOut: false });
    onClose();
  });
  return (
    <Sheet title={person.name} onClose={onClose}>
      <TextField
        control={control}
        name="name"
        label={t('payments.split.name')}
        autoCapitalize="words"
      />
      <MoneyField
        control={control}
        name="amount"
        label={t('payments.amount')}
        hint={t('payments.split.amountHint')}
      />
      <SwitchField control={control} name="paid" label={t('payments.split.markPaid')} />
      <PillButton label={t('payments.split.correct')} onPress={() => finish()} />
    </Sheet>
  );
}
