import * as z from '@/types/zod';
import { useFieldRules } from '@/hooks/useFieldRules';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTexts } from '@/hooks/useTexts';
import { TextField } from '../form/fields';
import { PillButton } from '../ui/PillButton';

type Props = { suggestion: string; action: string; onName(name: string): void };

/** Names the list that a transfer makes. */
export function NewListStep({ suggestion, action, onName }: Props) {
  const { t } = useTexts();
  const rules = useFieldRules();
  const form = useSchemaForm(z.object({ name: rules.required(rules.name) }), { name: suggestion });
  const submit = () => form.handleSubmit(({ name }) => onName(name))();
  return (
    <>
      <TextField
        control={form.control}
        name="name"
        label={t('lists.transfer.newName')}
        onSubmitEditing={submit}
      />
      <PillButton label={action} onPress={submit} />
    </>
  );
}
