import { entriesOfList } from '@/domain/givers/byPerson';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import { Row } from '../ui/Flex';
import { useIsNarrow } from '../ui/insets';
import { PillButton } from '../ui/PillButton';
import { PasteRepliesButton } from './PasteRepliesButton';

/** A list's way to its replies and givers. It shows once the list is shared or has a giver. */
export function GiversEntry({ listId }: { listId: string }) {
  const stack = useStack();
  const { t } = useTexts();
  const isNarrow = useIsNarrow();
  const isInUse = useAppSelector(
    ({ records }) =>
      records.lists[listId]?.sharedVersion !== undefined ||
      entriesOfList(records, listId).length > 0,
  );
  if (!isInUse) return null;
  return (
    <Row wrap>
      <PasteRepliesButton />
      <PillButton
        grow
        small
        look="soft"
        icon={isNarrow ? undefined : 'people-outline'}
        label={t('givers.title')}
        onPress={() => stack.navigate('Givers', { listId })}
      />
    </Row>
  );
}
