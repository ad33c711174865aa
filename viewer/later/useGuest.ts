import { useMemo } from 'preact/hooks';
import { markTold, writeReply } from '../../domain/guest/memory';
import { messageOf, ownerOf } from '../../domain/guest/message';
import { commitmentsOf, deferToNewerLink } from '../../domain/guest/status';
import { tidy } from '../../domain/text';
import type { GuestMemory } from '../../types/guestMemory';
import type { SharedList } from '../../types/sharedList';
import type { Sheets } from '../useSheet';
import { handOff } from './handOff';
import { memorySlot, NAME } from './slots';
import { isKept, read, update, useStored } from './stored';
import { useTexts } from './texts';
import { useSeen } from './useSeen';

/** This guest's part in one list, and what they can do about it. */
export function useGuest(list: SharedList, sheets: Sheets) {
  const { t, money } = useTexts();
  const slot = useMemo(() => memorySlot(list.shareId), [list]);
  const memory = useStored(slot);
  const name = useStored(NAME);
  const { newer } = useSeen(list);
  const commitments = useMemo(() => {
    const rows = commitmentsOf(memory, list);
    return newer ? deferToNewerLink(rows) : rows;
  }, [memory, list, newer]);
  const change = (edit: (memory: GuestMemory) => GuestMemory) => update(slot, edit);

  /** The chat message for what is chosen at this moment, and the memory that goes with it. */
  function write() {
    const written = writeReply(read(slot), list, name);
    const text = messageOf(written.choices, commitmentsOf(written.memory, list), {
      viewerUrl: location.href.replace(/[?#].*/, ''),
      words: t.message,
      money,
    });
    return { memory: written.memory, text };
  }

  /** Browsers share and copy only within a tap, so nothing may be awaited before this. */
  async function tell() {
    const written = write();
    change(() => written.memory);
    const outcome = await handOff(written.text);
    if (outcome === 'shared' || outcome === 'copied') change((now) => markTold(now, list));
    if (outcome) sheets.show({ outcome });
  }

  return {
    list,
    owner: ownerOf(list),
    memory,
    commitments,
    isKept: isKept(slot),
    name,
    isNamed: tidy(name) !== '',
    setName: (typed: string) => update(NAME, () => typed),
    change,
    message: () => write().text,
    /** The guest copied `message()`, which another tab may have made a new reply. */
    noteCopied: () => change(() => markTold(write().memory, list)),
    tell,
  };
}

export type Guest = ReturnType<typeof useGuest>;
