import { useCommand } from '@/hooks/useCommand';
import { useDialogs } from '@/hooks/useDialogs';
import { useReadOnly } from '@/hooks/useReadOnly';
import { useLeave, useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { deleteList, setArchived } from '@/store/commands/lists';
import type { WishList } from '@/types/wishList';
import { Column } from '../ui/Flex';
import { MenuRow } from '../ui/Menu';
import { Sheet } from '../ui/Sheet';

export function ListActionsSheet({ list, onClose }: { list: WishList; onClose(): void }) {
  const stack = useStack();
  const leave = useLeave();
  const { run } = useCommand();
  const { confirm } = useDialogs();
  const { t } = useTexts();
  const isEditable = !useReadOnly('lists', list.id);
  const listId = list.id;

  function toggleArchived() {
    onClose();
    if (list.archived) run(setArchived(listId, false));
    else if (run(setArchived(listId, true), { undoable: t('lists.archived') })) leave();
  }

  async function askToDelete() {
    onClose();
    const isSure = await confirm({
      title: t('lists.deleteTitle', { name: list.name }),
      body: t('lists.deleteBody'),
      confirm: t('common.delete'),
      destructive: true,
    });
    if (isSure && run(deleteList(listId))) leave();
  }

  return (
    <Sheet title={list.name} onClose={onClose}>
      <Column>
        {isEditable && (
          <MenuRow
            icon="create-outline"
            label={t('lists.editTitle')}
            onPress={() => stack.navigate('ListEditor', { listId })}
          />
        )}
        <MenuRow
          icon="cash-outline"
          label={t('payments.title')}
          onPress={() => stack.navigate('Payments', { listId })}
        />
        <MenuRow
          icon="archive-outline"
          label={t(list.archived ? 'lists.unarchive' : 'lists.archive')}
          onPress={toggleArchived}
        />
        <MenuRow danger icon="trash-outline" label={t('lists.delete')} onPress={askToDelete} />
      </Column>
    </Sheet>
  );
}
