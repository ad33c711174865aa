import { useController } from 'react-hook-form';
import * as z from '@/types/zod';
import { SwitchField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { Labelled } from '@/components/form/Labelled';
import { Chips } from '@/components/ui/Chips';
import { Row } from '@/components/ui/Flex';
import { PillButton } from '@/components/ui/PillButton';
import { Txt } from '@/components/ui/Txt';
import { useCommand } from '@/hooks/useCommand';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { ScreenProps } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { addExclusions } from '@/store/commands/santa';
import { useAppSelector } from '@/store/hooks';
import { participantsOf } from '@/store/selectors/santa';

const BLANK = { giverId: '', receiverIds: [], bothWays: false };

/** Adds several of one giver's exclusions at once, so that a household takes a few taps. */
export function ExclusionEditor({ route }: ScreenProps<{ santaId: string }>) {
  const { santaId } = route.params;
  const { run } = useCommand();
  const { t } = useTexts();
  const group = useAppSelector((state) => participantsOf(state, santaId));
  const error = t('santa.exclusion.choose');
  const form = useSchemaForm(
    z.object({
      giverId: z.string().check(z.minLength(1, error)),
      receiverIds: z.array(z.string()).check(z.minLength(1, error)),
      bothWays: z.boolean(),
    }),
    BLANK,
  );
  const { control } = form;
  const giverField = useController({ control, name: 'giverId' });
  const { field: receivers, fieldState } = useController({ control, name: 'receiverIds' });
  const giver = group.find(({ id }) => id === giverField.field.value);
  const choices = group.map(({ id, name }) => ({ value: id, label: name }));

  const chooseGiver = (giverId: string) => form.reset({ ...BLANK, giverId });
  const toggle = (id: string) =>
    receivers.onChange(
      receivers.value.includes(id)
        ? receivers.value.filter((other) => other !== id)
        : [...receivers.value, id],
    );

  return (
    <FormScreen
      title={t('santa.exclusion.add')}
      form={form}
      onSave={(fields) => run(addExclusions(santaId, fields))}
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

            <PillButton
              small
              look="soft"
              label={t('santa.exclusion.change')}
              onPress={() => chooseGiver('')}
            />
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
