import * as z from 'zod/mini';
import { TextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { useFieldRules } from '@/hooks/useFieldRules';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTexts } from '@/hooks/useTexts';
import { updatePreferences } from '@/store/commands/settings';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

export function OwnerName() {
  const dispatch = useAppDispatch();
  const rules = useFieldRules();
  const { t } = useTexts();
  const saved = useAppSelector((state) => state.preferences.ownerName ?? '');
  const form = useSchemaForm(z.object({ ownerName: rules.optional(rules.label) }), {
    ownerName: saved,
  });

  function save({ ownerName }: { ownerName?: string }) {
    dispatch(updatePreferences({ ownerName, ownerNameAsked: true }));
    return true;
  }

  return (
    <FormScreen title={t('more.name.title')} form={form} onSave={save}>
      <TextField
        control={form.control}
        name="ownerName"
        label={t('more.name.label')}
        hint={t('more.name.hint')}
        autoCapitalize="words"
        autoFocus
      />
    </FormScreen>
  );
}
