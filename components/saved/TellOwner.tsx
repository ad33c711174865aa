import * as z from 'zod/mini';
import { encodeReplyLink } from '@/domain/share';
import { useFieldRules } from '@/hooks/useFieldRules';
import { useHandOff } from '@/hooks/useHandOff';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTexts } from '@/hooks/useTexts';
import { viewerUrl } from '@/services/viewerUrl';
import { updatePreferences } from '@/store/commands/settings';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { SharedGift } from '@/types/sharedList';
import { TextField } from '../form/fields';
import { PillButton } from '../ui/PillButton';

/** Without an amount, the guest gives the whole gift. */
type Props = { shareId: string; gift: SharedGift; amount?: number };

/** Makes the chat message whose link the owner's app records. */
export function TellOwner({ shareId, gift, amount }: Props) {
  const dispatch = useAppDispatch();
  const rules = useFieldRules();
  const { t, money } = useTexts();
  const { send } = useHandOff();
  const knownName = useAppSelector(
    ({ preferences }) => preferences.guestName ?? preferences.ownerName,
  );
  const form = useSchemaForm(z.object({ guest: rules.required(rules.label) }), {
    guest: knownName ?? '',
  });

  const tell = form.handleSubmit(({ guest }) => {
    dispatch(updatePreferences({ guestName: guest }));
    const link = encodeReplyLink(
      { shareId, giftNumber: gift.number, giftName: gift.name, guest, amount },
      viewerUrl(),
    );
    const greeting = amount
      ? t('saved.tell.pledging', { guest, gift: gift.name, amount: money(amount) })
      : t('saved.tell.giving', { guest, gift: gift.name });
    return send(`${greeting}\n${t('saved.tell.open')} ${link}`);
  });

  return (
    <>
      <TextField
        control={form.control}
        name="guest"
        label={t('saved.tell.name')}
        hint={t('saved.tell.hint')}
        autoCapitalize="words"
      />
      <PillButton icon="chatbubble-outline" label={t('saved.tell.send')} onPress={tell} />
    </>
  );
}
