import { newsOf } from '@/domain/guest/message';
import { payableAccount } from '@/domain/guest/payee';
import type { Giving, Told } from '@/hooks/saved/useGiving';
import { useTexts } from '@/hooks/useTexts';
import { Notice } from '../ui/Notice';
import { PillButton } from '../ui/PillButton';
import { Quote } from '../ui/Quote';
import { Txt } from '../ui/Txt';

type Props = { giving: Giving; told: Told; onSendAgain(): unknown; onDone(): void };

/** What is left to do after telling the owner. It never says that the message arrived. */
export function TellOutcome({ giving, told, onSendAgain, onDone }: Props) {
  const { guest, money } = useTexts();
  const { items } = giving.memory;
  const isUnsent = told === 'cancelled';
  const toDo = [
    items.some(({ amount }) => amount === undefined) && guest.tell.toBuy,
    items.some(({ amount }) => amount !== undefined) &&
      (payableAccount(giving.list) ? guest.tell.toPay : guest.pix.none),
  ].filter(Boolean);
  return (
    <>
      <Txt tone="inkSoft">{guest.tell.outcomes[told](giving.owner)[1]}</Txt>
      <Quote numberOfLines={6}>{newsOf(giving.commitments, guest.message, money)}</Quote>
      {!isUnsent && toDo.length > 0 && <Notice text={toDo.join('\n')} />}
      {!isUnsent && <PillButton label={guest.backToList} onPress={onDone} />}
      <PillButton
        look={isUnsent ? 'solid' : 'soft'}
        icon="chatbubble-outline"
        label={isUnsent ? guest.tell.button(giving.owner) : guest.tell.again}
        onPress={onSendAgain}
      />
    </>
  );
}
