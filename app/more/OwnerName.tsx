import { TextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { useOwnerNameForm } from '@/hooks/share/useOwnerNameForm';
import { useTexts } from '@/hooks/useTexts';

export function OwnerName() {
  const { t } = useTexts();
  const { form, save } = useOwnerNameForm();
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
