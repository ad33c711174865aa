import * as z from '@/types/zod';
import { MoneyField, TextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { ReadOnlyNotice } from '@/components/ui/ReadOnlyNotice';
import { useCommand } from '@/hooks/useCommand';
import { useFieldRules } from '@/hooks/useFieldRules';
import { useReadOnly } from '@/hooks/useReadOnly';
import { useRecordId } from '@/hooks/useRecordId';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useStack, type ScreenProps } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { savePerson } from '@/store/commands/planner';
import { useAppSelector } from '@/store/hooks';

type Params = {
  personId?: string;
  /** Opened from a gift's form, which it returns to. */
  forGift?: { name?: string };
};

export function PersonEditor({ route }: ScreenProps<Params>) {
  const { forGift } = route.params;
  const stack = useStack();
  const rules = useFieldRules();
  const { run } = useCommand();
  const { t, amount } = useTexts();
  const isNew = !route.params.personId;
  const personId = useRecordId(route.params.personId);
  const person = useAppSelector((state) => state.records.people[personId]);
  const form = useSchemaForm(
    z.object({ name: rules.required(rules.label), budget: rules.required(rules.money) }),
    { name: person?.name ?? forGift?.name ?? '', budget: amount(person?.budget) },
  );

  return (
    <FormScreen
      title={t(isNew ? 'planner.person.add' : 'planner.person.edit')}
      form={form}
      onSave={(fields) => run(savePerson(personId, fields))}
      onSaved={isNew && !forGift ? () => stack.replace('PersonDetail', { personId }) : undefined}
    >
      <ReadOnlyNotice limit={useReadOnly('people', personId)} />
      <TextField
        control={form.control}
        name="name"
        label={t('planner.person.name')}
        autoCapitalize="words"
        autoFocus={isNew}
      />
      <MoneyField
        control={form.control}
        name="budget"
        label={t('planner.budget')}
        hint={t('planner.person.budgetHint')}
      />
    </FormScreen>
  );
}
