import type { Contribution } from '../../types/contribution';
import type { Gift } from '../../types/gift';
import type { Records } from '../../types/records';
import { fail, ok, type Result } from '../../types/result';
import type { WishList } from '../../types/wishList';
import { standingOf } from '../givers/quantity';
import { where } from '../records/tables';
import { replyMatchesGift, type Reply } from '../share';
import { fold } from '../text';

type Refusal = 'unknownList' | 'unknownGift' | 'alreadyTaken' | 'alreadyRecorded' | 'notAGroupGift';

/** `openPledge` is an earlier pledge by the same person, which the reply may be correcting. */
type Target = { list: WishList; gift: Gift; openPledge?: Contribution | undefined };

/** The gift that a guest's reply is about, or why there is nothing to record. */
export function judgeReply(records: Records, reply: Reply): Result<Target, Refusal> {
  const [list] = where(records.lists, 'shareId', reply.shareId);
  if (!list) return fail('unknownList');
  const gift = where(records.gifts, 'listId', list.id).find((each) =>
    replyMatchesGift(reply, each),
  );
  if (!gift) return fail('unknownGift');
  if (reply.amount === undefined)
    return standingOf(gift, where(records.claims, 'giftId', gift.id)).taken
      ? fail('alreadyTaken')
      : ok({ list, gift });
  if (records.contributions[reply.id]) return fail('alreadyRecorded');
  if (!gift.groupGoal) return fail('notAGroupGift');
  const openPledge = where(records.contributions, 'giftId', gift.id).find(
    ({ status, contributor }) => status === 'pledged' && fold(contributor) === fold(reply.guest),
  );
  return ok({ list, gift, openPledge });
}
