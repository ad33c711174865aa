import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod/mini';
import { MoneyField, TextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { Quote } from '@/components/ui/Quote';
import { Txt } from '@/components/ui/Txt';
import { progressOf, tally } from '@/domain/payments/groupGift';
import { MAX_SPLIT_PEOPLE, parseNames, splitEvenly } from '@/domain/payments/split';
import { useCommand } from '@/hooks/useCommand';
import { typedAs, useFieldRules } from '@/hooks/useFieldRules';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { ScreenProps } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { splitAmong } from '@/store/commands/payments';
import { useAppStore } from '@/store/hooks';
import { contributionsOf } from '@/store/selectors/payments';
import { fail } from '@/types/result';

function useSplitForm(uncovered: number) {
  const rules = useFieldRules();
  const { t, amount } = useTexts();
  const names = typedAs((typed) => {
    const read = parseNames(typed);
    if (read.ok) return read;
    return fail(
      t(`payments.split.errors.${read.reason}`, {
        name: 'name' in read ? read.name : '',
        max: MAX_SPLIT_PEOPLE,
      }),
    );
  });
  const schema = z.object({ names, total: rules.required(rules.positiveMoney) }).check(
    z.refine(({ names, total }) => !(total < names.length), {
      path: ['total'],
      error: t('payments.split.errors.tooSmall'),
    }),
  );
  return {
    schema,
    form: useSchemaForm(schema, { names: '', total: amount(uncovered || undefined) }),
  };
}

function Preview({ schema, form }: ReturnType<typeof useSplitForm>) {
  const { t, money } = useTexts();
  const { data } = schema.safeParse(useWatch({ control: form.control }));
  if (!data) return null;
  const shares = splitEvenly(data.total, data.names.length);
  return (
    <>
      <Txt kind="label">{t('payments.split.count', { count: shares.length })}</Txt>
      <Quote>
        {data.names.map((name, index) => `${name}: ${money(shares[index] ?? 0)}`).join('\n')}
      </Quote>
    </>
  );
}

export function SplitEditor({ route }: ScreenProps<{ giftId: string }>) {
  const { giftId } = route.params;
  const store = useAppStore();
  const [state] = useState(store.getState);
  const { run } = useCommand();
  const { t } = useTexts();
  const gift = state.records.gifts[giftId];
  const sums = tally(gift?.groupGoal ?? 0, contributionsOf(state, giftId));
  const split = useSplitForm(Math.max(progressOf(sums).remaining - sums.pledged, 0));
  const { control } = split.form;
  return (
    <FormScreen
      title={t('payments.split.title')}
      form={split.form}
      onSave={({ names, total }) =>
        run(splitAmong(giftId, names, total), {
          undoable: t('payments.split.done', { count: names.length }),
        })
      }
    >
      <Txt tone="inkSoft">{gift?.name}</Txt>
      <TextField
        control={control}
        name="names"
        label={t('payments.split.names')}
        hint={t('payments.split.namesHint')}
        multiline
        autoFocus
        autoCapitalize="words"
      />
      <MoneyField
        control={control}
        name="total"
        label={t('payments.split.total')}
        hint={t('payments.split.totalHint')}
      />
      <Preview {...split} />
    </FormScreen>
  );
}
