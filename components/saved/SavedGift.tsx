import { useState } from 'react';
import { draftFor } from '@/domain/guest/memory';
import { canGive, ownGifts } from '@/domain/guest/status';
import { progressOf } from '@/domain/payments/groupGift';
import type { Giving, Told } from '@/hooks/saved/useGiving';
import { useDialogs } from '@/hooks/useDialogs';
import { useTexts } from '@/hooks/useTexts';
import type { SharedGift } from '@/types/sharedList';
import { GiftExtras } from '../gifts/GiftExtras';
import { GiftProgress } from '../payments/GiftProgress';
import { PlanGiftButton } from '../planner/PlanGiftButton';
import { PillButton } from '../ui/PillButton';
import { Txt } from '../ui/Txt';
import { ChoiceForm } from './ChoiceForm';
import { SavedGiftFacts } from './SavedGiftFacts';
import { StatusLine } from './StatusLine';

type Props = {
  giving: Giving;
  gift: SharedGift;
  /** Skips the "I'll give this" tap. */
  startsGiving: boolean;
  onTold(told: Told): void;
  onKept(): void;
};

/** A friend's gift in full, and the way to give it. */
export function SavedGift({ giving, gift, startsGiving, onTold, onKept }: Props) {
  const { guest, date, money } = useTexts();
  const { absorbSecondTap } = useDialogs();
  const { list, memory, commitments } = giving;
  const row = commitments.find(({ choice }) => choice.gift?.number === gift.number);
  const isMine = ownGifts(commitments).includes(gift.number);
  const [isGiving, setIsGiving] = useState(startsGiving || !!draftFor(memory, gift)?.amount);
  const isOpen = canGive(memory, list, gift);
  const showsForm = isOpen && isGiving;
  const missing = gift.group ? progressOf(gift.group).remaining : 0;
  const invitation = gift.group ? guest.gift.chipIn : guest.gift.give;
  return (
    <>
      <SavedGiftFacts gift={gift} isMine={isMine} />
      {gift.group && !showsForm && <GiftProgress sums={gift.group} />}
      {gift.group && (
        <Txt kind="caption" tone="inkHint">
          {showsForm && missing > 0
            ? guest.choose.missing(money(missing), date(list.asOf))
            : guest.asOf(date(list.asOf))}
        </Txt>
      )}
      <GiftExtras gift={gift} />
      {row && <StatusLine row={row} owner={giving.owner} />}
      {showsForm ? (
        <ChoiceForm giving={giving} gift={gift} onTold={onTold} onKept={onKept} />
      ) : (
        <>
          {isOpen && (
            <PillButton
              icon="gift-outline"
              label={isMine ? guest.gift.change : invitation}
              onPress={() => {
                absorbSecondTap();
                setIsGiving(true);
              }}
            />
          )}
          <PlanGiftButton shareId={list.shareId} ownerName={list.ownerName} gift={gift} />
        </>
      )}
    </>
  );
}
