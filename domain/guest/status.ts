import type { GuestMemory, WrittenReply } from '../../types/guestMemory';
import type { SharedGift, SharedList } from '../../types/sharedList';
import { quantityOf, stillWanted } from '../givers/quantity';
import type { Choice } from '../share/choices';
import { receiptOf } from '../share/receipt';
import { isSettled } from './gift';
import { choiceFor, holds } from './memory';
import { payableAccount } from './payee';

/** Receipts are short, so trying every quantity of a huge gift would match one by chance. */
const MAX_QUANTITY_TRIED = 100;

export type Status =
  | 'unsent'
  /** Handed to a share sheet or the clipboard; only a newer link can say more. */
  | 'told'
  /** This link is newer than the reply, and does not have it. */
  | 'notRecorded'
  /** This link does not have it, but a newer one that the guest has opened may. */
  | 'inNewerLink'
  | 'recorded'
  /** Recorded, with another quantity: `count`. */
  | 'recounted'
  /** Not recorded, and only `count` are still wanted. */
  | 'fewer'
  /** Taken, and not through this guest's reply. */
  | 'lost'
  | 'funded'
  | 'gone'
  /** Given up, and the owner is yet to be told. */
  | 'withdrawing'
  /** Given up and told, but not yet seen in a link. */
  | 'withdrawn';

/** One row of "Você vai dar". `gift` is absent for list-wide money, and where the link lacks it. */
export type Commitment = {
  choice: Choice;
  gift: SharedGift | undefined;
  status: Status;
  count: number;
};

/** How many the link has recorded from this reply: 0 for money alone, and absent for nothing. */
function recordedIn(
  holder: Pick<SharedGift, 'receipts' | 'quantity'> | undefined,
  mark: string,
  { revision }: WrittenReply,
  { quantity: asked = 0 }: Choice,
) {
  if (!holder?.receipts) return undefined;
  const { receipts } = holder;
  const others = asked && Math.min(quantityOf(holder), MAX_QUANTITY_TRIED);
  return [asked, ...Array.from({ length: others }, (_, index) => index + 1), 0].find((quantity) =>
    receipts.includes(receiptOf({ mark, revision }, quantity)),
  );
}

/** What this link shows of the guest's replies, by gift number: the newest receipt for each. */
function receiptsFor({ mark, replies }: GuestMemory, list: SharedList) {
  const gifts = new Map(list.gifts.map((gift) => [gift.number, gift]));
  const found = new Map<number | undefined, { reply: WrittenReply; quantity: number }>();
  for (const reply of replies) {
    for (const item of reply.items) {
      const holder = item.gift ? gifts.get(item.gift.number) : list;
      const quantity = recordedIn(holder, mark, reply, item);
      if (quantity !== undefined) found.set(item.gift?.number, { reply, quantity });
    }
  }
  return { gifts, found };
}

/** The most that this guest can give: what is still wanted, and what is already theirs. */
export const mostOf = (memory: GuestMemory, list: SharedList, gift: SharedGift) =>
  stillWanted(gift) + (receiptsFor(memory, list).found.get(gift.number)?.quantity ?? 0);

/** Whether this guest can choose the gift, or change what they chose. A pledge can still be paid. */
export function canGive(memory: GuestMemory, list: SharedList, gift: SharedGift) {
  if (!gift.group) return mostOf(memory, list, gift) > 0;
  return !gift.taken && (!isSettled(gift) || choiceFor(memory.items, gift) !== undefined);
}

