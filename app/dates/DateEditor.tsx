import { ChoiceField, DateField, SwitchField, TextField } from '@/components/form/fields';
import { Fold } from '@/components/form/Fold';
import { FormScreen } from '@/components/form/FormScreen';
import { useCommand } from '@/hooks/useCommand';
import { useDateForm } from '@/hooks/dates/useDateForm';
import { useRecordId } from '@/hooks/useRecordId';
import { useReminders } from '@/hooks/dates/useReminders';
import { useLeave, type ScreenProps } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { useToday } from '@/hooks/useToday';
import { remove } from '@/store/commands/commit';
import { saveDate } from '@/store/commands/dates';
import { useAppSelector } from '@/store/hooks';
import { sortedPeople } from '@/store/selectors/planner';
import { sortedLists } from '@/store/selectors/lists';
import { MAX_NOTICE_DAYS } from '@/types/specialDate';

export function DateEditor({ route }: ScreenProps<{ dateId?: string }>) {
  const leave = useLeave();
  const today = useToday();
  const { run } = useCommand();
  const { askPermission } = useReminders();
  const { t } = useTexts();
  const isNew = !route.params.dateId;
  const id = useRecordId(route.params.dateId);
  const date = useAppSelector((state) => state.records.specialDates[id]);
  const people = useAppSelector(sortedPeople);
  const lists = useAppSelector((state) => sortedLists(state, today)).filter(
    (list) => !list.archived || list.id === date?.listId,
  );
  const form = useDateForm(date);
  const { control } = form;
  const links = [
    { name: 'personId', label: t('dates.person'), none: t('dates.noPerson'), rows: people },
    { name: 'listId', label: t('dates.list'), none: t('dates.noList'), rows: lists },
  ] as const;

  const deletion = date && {
    label: t('common.delete'),
    onPress: () =>
      run(remove('specialDates', id), {
        undoable: t('dates.deleted', { title: date.title }),
        deleted: 1,
      }),
  };

  return (
    <FormScreen
      title={t(isNew ? 'dates.add' : 'dates.edit')}
      form={form}
      deletion={isNew ? undefined : deletion}
      onSave={(fields) => run(saveDate(id, fields))}
      onSaved={() => {
        void askPermission();
        leave();
      }}
    >
      <TextField
        control={control}
        name="title"
        label={t('dates.name')}
        placeholder={t('dates.namePlaceholder')}
        autoFocus={isNew}
      />
      <DateField control={control} name="date" label={t('dates.date')} />
      <SwitchField control={control} name="yearly" label={t('dates.yearly')} />
      <TextField
        control={control}
        name="noticeDays"
        label={t('dates.notice')}
        hint={t('dates.noticeHint', { max: MAX_NOTICE_DAYS })}
        inputMode="numeric"
        selectTextOnFocus
      />
      {people.length + lists.length > 0 && (
        <Fold label={t('dates.link')} startsOpen={!!(date?.personId ?? date?.listId)}>
          {links
            .filter(({ rows }) => rows.length > 0)
            .map(({ name, label, none, rows }) => (
              <ChoiceField
                key={name}
                control={control}
                name={name}
                label={label}
                choices={[
                  { value: '', label: none },
                  ...rows.map((row) => ({ value: row.id, label: row.name })),
                ]}
              />
            ))}
        </Fold>
      )}
    </FormScreen>
  );
}
