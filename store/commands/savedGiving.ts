import { getRandomValues } from 'expo-crypto';
import { newMemory, writeReply } from '@/domain/guest/memory';
import type { Commitment } from '@/domain/guest/status';
import { commitmentsIn } from '@/domain/saved/giving';
import { newMark, type Choices } from '@/domain/share/choices';
import type { GuestMemory } from '@/types/guestMemory';
import type { SavedList } from '@/types/savedList';
import type { SharedList } from '@/types/sharedList';
import type { Command } from '..';
import { MISSING, patch, type Outcome, type Refusal } from './commit';
import { updatePreferences } from './settings';

const markedMemoryOf = ({ giving }: SavedList) => giving ?? newMemory(newMark(getRandomValues));

export type GivingRule = (memory: GuestMemory, list: SharedList) => GuestMemory;

/** Applies one of the guest's rules to what the user gives from a saved list. */
export const changeGiving =
  (savedListId: string, rule: GivingRule): Command<Outcome> =>
  (dispatch, getState) => {
    const saved = getState().records.savedLists[savedListId];
    if (!saved) return MISSING;
    const giving = rule(markedMemoryOf(saved), saved.payload);
    return dispatch(patch('savedLists', savedListId, { giving }));
  };

type Prepared = { ok: true; choices: Choices; commitments: Commitment[] } | Refusal;

/** Stores the reply that says what the user gives now, and gives what its message is made of. */
export const prepareReply =
  (savedListId: string, guestName: string): Command<Prepared> =>
  (dispatch, getState) => {
    const saved = getState().records.savedLists[savedListId];
    if (!saved) return MISSING;
    // By the clock, so that a reply written after restoring an old backup outranks those sent since.
    const floor = Math.floor(Date.now() / 1000);
    const { memory, choices } = writeReply(markedMemoryOf(saved), saved.payload, guestName, floor);
    const outcome = dispatch(patch('savedLists', savedListId, { giving: memory }));
    if (!outcome.ok) return outcome;
    dispatch(updatePreferences({ guestName }));
    return { ok: true, choices, commitments: commitmentsIn({ ...saved, giving: memory }) };
  };
