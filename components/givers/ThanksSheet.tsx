import type { Given, Giver } from '@/domain/givers/byPerson';
import { greetingName } from '@/domain/givers/samePerson';
import { inWords, lineText } from '@/hooks/givers/giverWords';
import { useHandOff } from '@/hooks/useHandOff';
import { useTexts } from '@/hooks/useTexts';
import { setThanked } from '@/store/commands/givers';
import { useAppDispatch } from '@/store/hooks';
import { PillButton } from '../ui/PillButton';
import { Quote } from '../ui/Quote';
import { Sheet } from '../ui/Sheet';

/** A ready thank-you. It names the gifts, and never an amount. */
export function ThanksSheet({ giver, onClose }: { giver: Giver; onClose(): void }) {
  const dispatch = useAppDispatch();
  const { send } = useHandOff();
  const texts = useTexts();
  const { t } = texts;

  function mention({ gift, claim, money }: Given) {
    if (!gift) return t('givers.thanks.money');
    if (money && !money.inPlaceOfGift) return t('givers.thanks.towards', { gift: gift.name });
    return lineText({ gift: gift.name, count: claim?.quantity }, texts);
  }
  const message = t('givers.thanks.message', {
    name: greetingName(giver.name),
    gifts: inWords([...new Set(giver.given.map(mention))], texts),
  });

  async function thank() {
    if (!(await send(message))) return;
    dispatch(
      setThanked(
        giver.entries.map(({ id }) => id),
        true,
      ),
    );
    onClose();
  }

  return (
    <Sheet title={t('givers.thanks.title', { name: giver.name })} onClose={onClose}>
      <Quote>{message}</Quote>
      <PillButton icon="paper-plane-outline" label={t('givers.send')} onPress={thank} />
    </Sheet>
  );
}
