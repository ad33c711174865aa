import { personKey } from '@/domain/givers/samePerson';
import { skippedKey, type Absentee, type Candidate, type Share } from '@/domain/payments/split';
import type { Split } from '@/hooks/payments/useSplit';

export type PreviewRow = { key: string } & (
  | { kind: 'person'; candidate: Candidate; share: Share | undefined }
  | { kind: 'absentee'; absentee: Absentee }
  | { kind: 'skipped'; line: string }
  | { kind: 'heading'; of: 'absent' | 'skipped' }
  | { kind: 'difference' }
);

const under = (of: 'absent' | 'skipped', rows: PreviewRow[]): PreviewRow[] =>
  rows.length > 0 ? [{ kind: 'heading', key: `heading ${of}`, of }, ...rows] : [];

/** The preview from top to bottom. The people come first, so that no tap on one moves them. */
export function rowsOf({ candidates, skipped, plan, request }: Split): PreviewRow[] {
  const shares = new Map(request.people.map((person, at) => [person, plan.shares[at]]));
  const listed = new Set(candidates.map(({ person }) => personKey(person.name)));
  const keys = new Set(candidates.map(({ key }) => key));
  const absentees = candidates.length > 0 ? plan.absentees : [];
  const hasChoice = plan.asksPaidForMore || request.sparesPaid;
  return [
    ...candidates.map((candidate): PreviewRow => ({
      kind: 'person',
      key: `person ${candidate.key}`,
      candidate,
      share: shares.get(candidate.person),
    })),
    ...(hasChoice ? [{ kind: 'difference', key: 'difference' } as const] : []),
    ...under(
      'absent',
      absentees
        .filter(({ member }) => !listed.has(member.key))
        .map((absentee) => ({ kind: 'absentee', key: `absent ${absentee.member.key}`, absentee })),
    ),
    ...under(
      'skipped',
      skipped
        .filter((line) => !keys.has(skippedKey(line)))
        .map((line) => ({ kind: 'skipped', key: skippedKey(line), line })),
    ),
  ];
}
