import type { Person, PlannedGift } from '@/types/planner';
import type { Command } from '..';
import { commit, type Outcome } from './commit';

const fresh = (id: string) => ({ id, createdAt: new Date().toISOString() });

export const savePerson =
  (id: string, fields: Pick<Person, 'name' | 'budget'>): Command<Outcome> =>
  (dispatch, getState) => {
    const stored = getState().records.people[id] ?? fresh(id);
    return dispatch(commit({ people: { [id]: { ...stored, ...fields } } }));
  };

export const savePlannedGift =
  (id: string, fields: Omit<PlannedGift, 'id' | 'createdAt'>): Command<Outcome> =>
  (dispatch, getState) => {
    const stored = getState().records.plannedGifts[id] ?? fresh(id);
    return dispatch(commit({ plannedGifts: { [id]: { ...stored, ...fields } } }));
  };
