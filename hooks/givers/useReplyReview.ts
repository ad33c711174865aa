import { useMemo, useState } from 'react';
import { planReplies } from '@/domain/givers/replies/planReplies';
import { replyIndexOf, type Answers, type Verdict } from '@/domain/givers/replies/verdict';
import type { Choices } from '@/domain/share/choices';
import { newId } from '@/services/ids';
import type { Command } from '@/store';
import type { Outcome } from '@/store/commands/commit';
import { recordReplies } from '@/store/commands/givers';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { useCommand } from '../useCommand';
import { useDialogs } from '../useDialogs';

/** The replies that one tap recorded. */
type Batch = { verdicts: Verdict[]; undo: Command<Outcome> };

export type ReviewRow = { verdict: Verdict; isDone: boolean };

const URGENCY: Partial<Record<Verdict['status'], number>> = { waiting: 4, readOnly: 3, ready: 1 };
const urgencyOf = ({ status, questions, notes }: Verdict) =>
  (URGENCY[status] ?? 0) + +(status === 'ready' && questions.length + notes.length > 0);

/** A paste's replies, from their verdicts through the owner's answers to recording and undoing. */
export function useReplyReview(replies: readonly Choices[]) {
  const store = useAppStore();
  const { run, explain } = useCommand();
  const { absorbSecondTap } = useDialogs();
  const records = useAppSelector((state) => state.records);
  const isPremium = useAppSelector((state) => state.device.isPremium);
  const [answers, setAnswers] = useState<Answers>({});
  const [batches, setBatches] = useState<Batch[]>([]);

  const { plan, rows } = useMemo(() => {
    const done = new Map(
      batches.flatMap(({ verdicts }) => verdicts.map((each) => [each.index, each])),
    );
    // An answer such as "another person" is spent once its reply is recorded.
    const open = Object.entries(answers).filter(([id]) => !done.has(replyIndexOf(id)));
    const circumstances = { records, isPremium, now: new Date(), seedId: newId() };
    const plan = planReplies(replies, Object.fromEntries(open), circumstances);
    const rows = plan.verdicts.map((verdict): ReviewRow => ({
      verdict: done.get(verdict.index) ?? verdict,
      isDone: done.has(verdict.index),
    }));
    return { plan, rows };
  }, [replies, answers, batches, records, isPremium]);

  // What needs the owner comes first. The order holds while they answer, so no card moves.
  const sorted = () =>
    rows
      .map(({ verdict, isDone }) => ({
        index: verdict.index,
        urgency: isDone ? 0.5 : urgencyOf(verdict),
      }))
      .sort((a, b) => b.urgency - a.urgency)
      .map(({ index }) => index);
  const [order, setOrder] = useState(() => ({ batches, indexes: sorted() }));
  if (order.batches !== batches) setOrder({ batches, indexes: sorted() });

  const open = (status: Verdict['status']) =>
    rows.flatMap(({ verdict, isDone }) => (!isDone && verdict.status === status ? verdict : []));
  const ready = open('ready');
  const isStale = () => store.getState().records !== plan.basis;
  const last = batches.at(-1);

  return {
    rows: order.indexes.flatMap((index) => rows[index] ?? []),
    ready,
    waiting: open('waiting').length,
    recorded: batches.flatMap(({ verdicts }) => verdicts),
    answer: (id: string, value: string) => setAnswers((given) => ({ ...given, [id]: value })),
    record() {
      if (isStale()) return;
      absorbSecondTap();
      const outcome = store.dispatch(recordReplies(plan));
      if (outcome.ok) setBatches([...batches, { verdicts: ready, undo: outcome.undo }]);
      else explain(outcome);
    },
    undo() {
      absorbSecondTap();
      if (last && !isStale() && run(last.undo)) setBatches(batches.slice(0, -1));
    },
  };
}
