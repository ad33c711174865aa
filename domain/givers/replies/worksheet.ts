import type { RecordedReply } from '../../../types/recordedReply';
import type { Choices } from '../../share/choices';
import type { Entry } from '../entry';
import type { Draft } from './draft';
import { questionId, valueOf, type Answers, type Query, type Verdict } from './verdict';

export type Setting = {
  draft: Draft;
  answers: Answers;
  isPremium: boolean;
  now: Date;
  nextId(): string;
};

/** One reply while it is planned: its verdict so far, and what recording it would write. */
export class Worksheet {
  readonly verdict: Verdict;
  readonly written = new Map<string, Entry>();
  readonly deleted = new Map<string, Entry>();
  /** Differs from the reply's only for a namesake who sent the same release 1 reply. */
  mark: string;
  /** The guest's last recorded reply. */
  prior: RecordedReply | undefined;
  private loggedIds = new Set<string>();

  constructor(
    readonly setting: Setting,
    readonly reply: Choices,
    index: number,
    readonly listId: string,
  ) {
    this.mark = reply.mark;
    this.verdict = {
      index,
      reply,
      status: 'ready',
      listId,
      giver: reply.guest,
      lines: [],
      questions: [],
      notes: [],
      letDown: [],
    };
  }

  follow(prior: RecordedReply | undefined) {
    this.prior = prior;
    this.loggedIds = new Set(prior?.items.flatMap(({ recordIds }) => recordIds));
  }

  /** Puts a question to the owner, and gives the answer if there is one yet. */
  ask(query: Query, giftNumber = 0) {
    const id = questionId(this.verdict.index, giftNumber, query.kind);
    const answer =
      query.options.find((option) => valueOf(option) === this.setting.answers[id]) ??
      query.options.find(({ kind }) => kind === query.assumed);
    this.verdict.questions.push({ ...query, id, answer });
    if (!answer) this.verdict.status = 'waiting';
    return answer;
  }

  /** What the guest's log lists, unless another reply took it over. A moved entry has no source. */
  isOwn = ({ id, reply }: Entry) =>
    this.loggedIds.has(id) && (reply?.mark ?? this.mark) === this.mark;

  ownAmong = (recordIds: readonly string[] = []) =>
    recordIds.flatMap((id) => this.setting.draft.entry(id) ?? []).filter(this.isOwn);

  /** What this person has for a gift, or for the list, that this guest's replies did not make. */
  otherEntriesFor(gift?: { id: string; listId: string }) {
    const person = this.setting.draft.roster(gift?.listId ?? this.listId).named(this.verdict.giver);
    return [...(person?.entries.values() ?? [])].filter(
      (entry) => entry.giftId === gift?.id && !this.isOwn(entry) && !this.written.has(entry.id),
    );
  }

  write(entry: Entry) {
    this.written.set(entry.id, entry);
  }

  delete(entries: readonly Entry[]) {
    for (const entry of entries) this.deleted.set(entry.id, entry);
  }
}
