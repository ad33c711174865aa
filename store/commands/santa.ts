import { getRandomValues } from 'expo-crypto';
import { afterWrongPin, NO_WRONG_PINS, secondsBlocked } from '@/domain/pin';
import { byId } from '@/domain/records/tables';
import { drawMatches } from '@/domain/santa';
import { findExclusion, isNameTaken, isParticipantPin, type PairRule } from '@/domain/santa/group';
import { openMatch, sealMatch, startKeys } from '@/domain/santa/seal';
import { newId } from '@/services/ids';
import { hashNewPin, isRightPin, sha256 } from '@/services/pinHash';
import type { Change } from '@/types/records';
import { fail, ok, type Failure, type Result } from '@/types/result';
import type { Pair, Santa } from '@/types/santa';
import type { Command, RootState } from '..';
import { exclusionsOf, participantsOf } from '../selectors/santa';
import { CHANGED_SINCE, commit, INVALID, MISSING, patch, remove, type Outcome } from './commit';

const NOT_VIEWED = { viewed: false, ...NO_WRONG_PINS };

const isDrawn = (state: RootState, santaId: string) =>
  state.records.santas[santaId]?.state === 'drawn';

export const saveSanta =
  (id: string, fields: Pick<Santa, 'name' | 'date' | 'budgetNote'>): Command<Outcome> =>
  (dispatch, getState) => {
    const stored = getState().records.santas[id] ?? {
      id,
      state: 'draft' as const,
      createdAt: new Date().toISOString(),
    };
    return dispatch(commit({ santas: { [id]: { ...stored, ...fields } } }));
  };

async function secretsFor(pin: string) {
  const hashed = await hashNewPin(pin);
  return { ...hashed, ...(await startKeys(pin, hashed.salt, sha256)), ...NOT_VIEWED };
}

/** Without `pin`, someone who is already in the group keeps theirs. */
export const saveParticipant =
  (
    santaId: string,
    id: string,
    fields: { name: string; pin?: string },
  ): Command<Promise<Outcome>> =>
  async (dispatch, getState) => {
    const { name, pin } = fields;
    const secrets = pin === undefined ? undefined : await secretsFor(pin).catch(() => undefined);
    if (pin !== undefined && !(secrets && isParticipantPin(pin))) return INVALID;

    const state = getState();
    if (isDrawn(state, santaId) || isNameTaken(participantsOf(state, santaId), id, name)) {
      return INVALID;
    }
    if (state.records.participants[id]) {
      return dispatch(patch('participants', id, { name, ...secrets }));
    }
    if (!secrets) return INVALID;
    const participant = { id, santaId, name, ...secrets, createdAt: new Date().toISOString() };
    return dispatch(commit({ participants: { [id]: participant } }));
  };

export const removeParticipant =
  (santaId: string, id: string): Command<Outcome> =>
  (dispatch, getState) =>
    isDrawn(getState(), santaId) ? INVALID : dispatch(remove('participants', id));

type Direction = [giverId: string, receiverId: string, isExcluded: boolean];

const setDirections =
  (santaId: string, directions: Direction[]): Command<Outcome> =>
  (dispatch, getState) => {
    if (isDrawn(getState(), santaId)) return INVALID;
    const stored = exclusionsOf(getState(), santaId);
    const exclusions: Change['exclusions'] = {};
    for (const [giverId, receiverId, isExcluded] of directions) {
      const existing = findExclusion(stored, giverId, receiverId);
      const id = existing?.id ?? newId();
      if (isExcluded !== Boolean(existing))
        exclusions[id] = isExcluded ? { id, santaId, giverId, receiverId } : null;
    }
    const outcome = dispatch(commit({ exclusions }));
    if (!outcome.ok) return outcome;
    // A rule brought back after a draw would not hold for it.
    return {
      ok: true,
      undo: () => (isDrawn(getState(), santaId) ? CHANGED_SINCE : dispatch(outcome.undo)),
    };
  };

/** Adds a rule for each receiver. Other pairs stay as they are. */
export const addExclusions = (
  santaId: string,
  { giverId, receiverIds, bothWays }: { giverId: string; receiverIds: string[]; bothWays: boolean },
) =>
  setDirections(
    santaId,
    receiverIds.flatMap((id): Direction[] =>
      bothWays
        ? [
            [giverId, id, true],
            [id, giverId, true],
          ]
        : [[giverId, id, true]],
    ),
  );

export const setPairRule = (santaId: string, { giverId, receiverId, bothWays }: PairRule) =>
  setDirections(santaId, [
    [giverId, receiverId, true],
    [receiverId, giverId, bothWays],
  ]);

export const removePairRule = (santaId: string, { giverId, receiverId }: Pair) =>
  setDirections(santaId, [
    [giverId, receiverId, false],
    [receiverId, giverId, false],
  ]);

/** Draws, or draws again. A draw that fails leaves everything as it was. */
export const drawSanta =
  (santaId: string): Command<Promise<Outcome | Failure<'tooFew' | 'impossible'>>> =>
  async (dispatch, getState) => {
    const before = getState();
    const group = participantsOf(before, santaId);
    const ids = group.map(({ id }) => id);
    const matches = drawMatches(ids, exclusionsOf(before, santaId), getRandomValues);
    if (!matches.ok) return matches;

    const sealed = await Promise.all(
      group.map(async (giver) => ({
        ...giver,
        ...NOT_VIEWED,
        ...(await sealMatch(giver, matches.value[giver.id] as string, sha256)),
      })),
    );

    const { participants, exclusions, santas } = getState().records;
    if (participants !== before.records.participants || exclusions !== before.records.exclusions) {
      // The group was edited while the matches were being sealed.
      return dispatch(drawSanta(santaId));
    }
    const santa = santas[santaId];
    if (!santa) return MISSING;
    const drawn: Santa = {
      ...santa,
      state: 'drawn',
      drawSeedAt: new Date().toISOString(),
      drawnAmong: group.length,
    };
    return dispatch(commit({ santas: byId([drawn]), participants: byId(sealed) }));
  };

export const discardDraw =
  (santaId: string): Command<Outcome> =>
  (dispatch, getState) => {
    const santa = getState().records.santas[santaId];
    if (!santa) return MISSING;
    const draft: Santa = { ...santa, state: 'draft', drawSeedAt: undefined, drawnAmong: undefined };
    const group = participantsOf(getState(), santaId).map((participant) => ({
      ...participant,
      ...NOT_VIEWED,
      sealedMatch: undefined,
    }));
    return dispatch(commit({ santas: byId([draft]), participants: byId(group) }));
  };

/** Gives the name of the person drawn. It goes to the caller alone, never into the store. */
export const revealMatch =
  (id: string, pin: string): Command<Promise<Result<string, 'wrongPin' | 'blocked' | 'noMatch'>>> =>
  async (dispatch, getState) => {
    const stored = () => getState().records.participants[id];
    const asked = stored();
    const isRight = asked !== undefined && (await isRightPin(pin, asked));

    // Read again, so that tries made at the same time all count.
    const giver = stored();
    if (!giver?.sealedMatch) return fail('noMatch');
    if (secondsBlocked(giver, new Date()) > 0) return fail('blocked');
    if (!isRight) {
      dispatch(patch('participants', id, afterWrongPin(giver, new Date())));
      return fail('wrongPin');
    }

    const match = await openMatch(giver, pin, participantsOf(getState(), giver.santaId), sha256);
    if (!match) return fail('noMatch');
    dispatch(patch('participants', id, { viewed: true, ...NO_WRONG_PINS }));
    return ok(match.name);
  };
