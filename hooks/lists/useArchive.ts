import { setArchived } from '@/store/commands/lists';
import { useAppStore } from '@/store/hooks';
import { useCommand } from '../useCommand';
import { useDialogs } from '../useDialogs';
import { useLeave } from '../useStack';
import { useTexts } from '../useTexts';

/** Archiving, from a list's own screen. Each answer takes its button away with it. */
export function useArchive(listId: string) {
  const store = useAppStore();
  const leave = useLeave();
  const { run } = useCommand();
  const { absorbSecondTap } = useDialogs();
  const { t } = useTexts();

  function archive() {
    if (store.getState().records.lists[listId]?.archived) return;
    absorbSecondTap();
    if (run(setArchived(listId, true), { undoable: t('lists.archived') })) leave();
  }
  function keepActive() {
    absorbSecondTap();
    run(setArchived(listId, false), { onUnlocked: keepActive });
  }
  return { archive, keepActive };
}
