import { useState } from 'react';
import * as z from '@/types/zod';
import { TextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { ReadOnlyNotice } from '@/components/ui/ReadOnlyNotice';
import { Txt } from '@/components/ui/Txt';
import { quantityOf } from '@/domain/givers/quantity';
import { useSurplusCheck } from '@/hooks/givers/useSurplusCheck';
import { useCommand } from '@/hooks/useCommand';
import { useFieldRules } from '@/hooks/useFieldRules';
import { useReadOnly } from '@/hooks/useReadOnly';
import { useRecordId } from '@/hooks/useRecordId';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { ScreenProps } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { removeClaims, saveClaim } from '@/store/commands/givers';
import { useAppSelector, useAppStore } from '@/store/hooks';

/** Adds, corrects or removes one giver of a gift. */
export function GiverEditor({ route }: ScreenProps<{ giftId: string; claimId?: string }>) {
  const { giftId } = route.params;
  const id = useRecordId(route.params.claimId);
  const store = useAppStore();
  const [stored] = useState(() => store.getState().records.claims[id]);
  const gift = useAppSelector((state) => state.records.gifts[giftId]);
  const { run } = useCommand();
  const allowsSurplus = useSurplusCheck();
  const rules = useFieldRules();
  const { t } = useTexts();
  const schema = z.object({
    giver: rules.optional(rules.label),
    quantity: rules.required(rules.quantity),
  });
  const form = useSchemaForm(schema, {
    giver: stored?.giver ?? '',
    quantity: String(stored?.quantity ?? 1),
  });
  const isCounted = [gift, stored].some((each) => each && quantityOf(each) > 1);

  async function save(fields: z.output<typeof schema>) {
    const claim = { id, giftId, ...fields };
    return (await allowsSurplus(giftId, { claim })) && run(saveClaim(claim, { mayPass: true }));
  }

  return (
    <FormScreen
      title={t('givers.entry.title')}
      form={form}
      onSave={save}
      deletion={
        stored && {
          label: t('givers.entry.remove'),
          onPress: () =>
            run(removeClaims([id]), { undoable: t('givers.entry.removed'), deleted: 1 }),
        }
      }
    >
      <Txt tone="inkSoft">{gift?.name}</Txt>
      <ReadOnlyNotice limit={useReadOnly('gifts', giftId)} />
      <TextField
        control={form.control}
        name="giver"
        label={t('givers.entry.name')}
        hint={t('givers.entry.nameHint')}
        autoCapitalize="words"
        autoFocus={!stored?.giver}
      />
      {isCounted && (
        <TextField
          control={form.control}
          name="quantity"
          label={t('givers.entry.quantity')}
          inputMode="numeric"
        />
      )}
    </FormScreen>
  );
}
