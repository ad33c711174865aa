import { useRef } from 'react';
import { arrivalsOf, travellersOf, type Destination, type Transfer } from '@/domain/lists/transfer';
import { transferGifts } from '@/store/commands/lists';
import { useAppStore } from '@/store/hooks';
import { useCommand } from '../useCommand';
import { useDialogs } from '../useDialogs';
import { useLeave, useStack } from '../useStack';
import { useTexts } from '../useTexts';

/** Makes the transfer once, now or after Premium is bought for it, and says what it did. */
export function useTransfer(transfer: Transfer, onDone: () => void) {
  const store = useAppStore();
  const stack = useStack();
  const leave = useLeave();
  const { run } = useCommand();
  const { notify } = useDialogs();
  const { t } = useTexts();
  const isDone = useRef(false);
  const { kind } = transfer;

  function summary(to: Destination) {
    const { records } = store.getState();
    const count = arrivalsOf(records, transfer, to.id).length;
    const skipped = travellersOf(records, transfer).length - count;
    const done = t(`lists.transfer.${kind}.done`, { count });
    return skipped > 0 ? `${done} · ${t('lists.transfer.skipped', { count: skipped })}` : done;
  }

  return function sendTo(to: Destination) {
    if (isDone.current) return;
    const message = summary(to);
    isDone.current = run(transferGifts(transfer, to), {
      // A duplicate opens at once, and an Undo would delete the list on screen.
      undoable: kind === 'duplicate' ? undefined : message,
      onUnlocked: () => sendTo(to),
    });
    if (!isDone.current) return;
    onDone();
    if (kind === 'carry') leave();
    if (kind === 'duplicate') {
      notify(message);
      stack.replace('ListDetail', { listId: to.id });
    }
  };
}
