import { useState } from 'react';
import { Keyboard } from 'react-native';
import { hasRoomFor, holds } from '@/domain/guest/memory';
import { payableAccount } from '@/domain/guest/payee';
import { isGivenUp, mostOf } from '@/domain/guest/status';
import { useChoiceDraft } from '@/hooks/saved/useChoiceDraft';
import type { Giving, Told } from '@/hooks/saved/useGiving';
import { useTexts } from '@/hooks/useTexts';
import type { SharedGift } from '@/types/sharedList';
import { PixCode } from '../payments/PixCode';
import { Notice } from '../ui/Notice';
import { Txt } from '../ui/Txt';
import { AmountChoice } from './AmountChoice';
import { QuantityChoice } from './QuantityChoice';
import { TellOwner } from './TellOwner';

type Props = {
  giving: Giving;
  /** Absent for money to the list as a whole. */
  gift: SharedGift | undefined;
  onTold(told: Told): void;
  /** The choice is kept, to tell the owner later. */
  onKept(): void;
};

/** How many or how much, the Pix for it, and telling the owner. */
export function ChoiceForm({ giving, gift, onTold, onKept }: Props) {
  const { t, guest, money } = useTexts();
  const { list, memory } = giving;
  const most = gift ? mostOf(memory, list, gift) : 0;
  const { choice, setChoice, confirm } = useChoiceDraft(giving, gift, most);
  const [wasTried, setWasTried] = useState(false);
  const { amount } = choice;
  const account = payableAccount(list);
  const showsPix = account !== undefined && amount !== undefined;
  // Under a Pix code, telling is the next step only once the code is copied.
  const [cues, setCues] = useState(showsPix ? 0 : 1);
  if (!hasRoomFor(memory, gift)) return <Notice kind="warning" text={guest.choose.tooMany} />;

  const others = memory.items.filter((item) => item.gift?.number !== gift?.number).length;
  const isTold = giving.commitments.some(
    (row) => holds([row.choice], choice) && row.status !== 'unsent' && !isGivenUp(row),
  );
  function keep() {
    setWasTried(true);
    return (choice.quantity ?? amount) !== undefined && confirm();
  }

  // Whoever copies a code is off to the bank, and must find the choice on their return.
  function leaveForBank() {
    confirm();
    Keyboard.dismiss();
    setCues((count) => count + 1);
  }

  return (
    <>
      {gift && !gift.group ? (
        <QuantityChoice
          gift={gift}
          choice={choice}
          most={most}
          takesPix={account !== undefined}
          onChange={setChoice}
        />
      ) : (
        <AmountChoice
          gift={gift}
          amount={amount}
          isNeeded={wasTried}
          onChange={(typed) => setChoice({ ...choice, amount: typed })}
        />
      )}
      {showsPix && (
        <>
          <Txt kind="note" tone="inkSoft" center>
            {isTold
              ? t('saved.pixIfUnpaid', { amount: money(amount) })
              : `${t('saved.pixOf', { amount: money(amount) })} ${guest.tell.reminder(giving.owner)}`}
          </Txt>
          <PixCode folded account={account} amount={amount} onCopied={leaveForBank} />
        </>
      )}
      {!account && (gift?.group || amount) && <Notice text={guest.pix.none} />}
      <TellOwner
        giving={giving}
        hint={others > 0 ? guest.tell.alsoTells(others) : undefined}
        cues={cues}
        storeChoice={keep}
        onTold={onTold}
        onKept={list.gifts.length > (gift ? 1 : 0) ? onKept : undefined}
      />
    </>
  );
}
