import { useArchive } from '@/hooks/lists/useArchive';
import { useCommand } from '@/hooks/useCommand';
import { useDialogs } from '@/hooks/useDialogs';
import { useReadOnly } from '@/hooks/useReadOnly';
import { useLeave, useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { deleteList } from '@/store/commands/lists';
import type { WishList } from '@/types/wishList';
import { Column } from '../ui/Flex';
import { MenuRow } from '../ui/Menu';
import { Sheet } from '../ui/Sheet';

type Props = {
  list: WishList;
  /** Absent where there is nothing to select. */
  onSelect?(): void;
  onDuplicate(): void;
  onClose(): void;
};

export function ListActionsSheet({ list, onSelect, onDuplicate, onClose }: Props) {
  const stack = useStack();
  const leave = useLeave();
  const { run, withRoom } = useCommand();
  const { confirm } = useDialogs();
  const { t } = useTexts();
  const isEditable = !useReadOnly('lists', list.id);
  const listId = list.id;
  const { archive, keepActive } = useArchive(listId);

  function toggleArchived() {
    onClose();
    if (list.archived) keepActive();
    else archive();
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
        {onSelect && (
          <MenuRow
            icon="checkmark-circle-outline"
            label={t('lists.selection.start')}
            onPress={onSelect}
          />
        )}
        <MenuRow
          icon="people-outline"
          label={t('givers.title')}
          onPress={() => stack.navigate('Givers', { listId })}
        />
        <MenuRow
          icon="cash-outline"
          label={t('payments.title')}
          onPress={() => stack.navigate('Payments', { listId })}
        />
        <MenuRow
          icon="copy-outline"
          label={t('lists.transfer.duplicate.title')}
          onPress={() => withRoom('lists', onDuplicate)}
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
