import { savedGiftRef } from '@/domain/planner/wish';
import { where } from '@/domain/records/tables';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import type { SharedGift } from '@/types/sharedList';
import { PillButton } from '../ui/PillButton';

type Props = { shareId: string; ownerName?: string; gift: SharedGift };

/** Copies a gift on a friend's list into the planner, or opens the copy that is already there. */
export function PlanGiftButton({ shareId, ownerName, gift }: Props) {
  const stack = useStack();
  const { t } = useTexts();
  const ref = savedGiftRef(shareId, gift.number);
  const planned = useAppSelector(
    (state) => where(state.records.plannedGifts, 'savedListGiftRef', ref)[0],
  );
  const wish = { name: gift.name, price: gift.price, link: gift.link, ref, ownerName };

  return (
    <PillButton
      look="soft"
      icon={planned ? 'checkmark-circle-outline' : 'wallet-outline'}
      label={t(planned ? 'planner.seePlanned' : 'planner.planThis')}
      onPress={() =>
        planned
          ? stack.navigate('PersonDetail', { personId: planned.personId })
          : stack.navigate('PlannedGiftEditor', { wish })
      }
    />
  );
}
