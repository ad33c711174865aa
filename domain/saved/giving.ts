import type { SavedList } from '../../types/savedList';
import { newMemory } from '../guest/memory';
import { commitmentsOf, type Commitment } from '../guest/status';

/** Only for reading: a memory gets its mark when it is first stored. */
const NOTHING_CHOSEN = newMemory('');

export const memoryOf = ({ giving }: SavedList) => giving ?? NOTHING_CHOSEN;

/** What the user gives from a saved list, and how each stands. */
export function commitmentsIn(saved: SavedList): Commitment[] {
  const { payload } = saved;
  // A gift kept from an earlier link cannot show a later receipt.
  const mayBeStale = saved.keptFrom !== undefined && payload.omitted.gifts > 0;
  return commitmentsOf(memoryOf(saved), payload).map((row) =>
    mayBeStale && row.status === 'notRecorded' ? { ...row, status: 'told' } : row,
  );
}
