import { newMemory } from '../../domain/guest/memory';
import type { Seen } from '../../domain/guest/seen';
import { newMark, type Choice } from '../../domain/share/choices';
import { ensure, readArray, readCentavos, readInteger, readText } from '../../domain/share/wire';
import { MAX_LENGTH, MAX_QUANTITY } from '../../types/fields';
import type { GuestMemory } from '../../types/guestMemory';
import { seenKey } from '../storage';
import type { Slot } from './stored';

// All that the page keeps, apart from the language. The checks stand in for zod, as the link's do.

function checkChoice({ gift, quantity = 1, amount = 1 }: Choice) {
  readInteger(gift?.number ?? 0);
  if (gift) readText(gift.name, MAX_LENGTH.name);
  readInteger(quantity, 1, MAX_QUANTITY);
  readCentavos(amount, 1);
}

function checkMemory(value: unknown) {
  const memory = value as GuestMemory;
  readText(memory.mark, MAX_LENGTH.label);
  readInteger(memory.version);
  [...memory.items, memory.draft ?? {}].forEach(checkChoice);
  for (const { revision, guest, items } of memory.replies) {
    readInteger(revision, 1);
    readText(guest, MAX_LENGTH.label);
    items.forEach(checkChoice);
  }
  return memory;
}

function checkSeen(value: unknown) {
  const seen = readArray(value) as Seen;
  for (const { key, version, fragment } of seen) {
    readInteger(version);
    ensure(typeof key === 'string' && fragment.startsWith('#'));
  }
  return seen;
}

export const NAME: Slot<string> = {
  key: 'name',
  check: (value) => readText(value, MAX_LENGTH.label),
  initial: () => '',
};

export const memorySlot = (shareId: string): Slot<GuestMemory> => ({
  key: `choices.${shareId}`,
  check: checkMemory,
  initial: () => newMemory(newMark((words) => crypto.getRandomValues(words))),
});

export const seenSlot = (shareId: string): Slot<Seen> => ({
  key: seenKey(shareId),
  check: checkSeen,
  initial: () => [],
});
