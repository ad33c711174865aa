import * as z from 'zod/mini';
import { useFieldRules } from '@/hooks/useFieldRules';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTexts } from '@/hooks/useTexts';
import { updatePreferences } from '@/store/commands/settings';
import { useAppDispatch } from '@/store/hooks';
import { TextField } from '../form/fields';
import { PillButton } from '../ui/PillButton';

/** Asked once, before the first share. */
export function OwnerNameStep() {
  const dispatch = useAppDispatch();
  const rules = useFieldRules();
  const { t } = useTexts();
  const form = useSchemaForm(z.object({ ownerName: rules.optional(rules.label) }), {
    ownerName: '',
  });
  const submit = form.handleSubmit(({ ownerName }) =>
    dispatch(updatePreferences({ ownerName, ownerNameAsked: true })),
  );
  return (
    <>
      <TextField
        control={form.control}
        name="ownerName"
        label={t('sharing.owner.label')}
        hint={t('sharing.owner.hint')}
        autoCapitalize="words"
        autoComplete="given-name"
        onSubmitEditing={() => submit()}
      />
      <PillButton label={t('sharing.owner.continue')} onPress={submit} />
    </>
  );
}
