import { personKey } from '../samePerson';
import { sureGift } from './findGift';
import { isMarked } from './repliesIn';
import type { Person } from './roster';
import type { Option } from './verdict';
import type { Worksheet } from './worksheet';

const MAX_CANDIDATES = 3;

/** The name to record a new guest under. Whoever they could be is put to the owner. */
export function findGiver(sheet: Worksheet): string | undefined {
  const { reply } = sheet;
  const roster = sheet.setting.draft.roster(sheet.listId);
  const ownName = () => roster.freeName(reply.guest, sheet.isOwn);
  if (reply.items.length === 0 || sheet.mark !== reply.mark) return ownName();

  const key = personKey(reply.guest);
  const places = new Set(reply.items.map(({ gift }) => gift && (sureGift(sheet, gift)?.id ?? '')));
  const weigh = (person: Person) => {
    const entries = [...person.entries.values()].filter((entry) => !sheet.isOwn(entry));
    const isNamesake = person.key === key;
    const overlaps = entries.some(({ giftId }) => places.has(giftId));
    // Two marks are two browsers, and so most likely two people, unless a surname agrees too.
    const hasOtherMark = isMarked(reply) && entries.some((entry) => isMarked(entry.reply));
    const isStranger = hasOtherMark && !(isNamesake && person.parts.rest.length > 0);
    const isWorthAsking = entries.length > 0 && (isNamesake || overlaps || !isStranger);
    const rank = 4 * +!isStranger + 2 * +isNamesake + +overlaps;
    return isWorthAsking ? [{ name: person.name, isNamesake, overlaps, isStranger, rank }] : [];
  };
  const candidates = roster
    .like(reply.guest)
    .flatMap(weigh)
    .sort((a, b) => b.rank - a.rank)
    .slice(0, MAX_CANDIDATES);
  const [best] = candidates;
  if (!best) return reply.guest;

  const isInDoubt = !best.isStranger && best.overlaps;
  const answer = sheet.ask({
    kind: 'person',
    name: candidates.map(({ name }) => name).join(', '),
    options: [
      ...candidates.map(({ name }): Option => ({ kind: 'samePerson', key: name, name })),
      { kind: 'otherPerson' },
    ],
    assumed:
      best.isNamesake && !best.isStranger ? 'samePerson' : isInDoubt ? undefined : 'otherPerson',
  });
  return answer && (answer.name ?? ownName());
}
