import { useCommand } from '@/hooks/useCommand';
import { useMoneyWarning } from '@/hooks/givers/useMoneyWarning';
import { useStanding } from '@/hooks/givers/useStanding';
import { useGroupTally } from '@/hooks/payments/useGroupTally';
import { useReadOnly } from '@/hooks/useReadOnly';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { remove } from '@/store/commands/commit';
import { holdPhotos } from '@/store/commands/photos';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { contributionsOf } from '@/store/selectors/payments';
import type { Gift } from '@/types/gift';
import { GiftGivers } from '../givers/GiftGivers';
import { GiftExtras } from './GiftExtras';
import { GiftFacts } from './GiftFacts';
import { GiftPhoto } from './GiftPhoto';
import { Column, Row } from '../ui/Flex';
import { MenuRow } from '../ui/Menu';
import { PillButton } from '../ui/PillButton';
import { ReadOnlyNotice } from '../ui/ReadOnlyNotice';
import { Sheet } from '../ui/Sheet';

export function GiftSheet({ gift, onClose }: { gift: Gift; onClose(): void }) {
  const stack = useStack();
  const store = useAppStore();
  const { run } = useCommand();
  const { t } = useTexts();
  const group = useGroupTally(gift);
  const standing = useStanding(gift);
  const hasMoney = useAppSelector((state) => contributionsOf(state, gift.id).length > 0);
  const mayDelete = useMoneyWarning();
  const limit = useReadOnly('gifts', gift.id);
  const { id: giftId, listId } = gift;

  async function deleteGift() {
    if (!(await mayDelete(gift))) return;
    onClose();
    // The sheet takes taps while it slides away.
    if (!store.getState().records.gifts[giftId]) return;
    run(remove('gifts', giftId), {
      undoable: t('gifts.deleted', { name: gift.name }),
      deleted: 1,
      onSettled: store.dispatch(holdPhotos([gift.photoPath])),
    });
  }

  return (
    <Sheet title={gift.name} onClose={onClose}>
      <Row gap="cardGap">
        {gift.photoPath && <GiftPhoto name={gift.photoPath} size={128} />}
        <Column fill>
          <GiftFacts isOwn gift={{ ...gift, ...standing }} group={group} />
        </Column>
      </Row>
      <GiftExtras gift={gift} />
      {(group || hasMoney) && (
        <MenuRow
          icon="cash-outline"
          label={t('payments.contributions')}
          onPress={() => stack.navigate('Payments', { listId, giftId })}
        />
      )}
      <ReadOnlyNotice limit={limit} />
      <GiftGivers gift={gift} isReadOnly={limit !== undefined} />
      <Row wrap>
        <PillButton
          grow
          look="soft"
          icon="trash-outline"
          label={t('common.delete')}
          onPress={() => void deleteGift()}
        />
        {!limit && (
          <PillButton
            grow
            icon="create-outline"
            label={t('common.edit')}
            onPress={() => stack.navigate('GiftEditor', { listId, giftId })}
          />
        )}
      </Row>
    </Sheet>
  );
}
