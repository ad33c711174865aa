import { freedBySwitch, quantityOf, standingOf, surplusOf } from '@/domain/givers/quantity';
import { oldestFirst } from '@/domain/order';
import { useCommand } from '@/hooks/useCommand';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { setTaken } from '@/store/commands/givers';
import { useAppSelector } from '@/store/hooks';
import { claimsOf } from '@/store/selectors/givers';
import type { Claim } from '@/types/claim';
import type { Gift } from '@/types/gift';
import { SwitchRow } from '../form/SwitchRow';
import { Column } from '../ui/Flex';
import { MenuRow } from '../ui/Menu';
import { Notice } from '../ui/Notice';

const MAX_ROWS = 5;

/** In a gift's sheet: who gives it, and the one-tap "taken". */
export function GiftGivers({ gift, isReadOnly }: { gift: Gift; isReadOnly: boolean }) {
  const stack = useStack();
  const { run } = useCommand();
  const { t } = useTexts();
  const { id: giftId, listId } = gift;
  const claims = useAppSelector((state) => claimsOf(state, giftId));
  const { taken } = standingOf(gift, claims);
  const surplus = surplusOf(gift, claims);
  const freed = freedBySwitch(gift, claims);
  const isCounted = quantityOf(gift) > 1;
  const canAdd = isCounted && !taken && !isReadOnly;

  const detailOf = ({ giver, quantity, received }: Claim) =>
    [
      (isCounted || quantity > 1) && t('givers.entry.gives', { units: quantity }),
      received && t('givers.received'),
      !giver && t('givers.addName'),
    ]
      .filter(Boolean)
      .join(' · ') || undefined;

  function toggle(isOn: boolean) {
    const losesName = !isOn && freed.some(({ giver }) => giver);
    run(setTaken(giftId, isOn), { undoable: losesName ? t('givers.entry.removed') : undefined });
  }

  return (
    <>
      {surplus > 0 && <Notice kind="warning" text={t('givers.surplus.tag', { count: surplus })} />}
      {(claims.length > 0 || canAdd) && (
        <Column>
          {[...claims]
            .sort(oldestFirst)
            .slice(0, MAX_ROWS)
            .map((claim) => (
              <MenuRow
                key={claim.id}
                icon="person-outline"
                label={claim.giver ?? t('givers.unnamed')}
                detail={detailOf(claim)}
                onPress={() => stack.navigate('GiverEditor', { giftId, claimId: claim.id })}
              />
            ))}
          {claims.length > MAX_ROWS && (
            <MenuRow
              icon="people-outline"
              label={t('givers.entry.all', { count: claims.length })}
              onPress={() => stack.navigate('Givers', { listId, search: gift.name })}
            />
          )}
          {canAdd && (
            <MenuRow
              icon="person-add-outline"
              label={t('givers.entry.add')}
              onPress={() => stack.navigate('GiverEditor', { giftId })}
            />
          )}
        </Column>
      )}
      {/* Last, since a sheet grows upwards: a new row then leaves the switch under the finger. */}
      {!isReadOnly && (!taken || freed.length > 0) && (
        <SwitchRow
          label={t('gifts.markTaken')}
          hint={t('gifts.takenHint')}
          value={taken}
          onChange={toggle}
        />
      )}
    </>
  );
}
