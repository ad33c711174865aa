import { hasRoom, LIMITS, type Limit } from '@/domain/limits';
import type { Command } from '@/store';
import type { Outcome, Refusal } from '@/store/commands/commit';
import { useAppStore } from '@/store/hooks';
import { useDialogs, type NoticeOptions } from './useDialogs';
import { useStack } from './useStack';
import { useTexts } from './useTexts';

type Options = Pick<NoticeOptions, 'secondAction' | 'deleted'> & {
  /** A message to show with an Undo button. */
  undoable?: string;
  onSettled?(): void;
  /** How to go on if the command hits a free limit, and the user then buys Premium. */
  onUnlocked?(): void;
};

/** Runs commands for a screen, and tells the user when the store refuses one. */
export function useCommand() {
  const store = useAppStore();
  const stack = useStack();
  const { notify } = useDialogs();
  const { t } = useTexts();

  function offerPremium(limit: Limit, onUnlocked?: () => void) {
    // A double tap opens one paywall, and goes on once.
    if (!stack.isFocused()) return;
    stack.navigate('Paywall', { limit });
    const stopWaiting = stack.addListener('focus', () => {
      stopWaiting();
      if (store.getState().device.isPremium) onUnlocked?.();
    });
  }

  function explain(refusal: Refusal, onUnlocked?: () => void) {
    if (refusal.reason !== 'limit') {
      notify(t(`common.refused.${refusal.reason}`), { isError: true });
    } else if (store.getState().device.isPremium) {
      notify(t('common.refused.maximum', { max: LIMITS[refusal.limit].premium }), {
        isError: true,
      });
    } else {
      offerPremium(refusal.limit, onUnlocked);
    }
  }

  /** Returns whether it was done. */
  function run(command: Command<Outcome>, options?: Options): boolean {
    const outcome = store.dispatch(command);
    if (!outcome.ok) explain(outcome, options?.onUnlocked);
    else if (options?.undoable) {
      notify(options.undoable, {
        action: { label: t('common.undo'), onPress: () => run(outcome.undo) },
        secondAction: options.secondAction,
        deleted: options.deleted,
        onGone: options.onSettled,
      });
    }
    return outcome.ok;
  }

  /** Call before opening a form, so that the paywall comes before the typing. */
  function ensureRoom(limit: Limit, parentId?: string, onUnlocked?: () => void): boolean {
    const { records, device } = store.getState();
    const fits = hasRoom(records, device.isPremium, limit, parentId);
    if (!fits) explain({ ok: false, reason: 'limit', limit }, onUnlocked);
    return fits;
  }

  /** Does `action` now, or once the user has bought the room for it. */
  function withRoom(limit: Limit, action: () => void, parentId?: string) {
    if (ensureRoom(limit, parentId, action)) action();
  }

  return { run, ensureRoom, withRoom, explain };
}
