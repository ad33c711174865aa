import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import type { Credit } from '@/domain/statement/credit';
import { withChoice, type Review, type Use } from '@/domain/statement/review';
import { pickFile, sharedFile, type PickedFile } from '@/services/files';
import { creditsIn, type ReadFailure } from '@/services/statement';
import { settleStatement } from '@/store/commands/statement';
import { saveNow } from '@/store/commands/wholeState';
import { useAppStore } from '@/store/hooks';
import { reviewOf } from '@/store/selectors/statement';
import { fail } from '@/types/result';
import { useCommand } from '../useCommand';
import { useDialogs } from '../useDialogs';
import { useStack } from '../useStack';
import { useTexts } from '../useTexts';

type State =
  | { phase: 'choosing'; failure?: ReadFailure }
  | { phase: 'reading' }
  | { phase: 'reviewing'; credits: Credit[]; review: Review };

/** A statement from its file to the payments that it settles. It lives only in this state. */
export function useStatement(sharedUri?: string) {
  const store = useAppStore();
  const stack = useStack();
  const { run } = useCommand();
  const { absorbSecondTap } = useDialogs();
  const { t } = useTexts();
  const [state, setState] = useState<State>({ phase: sharedUri ? 'reading' : 'choosing' });

  const reviewing = (credits: Credit[]): State => ({
    phase: 'reviewing',
    credits,
    review: reviewOf(store.getState(), credits),
  });
  const refuse = (failure: ReadFailure = fail('unreadable')) =>
    setState({ phase: 'choosing', failure });

  async function read(file: PickedFile) {
    const credits = await creditsIn(file);
    if (credits.ok) setState(reviewing(credits.value));
    else refuse(credits);
  }

  const readShared = useEffectEvent((uri: string) => sharedFile(uri).then(read, () => refuse()));
  useEffect(() => void (sharedUri && readShared(sharedUri)), [sharedUri]);

  async function pick() {
    await store.dispatch(saveNow());
    const file = await pickFile().catch(() => refuse());
    if (!file) return;
    setState({ phase: 'reading' });
    await read(file);
  }

  const choose = useCallback((key: string, use: Use | undefined) => {
    setState((now) =>
      now.phase === 'reviewing'
        ? { ...now, review: { ...now.review, lines: withChoice(now.review.lines, key, use) } }
        : now,
    );
  }, []);

  function apply() {
    if (state.phase !== 'reviewing' || !stack.isFocused()) return;
    const ticked = state.review.lines.filter(({ isTicked }) => isTicked);
    const undoable = t('statement.marked', { count: ticked.length });
    absorbSecondTap();
    if (run(settleStatement(ticked), { undoable })) stack.goBack();
    else setState(reviewing(state.credits));
  }

  return { state, pick, choose, apply };
}