/** What the guest gives or has just given up, and how each stands in this link. */
export function commitmentsOf(memory: GuestMemory, list: SharedList): Commitment[] {
  const { gifts, found } = receiptsFor(memory, list);
  const received = new Set([...found.values()].map(({ reply }) => reply));
  const sent = memory.replies.filter((reply) => reply.toldAt !== undefined || received.has(reply));
  const last = sent.at(-1);
  const isNewerThanReply = list.version > (last?.toldAt ?? memory.version);
  // An older link knows nothing of gifts added or freed since.
  const isCurrent = list.version >= memory.version;

  // A receipt says nothing of a choice that was changed since and then changed back.
  const standsSince = (recorded: WrittenReply, choice: Choice) =>
    sent.slice(sent.indexOf(recorded)).every(({ items }) => holds(items, choice));

  function judgeChosen(choice: Choice, gift: SharedGift | undefined): [Status, number?] {
    const receipt = found.get(choice.gift?.number);
    if (receipt && standsSince(receipt.reply, choice)) {
      const isAsAsked = !receipt.quantity || receipt.quantity === choice.quantity;
      return isAsAsked ? ['recorded'] : ['recounted', receipt.quantity];
    }
    if (isCurrent && gift) {
      if (!receipt && isSettled(gift)) return [gift.taken ? 'lost' : 'funded'];
      const most = stillWanted(gift) + (receipt?.quantity ?? 0);
      if (most > 0 && most < (choice.quantity ?? 0)) return ['fewer', most];
    }
    if (!holds(last?.items ?? [], choice)) return ['unsent'];
    const isLeftOut = choice.gift && !gift;
    return [isNewerThanReply && !isLeftOut ? 'notRecorded' : 'told'];
  }

  function judgeGivenUp({ gift }: Choice, isLastChange: boolean): [Status?] {
    if (last && choiceFor(last.items, gift)) return ['withdrawing'];
    return found.has(gift?.number) || (isLastChange && !isNewerThanReply) ? ['withdrawn'] : [];
  }

  const everSent = new Map(
    sent.flatMap(({ items }) => items).map((item) => [item.gift?.number, item]),
  );
  const givenUp = [...everSent.values()].filter(({ gift }) => !choiceFor(memory.items, gift));
  return [...memory.items, ...givenUp].flatMap((kept, index) => {
    const gift = kept.gift && gifts.get(kept.gift.number);
    // A restored backup can reuse a number, so only a receipt shows that a new name is the same gift.
    const isRecorded = gift && found.has(gift.number);
    const choice = isRecorded ? { ...kept, gift: { number: gift.number, name: gift.name } } : kept;
    const isChosen = index < memory.items.length;
    if (choice.gift && !gift && isCurrent && list.omitted.gifts === 0) {
      return isChosen ? { choice, gift, status: 'gone', count: 0 } : [];
    }
    const [status, count = 0] = isChosen
      ? judgeChosen(choice, gift)
      : judgeGivenUp(choice, Boolean(choiceFor(sent.at(-2)?.items ?? [], choice.gift)));
    return status ? { choice, gift, status, count } : [];
  });
}

/** For a link older than one that the guest can open: its lack of a receipt proves nothing. */
export const deferToNewerLink = (commitments: readonly Commitment[]) =>
  commitments.map((row): Commitment => {
    const lacksReceipt = row.status === 'told' || row.status === 'notRecorded';
    return lacksReceipt ? { ...row, status: 'inNewerLink' } : row;
  });

/** What opening a row would let the guest do, if anything. */
export function actionOn({ choice, gift, status }: Commitment, list: SharedList) {
  if (status === 'lost' || (choice.gift && !gift)) return undefined;
  if (choice.amount && payableAccount(list)) return 'pay';
  return gift && 'change';
}

export const isGivenUp = ({ status }: Pick<Commitment, 'status'>) =>
  status === 'withdrawing' || status === 'withdrawn';

/** Whether there is news that the owner has not been sent. */
export const needsTelling = (commitments: readonly Commitment[]) =>
  commitments.some(({ status }) => status === 'unsent' || status === 'withdrawing');

/** Whether the last message may not have reached the owner, so that sending it again can help. */
export const awaitsOwner = (commitments: readonly Commitment[]) =>
  commitments.some(({ status }) => status !== 'recorded' && status !== 'recounted');

const WAITING: Status[] = ['told', 'inNewerLink', 'withdrawn'];

/** For a colour and an icon: all is well, the guest has something to do, or nothing is known yet. */
export const toneOf = ({ status }: Pick<Commitment, 'status'>) =>
  status === 'recorded' ? 'done' : WAITING.includes(status) ? 'waiting' : 'act';

/** The numbers of the gifts that show as this guest's, and not as taken. */
export const ownGifts = (commitments: readonly Commitment[]) =>
  commitments.flatMap((row) =>
    row.gift && !isGivenUp(row) && row.status !== 'lost' ? row.gift.number : [],
  );
