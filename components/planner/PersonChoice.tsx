import { useEffect, useRef } from 'react';
import { useCommand } from '@/hooks/useCommand';
import type { PlannedGiftForm } from '@/hooks/planner/usePlannedGiftForm';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import { editablePeople, sortedPeople } from '@/store/selectors/planner';
import { ChoiceField } from '../form/fields';
import { PillButton } from '../ui/PillButton';

/** Whom a gift is for. Somebody added from here becomes the choice. */
export function PersonChoice({ form, ownerName }: { form: PlannedGiftForm; ownerName?: string }) {
  const stack = useStack();
  const { withRoom } = useCommand();
  const { t } = useTexts();
  const people = useAppSelector(editablePeople);
  const everyone = useAppSelector(sortedPeople);
  const known = useRef(everyone);

  useEffect(() => {
    const added = everyone.find((person) => !known.current.includes(person));
    known.current = everyone;
    if (added) form.setValue('personId', added.id, { shouldDirty: true, shouldValidate: true });
  }, [form, everyone]);

  function addPerson() {
    const name = form.formState.defaultValues?.personId ? '' : ownerName;
    withRoom('people', () => stack.navigate('PersonEditor', { forGift: { name } }));
  }

  return (
    <>
      <ChoiceField
        control={form.control}
        name="personId"
        label={t('planner.gift.person')}
        hint={people.length === 0 ? t('planner.gift.nobodyYet') : undefined}
        choices={people.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <PillButton
        look="soft"
        icon="person-add-outline"
        label={t('planner.person.add')}
        onPress={addPerson}
      />
    </>
  );
}
