import type { Records } from '../../types/records';
import type { WishList } from '../../types/wishList';
import { where } from '../records/tables';
import type { ShareInput } from './toSharedList';

/** A stored list with all that its link is made from. */
export function shareInputOf(
  records: Pick<Records, 'gifts' | 'contributions'>,
  list: WishList,
  ownerName: string | undefined,
) {
  const gifts = where(records.gifts, 'listId', list.id);
  const contributions = gifts.flatMap(({ id }) => where(records.contributions, 'giftId', id));
  return { list, gifts, contributions, ownerName } satisfies ShareInput;
}
