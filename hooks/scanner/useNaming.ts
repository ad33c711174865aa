import { useEffect, useEffectEvent, useState } from 'react';
import { isUnnamed } from '@/domain/scanner/unnamed';
import { tidy } from '@/domain/text';
import { patch } from '@/store/commands/commit';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { unnamedGiftsOf } from '@/store/selectors/scanner';
import { useCommand } from '../useCommand';
import { useLeave, useStack } from '../useStack';

/** Walks through the gifts that had no name when it began. Every way out of a step saves it. */
export function useNaming(listId: string) {
  const store = useAppStore();
  const stack = useStack();
  const leave = useLeave();
  const { run } = useCommand();
  const [ids] = useState(() => unnamedGiftsOf(store.getState(), listId).map(({ id }) => id));
  const [step, setStep] = useState(0);
  const [typed, setTyped] = useState('');
  const gift = useAppSelector((state) => state.records.gifts[ids[step] ?? '']);

  /** A blank box skips the gift. */
  function save() {
    const name = tidy(typed);
    return !gift || !name || name === gift.name || run(patch('gifts', gift.id, { name }));
  }

  function moveTo(target: number) {
    if (!save()) return;
    const shown = store.getState().records.gifts[ids[target] ?? ''];
    if (!shown) return leave();
    setStep(target);
    setTyped(isUnnamed(shown) ? '' : shown.name);
  }

  const saveOnLeaving = useEffectEvent(save);
  useEffect(() => stack.addListener('beforeRemove', () => void saveOnLeaving()), [stack]);

  return {
    gift,
    step,
    total: ids.length,
    typed,
    setTyped,
    next: () => moveTo(step + 1),
    previous: () => moveTo(step - 1),
  };
}
