import type { Gift } from '../../types/gift';
import type { Change, Records } from '../../types/records';
import { oldestFirst } from '../order';
import { applyChange } from './change';
import { where } from './tables';

/**
 * Release 1's undo could give two gifts one number, and bring money back to a gift whose goal was
 * gone. A restore refuses both, so stored data is mended, or its next backup would not open.
 */
export function mendRelease1(records: Records): Records {
  const change = { lists: {}, gifts: {} } as Required<Pick<Change, 'lists' | 'gifts'>>;
  for (const list of Object.values(records.lists)) {
    let { lastGiftNumber } = list;
    const numbers = new Set<number>();
    for (const gift of [...where(records.gifts, 'listId', list.id)].sort(oldestFirst)) {
      const mends: Partial<Gift> = {};
      if (numbers.has(gift.number)) mends.number = ++lastGiftNumber;
      numbers.add(gift.number);
      const [money] = where(records.contributions, 'giftId', gift.id);
      if (money && !gift.groupGoal) mends.groupGoal = gift.price || money.amount;
      if (Object.keys(mends).length === 0) continue;
      change.gifts[gift.id] = { ...gift, ...mends };
      change.lists[list.id] = { ...list, lastGiftNumber, version: list.version + 1 };
    }
  }
  return applyChange(records, change);
}
