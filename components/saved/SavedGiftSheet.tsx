import { useState } from 'react';
import { isSettled } from '@/domain/guest/gift';
import { payableAccount } from '@/domain/guest/payee';
import { progressOf } from '@/domain/payments/groupGift';
import { useTexts } from '@/hooks/useTexts';
import type { SharedGift, SharedList } from '@/types/sharedList';
import { GiftExtras } from '../gifts/GiftExtras';
import { GiftFacts } from '../gifts/GiftFacts';
import { GiftProgress } from '../payments/GiftProgress';
import { PixCharge } from '../payments/PixCharge';
import { PlanGiftButton } from '../planner/PlanGiftButton';
import { TellOwner } from './TellOwner';
import { PillButton } from '../ui/PillButton';
import { Sheet } from '../ui/Sheet';
import { Txt } from '../ui/Txt';

type Props = { list: SharedList; gift: SharedGift };

function Contents({ list, gift }: Props) {
  const { t, date } = useTexts();
  const [isGiving, setIsGiving] = useState(false);
  const progress = gift.group && progressOf(gift.group);
  const tell = (amount?: number) => (
    <TellOwner shareId={list.shareId} gift={gift} amount={amount} />
  );

  if (isGiving && !progress) return tell();
  if (isGiving && progress) {
    return (
      <PixCharge
        account={payableAccount(list)}
        suggested={progress.suggested}
        noKeyText={t('saved.noPix')}
      >
        {tell}
      </PixCharge>
    );
  }
  return (
    <>
      <GiftFacts gift={gift} group={gift.group} />
      {gift.group && (
        <>
          <GiftProgress sums={gift.group} />
          <Txt kind="caption" tone="inkHint">
            {t('saved.asOf', { date: date(list.asOf) })}
          </Txt>
        </>
      )}
      <GiftExtras gift={gift} />
      {!isSettled(gift) && (
        <PillButton
          icon="gift-outline"
          label={t(progress ? 'saved.chipIn' : 'saved.give')}
          onPress={() => setIsGiving(true)}
        />
      )}
      <PlanGiftButton shareId={list.shareId} ownerName={list.ownerName} gift={gift} />
    </>
  );
}

export function SavedGiftSheet({ onClose, ...props }: Props & { onClose(): void }) {
  return (
    <Sheet title={props.gift.name} onClose={onClose}>
      <Contents {...props} />
    </Sheet>
  );
}
