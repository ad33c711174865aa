import { useCommand } from '@/hooks/useCommand';
import { useStanding } from '@/hooks/givers/useStanding';
import { useGroupTally } from '@/hooks/payments/useGroupTally';
import { useReadOnly } from '@/hooks/useReadOnly';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { remove } from '@/store/commands/commit';
import { setTaken } from '@/store/commands/givers';
import { releasePhotos } from '@/store/commands/photos';
import { useAppStore } from '@/store/hooks';
import type { Gift } from '@/types/gift';
import { SwitchRow } from '../form/SwitchRow';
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
  const limit = useReadOnly('gifts', gift.id);
  const { id: giftId, listId } = gift;

  function deleteGift() {
    onClose();
    // The sheet takes taps while it slides away.
    if (!store.getState().records.gifts[giftId]) return;
    run(remove('gifts', giftId), {
      undoable: t('gifts.deleted', { name: gift.name }),
      onSettled: () => store.dispatch(releasePhotos([gift.photoPath])),
    });
  }

  return (
    <Sheet title={gift.name} onClose={onClose}>
      <Row gap="cardGap">
        {gift.photoPath && <GiftPhoto name={gift.photoPath} size={128} />}
        <Column fill>
          <GiftFacts gift={{ ...gift, ...standing }} group={group} />
        </Column>
      </Row>
      <GiftExtras gift={gift} />
      {group && (
        <MenuRow
          icon="cash-outline"
          label={t('payments.contributions')}
          onPress={() => stack.navigate('Payments', { listId, giftId })}
        />
      )}
      <ReadOnlyNotice limit={limit} />
      {!limit && (
        <SwitchRow
          label={t('gifts.markTaken')}
          hint={t('gifts.takenHint')}
          value={standing.taken}
          onChange={(taken) => run(setTaken(giftId, taken))}
        />
      )}
      <Row wrap>
        <PillButton
          grow
          look="soft"
          icon="trash-outline"
          label={t('common.delete')}
          onPress={deleteGift}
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
