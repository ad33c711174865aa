import * as z from '@/types/zod';
import { DateField, TextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { ReadOnlyNotice } from '@/components/ui/ReadOnlyNotice';
import { useCommand } from '@/hooks/useCommand';
import { useFieldRules } from '@/hooks/useFieldRules';
import { useReadOnly } from '@/hooks/useReadOnly';
import { useRecordId } from '@/hooks/useRecordId';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useStack, type ScreenProps } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { saveSanta } from '@/store/commands/santa';
import { useAppSelector } from '@/store/hooks';

export function SantaEditor({ route }: ScreenProps<{ santaId?: string }>) {
  const stack = useStack();
  const rules = useFieldRules();
  const { run } = useCommand();
  const { t } = useTexts();
  const isNew = !route.params.santaId;
  const santaId = useRecordId(route.params.santaId);
  const santa = useAppSelector((state) => state.records.santas[santaId]);
  const form = useSchemaForm(
    z.object({
      name: rules.required(rules.name),
      date: rules.optional(rules.date),
      budgetNote: rules.optional(rules.name),
    }),
    { name: santa?.name ?? '', date: santa?.date ?? '', budgetNote: santa?.budgetNote ?? '' },
  );
  const { control } = form;

  return (
    <FormScreen
      title={t(isNew ? 'santa.create' : 'santa.edit')}
      form={form}
      onSave={(fields) => run(saveSanta(santaId, fields))}
      onSaved={isNew ? () => stack.replace('SantaDetail', { santaId }) : undefined}
    >
      <ReadOnlyNotice limit={useReadOnly('santas', santaId)} />
      <TextField
        control={control}
        name="name"
        label={t('santa.name')}
        placeholder={t('santa.namePlaceholder')}
        autoFocus={isNew}
      />
      <DateField control={control} name="date" label={t('santa.date')} />
      <TextField
        control={control}
        name="budgetNote"
        label={t('santa.budgetNote')}
        placeholder={t('santa.budgetPlaceholder')}
      />
    </FormScreen>
  );
}
