import {
  PARTICIPANT_PIN_LENGTH,
  type Exclusion,
  type Pair,
  type Participant,
} from '../../types/santa';
import { fold } from '../text';

export const isParticipantPin = (text: string) =>
  text.length === PARTICIPANT_PIN_LENGTH && /^\d+$/.test(text);

/** A match is only a name, so it must point to one person whatever its case or accents. */
export const isNameTaken = (group: readonly Participant[], id: string, name: string) =>
  group.some((other) => other.id !== id && fold(other.name) === fold(name));

export const findExclusion = (
  exclusions: readonly Exclusion[],
  giverId: string,
  receiverId: string,
) => exclusions.find((pair) => pair.giverId === giverId && pair.receiverId === receiverId);

export type PairRule = Pair & { bothWays: boolean };

/** One rule for each pair of people, in the group's order. */
export function pairRules(
  group: readonly Pick<Participant, 'id'>[],
  exclusions: readonly Exclusion[],
): PairRule[] {
  const stored = new Set(exclusions.map(({ giverId, receiverId }) => giverId + receiverId));
  return group.flatMap(({ id: giverId }, place) =>
    group.flatMap(({ id: receiverId }, otherPlace) => {
      const bothWays = stored.has(receiverId + giverId);
      const isListed = stored.has(giverId + receiverId) && (!bothWays || place < otherPlace);
      return isListed ? { giverId, receiverId, bothWays } : [];
    }),
  );
}
