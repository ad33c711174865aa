import { useWatch } from 'react-hook-form';
import * as z from '@/types/zod';
import { SwitchField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { PillButton } from '@/components/ui/PillButton';
import { ReadOnlyNotice } from '@/components/ui/ReadOnlyNotice';
import { Txt } from '@/components/ui/Txt';
import type { PairRule } from '@/domain/santa/group';
import { useRuleText } from '@/hooks/santa/useRuleText';
import { useCommand } from '@/hooks/useCommand';
import { useReadOnly } from '@/hooks/useReadOnly';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { ScreenProps } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { removePairRule, setPairRule } from '@/store/commands/santa';

const schema = z.object({ isSwapped: z.boolean(), bothWays: z.boolean() });

/** One pair's exclusion: one way, the other, or both. */
export function PairEditor({ route }: ScreenProps<{ santaId: string; rule: PairRule }>) {
  const { santaId, rule } = route.params;
  const { run } = useCommand();
  const { t } = useTexts();
  const textOf = useRuleText();
  const limit = useReadOnly('santas', santaId);
  const form = useSchemaForm(schema, { isSwapped: false, bothWays: rule.bothWays });
  const { control } = form;
  const [isSwapped, bothWays] = useWatch({ control, name: ['isSwapped', 'bothWays'] });
  const edited = {
    ...(isSwapped ? { giverId: rule.receiverId, receiverId: rule.giverId } : rule),
    bothWays,
  };
  const remove = () =>
    run(removePairRule(santaId, rule), { undoable: t('santa.exclusion.removed') });

  return (
    <FormScreen
      title={t('santa.exclusion.edit')}
      form={form}
      deletion={{ label: t('santa.exclusion.remove'), onPress: remove }}
      onSave={() => run(setPairRule(santaId, edited))}
    >
      <ReadOnlyNotice limit={limit} />
      <Txt kind="title">{textOf(edited)}</Txt>
      <SwitchField
        control={control}
        name="bothWays"
        label={t('santa.exclusion.bothWays')}
        hint={t('santa.exclusion.bothWaysHint')}
      />
      {!bothWays && (
        <PillButton
          look="soft"
          icon="swap-horizontal"
          label={t('santa.exclusion.swap')}
          onPress={() => form.setValue('isSwapped', !isSwapped, { shouldDirty: true })}
        />
      )}
    </FormScreen>
  );
}
