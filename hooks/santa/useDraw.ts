import { useState } from 'react';
import { drawSanta } from '@/store/commands/santa';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { Failure } from '@/types/result';
import { useCommand } from '../useCommand';
import { useDialogs } from '../useDialogs';
import { useTexts } from '../useTexts';

/** `problem` says why the last draw failed, until the participants or exclusions change. */
export function useDraw(santaId: string) {
  const dispatch = useAppDispatch();
  const { run } = useCommand();
  const { notify } = useDialogs();
  const { t } = useTexts();
  const records = useAppSelector((state) => state.records);
  const [failure, setFailure] = useState<{ reason: 'tooFew' | 'impossible'; records: object }>();

  async function draw() {
    const outcome = await dispatch(drawSanta(santaId)).catch(() => undefined);
    if (!outcome) notify(t('common.refused.invalid'), { isError: true });
    else if (outcome.ok) notify(t('santa.drawDone'));
    else if (isDrawFailure(outcome)) setFailure({ reason: outcome.reason, records });
    else run(() => outcome);
  }

  return { draw, problem: failure?.records === records ? failure.reason : undefined };
}

const isDrawFailure = (refusal: { reason: string }): refusal is Failure<'tooFew' | 'impossible'> =>
  refusal.reason === 'tooFew' || refusal.reason === 'impossible';
