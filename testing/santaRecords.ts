import { createHash, randomUUID } from 'node:crypto';
import { sealMatch, startKeys } from '../domain/santa/seal';
import { nextInstant } from './records';

const hash = async (text) => createHash('sha256').update(text).digest('hex');

/** The PIN of the person at this place in a group's names. */
export const pinOf = (place) => String(place + 1).padStart(4, '0');

/** The records of a Secret Santa. When `drawn`, each person gives to the next of `names`. */
export async function aSecretSanta(names, { drawn = false, excluded = [], ...fields } = {}) {
  const state = drawn ? 'drawn' : 'draft';
  const santa = {
    id: randomUUID(),
    name: 'Natal',
    state,
    drawnAmong: drawn ? names.length : undefined,
    createdAt: nextInstant(),
    ...fields,
  };
  const ids = names.map(() => randomUUID());
  const participants = await Promise.all(
    names.map(async (name, place) => {
      const salt = randomUUID();
      const createdAt = nextInstant();
      const keys = await startKeys(pinOf(place), salt, hash);
      return {
        id: ids[place],
        santaId: santa.id,
        name,
        salt,
        pinHash: await hash(`${salt}:${pinOf(place)}`),
        ...(drawn ? await sealMatch(keys, ids[(place + 1) % ids.length], hash) : keys),
        viewed: false,
        failedTries: 0,
        createdAt,
      };
    }),
  );
  const exclusions = excluded.map(([giver, receiver]) => ({
    id: randomUUID(),
    santaId: santa.id,
    giverId: ids[names.indexOf(giver)],
    receiverId: ids[names.indexOf(receiver)],
  }));
  return { santas: [santa], participants, exclusions };
}
