import { hasRoom, LIMITS, type Limit } from '@/domain/limits';
import type { Command } from '@/store';
import type { Outcome, Refusal } from '@/store/commands/commit';
import { useAppStore } from '@/store/hooks';
import { useDialogs, type NoticeOptions } from './useDialogs';
import { useStack } from './useStack';
import { useTexts } from './useTexts';

type Undoable = { undoable: string; onSettled?(): void } & Pick<NoticeOptions, 'secondAction'>;

/** Runs commands for a screen, and tells the user when the store refuses one. */
export function useCommand() {
  const store = useAppStore();
  const stack = useStack();
  const { notify } = useDialogs();
  const { t } = useTexts();

  function explain(refusal: Refusal) {
    if (refusal.reason !== 'limit') {
      notify(t(`common.refused.${refusal.reason}`), { isError: true });
    } else if (store.getState().device.isPremium) {
      notify(t('common.refused.maximum', { max: LIMITS[refusal.limit].premium }), {
        isError: true,
      });
    } else {
      stack.navigate('Paywall', { limit: refusal.limit });
    }
  }

  /** Returns whether it was done. With `undoable`, shows that message with an Undo button. */
  function run(command: Command<Outcome>, options?: Undoable): boolean {
    const outcome = store.dispatch(command);
    if (!outcome.ok) explain(outcome);
    else if (options) {
      notify(options.undoable, {
        action: { label: t('common.undo'), onPress: () => run(outcome.undo) },
        secondAction: options.secondAction,
        onGone: options.onSettled,
      });
    }
    return outcome.ok;
  }

  /** Call before opening a form, so that the paywall comes before the typing. */
  function ensureRoom(limit: Limit, parentId?: string): boolean {
    const { records, device } = store.getState();
    const fits = hasRoom(records, device.isPremium, limit, parentId);
    if (!fits) explain({ ok: false, reason: 'limit', limit });
    return fits;
  }

  return { run, ensureRoom, explain };
}
