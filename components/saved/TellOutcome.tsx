import { choiceText } from '@/domain/guest/message';
import type { Giving, Told } from '@/hooks/saved/useGiving';
import { useTexts } from '@/hooks/useTexts';
import { Notice } from '../ui/Notice';
import { PillButton } from '../ui/PillButton';
import { Quote } from '../ui/Quote';
import { Txt } from '../ui/Txt';

type Props = { giving: Giving; told: Told; onSendAgain(): unknown; onDone(): void };

/** What is left to do after telling the owner. It never says that the message arrived. */
export function TellOutcome({ giving, told, onSendAgain, onDone }: Props) {
  const { t, guest, money } = useTexts();
  const { items } = giving.memory;
  const isUnsent = told === 'cancelled';
  const toDo = [
    items.some(({ amount }) => amount === undefined) && guest.tell.toBuy,
    items.some(({ amount }) => amount !== undefined) && guest.tell.toPay,
  ].filter(Boolean);
  const chosen = items.map((item) => choiceText(item, guest.message, money));
  return (
    <>
      <Txt tone="inkSoft">{guest.tell.outcomes[told](giving.owner)[1]}</Txt>
      {chosen.length > 0 && (
        <Quote numberOfLines={6}>{[`${guest.mine.title}:`, ...chosen].join('\n')}</Quote>
      )}
      {!isUnsent && toDo.length > 0 && <Notice text={toDo.join('\n')} />}
      {!isUnsent && <PillButton label={t('saved.backToList')} onPress={onDone} />}
      <PillButton
        look={isUnsent ? 'solid' : 'soft'}
        icon="chatbubble-outline"
        label={guest.tell.again}
        onPress={onSendAgain}
      />
    </>
  );
}
