import { ChoiceField, DateField, TextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { OCCASION_ICONS } from '@/components/lists/occasionIcons';
import { PixFields } from '@/components/payments/PixFields';
import { ReadOnlyNotice } from '@/components/ui/ReadOnlyNotice';
import { useCommand } from '@/hooks/useCommand';
import { useListForm } from '@/hooks/lists/useListForm';
import { useReadOnly } from '@/hooks/useReadOnly';
import { useRecordId } from '@/hooks/useRecordId';
import { useStack, type ScreenProps } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { saveList } from '@/store/commands/lists';
import { useAppSelector } from '@/store/hooks';
import { OCCASIONS } from '@/types/fields';

export function ListEditor({ route }: ScreenProps<{ listId?: string }>) {
  const stack = useStack();
  const { run } = useCommand();
  const { t } = useTexts();
  const isNew = !route.params.listId;
  const listId = useRecordId(route.params.listId);
  const form = useListForm(useAppSelector((state) => state.records.lists[listId]));
  const { control } = form;

  return (
    <FormScreen
      title={t(isNew ? 'lists.create' : 'lists.editTitle')}
      form={form}
      onSave={(fields) => run(saveList(listId, fields))}
      onSaved={isNew ? () => stack.replace('ListDetail', { listId }) : undefined}
    >
      <ReadOnlyNotice limit={useReadOnly('lists', listId)} />
      <TextField
        control={control}
        name="name"
        label={t('lists.name')}
        placeholder={t('lists.namePlaceholder')}
        autoFocus={isNew}
      />
      <ChoiceField
        control={control}
        name="occasion"
        label={t('lists.occasion')}
        choices={OCCASIONS.map((value) => ({
          value,
          label: t(`lists.occasions.${value}`),
          icon: OCCASION_ICONS[value],
        }))}
      />
      <DateField control={control} name="eventDate" label={t('lists.eventDate')} />
      <TextField
        control={control}
        name="description"
        label={t('lists.description')}
        placeholder={t('lists.descriptionPlaceholder')}
        multiline
      />
      <PixFields form={form} />
    </FormScreen>
  );
}
