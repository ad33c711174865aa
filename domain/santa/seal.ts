import type { Participant } from '../../types/santa';

/** SHA-256 as hex digits. */
type Hash = (text: string) => Promise<string>;

// Each person has a chain of keys that starts at their PIN, each key the hash of the one before.
// A draw seals with the stored key and replaces it with the next, so it needs nobody's PIN, and
// the key that opens the match is no longer stored. The prefixes keep the uses of the hash apart.
const firstKey = (pin: string, salt: string, hash: Hash) => hash(`key:${salt}:${pin}`);
const keyAfter = (key: string, hash: Hash) => hash(`next:${key}`);
const seal = (key: string, receiverId: string, hash: Hash) => hash(`match:${key}:${receiverId}`);

/** The fields to store when a person sets their PIN. */
export const startKeys = async (pin: string, salt: string, hash: Hash) => ({
  nextKey: await firstKey(pin, salt, hash),
  draws: 0,
});

/** The fields to store when a person has drawn `receiverId`. */
export const sealMatch = async (
  { nextKey, draws }: Pick<Participant, 'nextKey' | 'draws'>,
  receiverId: string,
  hash: Hash,
) => ({
  sealedMatch: await seal(nextKey, receiverId, hash),
  nextKey: await keyAfter(nextKey, hash),
  draws: draws + 1,
});

/** The one of `group` whom `giver` drew, or nothing when `pin` is not the giver's. */
export async function openMatch<Member extends { id: string }>(
  giver: Pick<Participant, 'salt' | 'draws' | 'sealedMatch'>,
  pin: string,
  group: readonly Member[],
  hash: Hash,
): Promise<Member | undefined> {
  let key = await firstKey(pin, giver.salt, hash);
  for (let draw = 1; draw < giver.draws; draw++) key = await keyAfter(key, hash);
  const seals = await Promise.all(group.map(({ id }) => seal(key, id, hash)));
  return group.find((_, index) => seals[index] === giver.sealedMatch);
}
