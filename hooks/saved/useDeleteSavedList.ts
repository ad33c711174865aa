import { remove } from '@/store/commands/commit';
import type { SavedList } from '@/types/savedList';
import { useCommand } from '../useCommand';
import { useDialogs } from '../useDialogs';
import { useTexts } from '../useTexts';

/** Asks first, and resolves to whether the list was deleted. */
export function useDeleteSavedList() {
  const { run } = useCommand();
  const { confirm } = useDialogs();
  const { t } = useTexts();
  return async ({ id, payload, giving }: SavedList) => {
    const isWanted = await confirm({
      title: t('lists.deleteTitle', { name: payload.name }),
      body: t(giving?.items.length ? 'saved.deleteGiving' : 'saved.deleteBody'),
      confirm: t('common.delete'),
      destructive: true,
    });
    return isWanted && run(remove('savedLists', id));
  };
}
