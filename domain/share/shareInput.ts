import type { Records } from '../../types/records';
import type { WishList } from '../../types/wishList';
import { where } from '../records/tables';
import type { ShareInput } from './toSharedList';

/** A stored list with all that its link is made from. */
export function shareInputOf(
  records: Pick<Records, 'gifts' | 'claims' | 'contributions'>,
  list: WishList,
  ownerName: string | undefined,
) {
  const gifts = where(records.gifts, 'listId', list.id);
  const claims = gifts.flatMap(({ id }) => where(records.claims, 'giftId', id));
  const contributions = gifts
    .flatMap(({ id }) => where(records.contributions, 'giftId', id))
    .concat(where(records.contributions, 'listId', list.id));
  return { list, gifts, claims, contributions, ownerName } satisfies ShareInput;
}
