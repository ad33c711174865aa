import { PARTICIPANT_PIN_LENGTH, type Exclusion, type Participant } from '../../types/santa';
import { fold } from '../text';

export const isParticipantPin = (text: string) =>
  text.length === PARTICIPANT_PIN_LENGTH && /^\d+$/.test(text);

/** A match is only a name, so it must point to one person whatever its case or accents. */
export const isNameTaken = (group: readonly Participant[], id: string, name: string) =>
  group.some((other) => other.id !== id && fold(other.name) === fold(name));

export const excludedBy = (exclusions: readonly Exclusion[], giverId: string) =>
  exclusions.filter((pair) => pair.giverId === giverId).map((pair) => pair.receiverId);

export const findExclusion = (
  exclusions: readonly Exclusion[],
  giverId: string,
  receiverId: string,
) => exclusions.find((pair) => pair.giverId === giverId && pair.receiverId === receiverId);
