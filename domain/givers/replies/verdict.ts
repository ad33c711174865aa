import type { Choices } from '../../share/choices';

/** What a question, an option or a note is about. The screen puts it into words. */
export type Facts = {
  gift?: string | undefined;
  name?: string | undefined;
  amount?: number | undefined;
  count?: number | undefined;
  /** The first few who have a gift. */
  holders?: { giver?: string | undefined; quantity: number }[];
  moreHolders?: number;
};

export type Option = Facts & {
  kind:
    | 'keepAsIs'
    | 'recordAgain'
    | 'samePerson'
    | 'otherPerson'
    | 'thisGift'
    | 'movedGift'
    | 'thatOne'
    | 'replaceAmount'
    | 'replaceQuantity'
    | 'difference'
    | 'inAddition'
    | 'theUnnamed'
    | 'onlyFree'
    | 'anyway'
    | 'moneyOnly'
    | 'leaveOut';
  /** Tells options of one kind apart. */
  key?: string;
};

export const valueOf = ({ kind, key = '' }: Option) => `${kind} ${key}`;

export type Query = Facts & {
  kind:
    | 'twin'
    | 'undoneSince'
    | 'takenOver'
    | 'differs'
    | 'person'
    | 'whichGift'
    | 'giftGone'
    | 'noGoal'
    | 'hasPaid'
    | 'hasPledge'
    | 'hasClaim'
    | 'full'
    | 'fewLeft'
    | 'tooMany'
    | 'holdsMoney';
  options: Option[];
  /** The answer that stands until the owner picks another. Without one, the reply waits. */
  assumed?: Option['kind'] | undefined;
};

export type Question = Query & { id: string; answer: Option | undefined };

export const questionId = (replyIndex: number, giftNumber: number, kind: Query['kind']) =>
  `${replyIndex} ${giftNumber} ${kind}`;

export const replyIndexOf = (id: string) => parseInt(id, 10);

/** The owner's picks: an option's `valueOf`, by question id. */
export type Answers = Record<string, string>;

type Note = Facts & {
  kind: 'giftGone' | 'paidStays' | 'receivedStays' | 'movedStays' | 'alreadySettled' | 'renamed';
};

/** One thing that a reply gives, or takes back. Without a gift it is money for the list. */
export type Line = Pick<Facts, 'gift' | 'amount' | 'count'> & {
  state?: 'changed' | 'asBefore' | 'withdrawn' | 'leftOut';
};

export type Verdict = {
  /** Its place in the paste. */
  index: number;
  reply: Choices;
  status: 'waiting' | 'ready' | 'readOnly' | 'unknownList' | 'recorded' | 'repeated' | 'replaced';
  listId?: string | undefined;
  /** The name that it is recorded under. */
  giver: string;
  lines: Line[];
  questions: Question[];
  notes: Note[];
  /** Gifts that the guest chose and does not get, or not all of. They should be told. */
  letDown: string[];
};
