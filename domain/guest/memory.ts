import type { GuestMemory, WrittenReply } from '../../types/guestMemory';
import type { SharedList } from '../../types/sharedList';
import { MAX_CHOICES, type Choice, type Choices } from '../share/choices';
import { tidy } from '../text';

const REPLIES_KEPT = 20;

/** A gift, or with none the list as a whole. */
export type Target = { number: number } | undefined;

type Versioned = Pick<SharedList, 'version'>;

/** `mark` comes from `newMark`, once for each list. */
export const newMemory = (mark: string): GuestMemory => ({
  mark,
  version: 0,
  items: [],
  replies: [],
});

const isFor = (choice: Choice, target: Target) => choice.gift?.number === target?.number;

export const choiceFor = (items: readonly Choice[], target: Target) =>
  items.find((item) => isFor(item, target));

/** Whether `items` give just what `choice` does. A renamed gift is the same gift. */
export function holds(items: readonly Choice[], choice: Choice) {
  const held = choiceFor(items, choice.gift);
  return held !== undefined && held.quantity === choice.quantity && held.amount === choice.amount;
}

/** One reply carries `MAX_CHOICES` at most. */
export const hasRoomFor = ({ items }: GuestMemory, target: Target) =>
  items.length < MAX_CHOICES || choiceFor(items, target) !== undefined;

export const draftFor = ({ draft }: GuestMemory, target: Target) =>
  draft && isFor(draft, target) ? draft : undefined;

export const dropDraft = (memory: GuestMemory, target: Target): GuestMemory =>
  draftFor(memory, target) ? { ...memory, draft: undefined } : memory;

/** Adds a choice, or changes the one for that gift. It needs a quantity or an amount, and room. */
export function choose(memory: GuestMemory, list: Versioned, choice: Choice): GuestMemory {
  if (!(choice.quantity ?? choice.amount) || !hasRoomFor(memory, choice.gift)) return memory;
  const items = choiceFor(memory.items, choice.gift)
    ? memory.items.map((item) => (isFor(item, choice.gift) ? choice : item))
    : [...memory.items, choice];
  const version = Math.max(memory.version, list.version);
  return { ...dropDraft(memory, choice.gift), version, items };
}

export const giveUp = (memory: GuestMemory, target: Target): GuestMemory => ({
  ...dropDraft(memory, target),
  items: memory.items.filter((item) => !isFor(item, target)),
});

/**
 * The reply that says what the guest gives now: the last one again, unless something changed.
 * Store `memory` before the reply leaves, so that no revision ever stands for two contents, and
 * `markTold` it unless the guest is known to have cancelled. A new one's revision is `floor` at least.
 */
export function writeReply(
  memory: GuestMemory,
  { shareId }: Pick<SharedList, 'shareId'>,
  name: string,
  floor = 1,
): { memory: GuestMemory; choices: Choices } {
  const { mark, items, replies } = memory;
  const guest = tidy(name);
  const last = replies.at(-1);
  const isRepeat =
    last?.guest === guest &&
    last.items.length === items.length &&
    items.every((item) => holds(last.items, item));
  const reply: WrittenReply = isRepeat
    ? last
    : { revision: Math.max((last?.revision ?? 0) + 1, floor), guest, items };
  return {
    memory: isRepeat ? memory : { ...memory, replies: [...replies, reply].slice(-REPLIES_KEPT) },
    choices: { shareId, mark, revision: reply.revision, guest, items: reply.items },
  };
}

/** The last reply went to a share sheet or the clipboard. Whether it arrived, nobody here knows. */
export const markTold = (memory: GuestMemory, list: Versioned): GuestMemory => ({
  ...memory,
  replies: memory.replies.map((reply, index, { length }) =>
    index === length - 1 ? { ...reply, toldAt: Math.max(list.version, memory.version) } : reply,
  ),
});
