import * as z from 'zod/mini';
import { replyText } from '@/domain/guest/replyText';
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
  const {
    guest: { tell: words },
    money,
  } = useTexts();
  const { send } = useHandOff();
  const knownName = useAppSelector(
    ({ preferences }) => preferences.guestName ?? preferences.ownerName,
  );
  const form = useSchemaForm(z.object({ guest: rules.required(rules.label) }), {
    guest: knownName ?? '',
  });

  const tell = form.handleSubmit(({ guest }) => {
    dispatch(updatePreferences({ guestName: guest }));
    const reply = { shareId, giftNumber: gift.number, giftName: gift.name, guest, amount };
    return send(replyText(reply, encodeReplyLink(reply, viewerUrl()), words, money));
  });

  return (
    <>
      <TextField
        control={form.control}
        name="guest"
        label={words.name}
        hint={words.unsent}
        autoCapitalize="words"
      />
      <PillButton icon="chatbubble-outline" label={words.title} onPress={tell} />
    </>
  );
}
