import { arrivalsOf, type Transfer } from '@/domain/lists/transfer';
import { tiesOf } from '@/domain/lists/wanted';
import { useReadOnly } from '@/hooks/useReadOnly';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import { giftsOf } from '@/store/selectors/gifts';
import { roomOn } from '@/store/selectors/paste';
import type { WishList } from '@/types/wishList';
import { MenuRow } from '../ui/Menu';
import { OCCASION_ICONS } from './occasionIcons';

type Props = { list: WishList; transfer: Transfer; onPress(): void };

/** A list that gifts can go to. It tells of any obstacle before the tap. */
export function DestinationRow({ list, transfer, onPress }: Props) {
  const { t } = useTexts();
  const records = useAppSelector((state) => state.records);
  const isPremium = useAppSelector((state) => state.device.isPremium);
  const count = useAppSelector((state) => giftsOf(state, list.id).length);
  const isReadOnly = useReadOnly('lists', list.id) !== undefined;
  const arrivals = arrivalsOf(records, transfer, list.id).map(({ id }) => id);
  const room = useAppSelector((state) => roomOn(state, list.id));
  const hasThemAll = arrivals.length === 0;

  function detail() {
    if (isReadOnly) return t('common.readOnlyTag');
    if (hasThemAll) return t('lists.transfer.hasThemAll');
    if (!isPremium && arrivals.length > room) return t('lists.transfer.room', { count: room });
    const changesKey =
      transfer.kind === 'move' &&
      list.pixKey !== records.lists[transfer.fromId]?.pixKey &&
      tiesOf(records, arrivals).contributions.some(({ status }) => status === 'pledged');
    if (changesKey) return t(list.pixKey ? 'lists.transfer.otherKey' : 'lists.transfer.noKey');
    return t('lists.giftCount', { count });
  }

  return (
    <MenuRow
      icon={OCCASION_ICONS[list.occasion]}
      label={list.name}
      detail={detail()}
      disabled={isReadOnly || (hasThemAll && transfer.kind === 'copy')}
      onPress={onPress}
    />
  );
}
