import { tiesOf } from '@/domain/lists/wanted';
import { deleteGifts } from '@/store/commands/lists';
import { holdPhotos } from '@/store/commands/photos';
import { useAppStore } from '@/store/hooks';
import type { Gift } from '@/types/gift';
import { useCommand } from '../useCommand';
import { useDialogs } from '../useDialogs';
import { useTexts } from '../useTexts';

/** Deletes gifts with one Undo, and asks first if givers or money would go. Gives whether it did. */
export function useDeleteGifts() {
  const store = useAppStore();
  const { run } = useCommand();
  const { confirm } = useDialogs();
  const { t, money } = useTexts();

  function lossesOf(ids: string[]) {
    const { claims, contributions } = tiesOf(store.getState().records, ids);
    const sums = { paid: 0, pledged: 0 };
    for (const { status, amount } of contributions) sums[status] += amount;
    return [
      sums.paid > 0 && t('givers.deletion.paid', { amount: money(sums.paid) }),
      sums.pledged > 0 && t('givers.deletion.pledged', { amount: money(sums.pledged) }),
      claims.length > 0 && t('lists.selection.losses.givers', { count: claims.length }),
    ].filter((loss) => loss !== false);
  }

  return async (gifts: readonly Gift[]) => {
    const ids = gifts.map(({ id }) => id);
    const count = ids.length;
    const losses = lossesOf(ids);
    const isSure =
      losses.length === 0 ||
      (await confirm({
        title: t('lists.selection.deleteTitle', { count }),
        body: [t('lists.selection.losses.intro'), ...losses].join('\n• '),
        confirm: t('common.delete'),
        destructive: true,
      }));
    // A second tap finds them gone.
    if (!isSure || !ids.some((id) => store.getState().records.gifts[id])) return false;
    return run(deleteGifts(ids), {
      undoable: t('lists.selection.deleted', { count }),
      deleted: count,
      onSettled: store.dispatch(holdPhotos(gifts.map(({ photoPath }) => photoPath))),
    });
  };
}
