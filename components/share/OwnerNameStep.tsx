import { useOwnerNameForm } from '@/hooks/share/useOwnerNameForm';
import { useTexts } from '@/hooks/useTexts';
import { TextField } from '../form/fields';
import { PillButton } from '../ui/PillButton';

/** Asked once, before the first share. */
export function OwnerNameStep() {
  const { t } = useTexts();
  const { form, save } = useOwnerNameForm();
  const submit = form.handleSubmit(save);
  return (
    <>
      <TextField
        control={form.control}
        name="ownerName"
        label={t('share.owner.label')}
        hint={t('share.owner.hint')}
        autoCapitalize="words"
        autoComplete="given-name"
        onSubmitEditing={() => submit()}
      />
      <PillButton label={t('share.owner.continue')} onPress={submit} />
    </>
  );
}
