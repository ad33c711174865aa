import { useController } from 'react-hook-form';
import * as z from 'zod/mini';
import { SwitchField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { Labelled } from '@/components/form/Labelled';
import { Chips } from '@/components/ui/Chips';
import { Row } from '@/components/ui/Flex';
import { PillButton } from '@/components/ui/PillButton';
import { Txt } from '@/components/ui/Txt';
import { excludedBy, findExclusion } from '@/domain/santa/group';
import { useCommand } from '@/hooks/useCommand';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { ScreenProps } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { setExclusions, type ExclusionFields } from '@/store/commands/santa';
import { useAppSelector } from '@/store/hooks';
import { exclusionsOf, participantsOf } from '@/store/selectors/santa';
import type { Exclusion } from '@/types/santa';

function fieldsOf(exclusions: readonly Exclusion[], giverId: string): ExclusionFields {
  const receiverIds = excludedBy(exclusions, giverId);
  const isMutual = (receiverId: string) => findExclusion(exclusions, receiverId, giverId);
  return { giverId, receiverIds, bothWays: receiverIds.length > 0 && receiverIds.every(isMutual) };
}

/** Edits all of one giver's exclusions at once, so that a household takes a few taps. */
export function ExclusionEditor({ route }: ScreenProps<{ santaId: string; giverId?: string }>) {
  const { santaId, giverId: editedId } = route.params;
  const { run } = useCommand();
  const { t } = useTexts();
  const group = useAppSelector((state) => participantsOf(state, santaId));
  const exclusions = useAppSelector((state) => exclusionsOf(state, santaId));
  const error = t('santa.exclusion.choose');
  const form = useSchemaForm(
    z.object({
      giverId: z.string().check(z.minLength(1, error)),
      receiverIds: z.array(z.string()).check(z.minLength(editedId ? 0 : 1, error)),
      bothWays: z.boolean(),
    }),
    fieldsOf(exclusions, editedId ?? ''),
  );
  const { control } = form;
  const giverField = useController({ control, name: 'giverId' });
  const { field: receivers, fieldState } = useController({ control, name: 'receiverIds' });
  const giver = group.find(({ id }) => id === giverField.field.value);
  const choices = group.map(({ id, name }) => ({ value: id, label: name }));

  const chooseGiver = (id: string) => form.reset(fieldsOf(exclusions, id));
  const toggle = (id: string) =>
    receivers.onChange(
      receivers.value.includes(id)
        ? receivers.value.filter((other) => other !== id)
        : [...receivers.value, id],
    );
  const removeAll = () => run(setExclusions(santaId, { ...form.getValues(), receiverIds: [] }));

  return (
    <FormScreen
      title={t(editedId ? 'santa.exclusion.edit' : 'santa.exclusion.add')}
      form={form}
      deletion={editedId ? { label: t('santa.exclusion.remove'), onPress: removeAll } : undefined}
      onSave={(fields) => run(setExclusions(santaId, fields))}
    >
      {!giver && (
        <Labelled label={t('santa.exclusion.giver')} error={giverField.fieldState.error?.message}>
          <Chips
            label={t('santa.exclusion.giver')}
            choices={choices}
            value={undefined}
            onChange={chooseGiver}
          />
        </Labelled>
      )}
      {giver && (
        <>
          <Row>
            <Txt kind="headline" fill>
              {giver.name}
            </Txt>
            {!editedId && (
              <PillButton
                small
                look="soft"
                label={t('santa.exclusion.change')}
                onPress={() => chooseGiver('')}
              />
            )}
          </Row>
          <SwitchField
            control={control}
            name="bothWays"
            label={t('santa.exclusion.bothWays')}
            hint={t('santa.exclusion.bothWaysHint')}
          />
          <Labelled label={t('santa.exclusion.receivers')} error={fieldState.error?.message}>
            <Chips
              label={t('santa.exclusion.receivers')}
              choices={choices.filter(({ value }) => value !== giver.id)}
              value={receivers.value}
              onChange={toggle}
            />
          </Labelled>
        </>
      )}
    </FormScreen>
  );
}
