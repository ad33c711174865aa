import { ListCard } from '@/components/lists/ListCard';
import { Chips } from '@/components/ui/Chips';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Page } from '@/components/ui/Page';
import { ShortCardList } from '@/components/ui/ShortCardList';
import { TabHeader } from '@/components/ui/TabHeader';
import { useArchiveFilter } from '@/hooks/lists/useArchiveFilter';
import { useCommand } from '@/hooks/useCommand';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { useToday } from '@/hooks/useToday';
import { useAppSelector } from '@/store/hooks';
import { sortedLists } from '@/store/selectors/lists';

export function ListsTab() {
  const stack = useStack();
  const { withRoom } = useCommand();
  const { t } = useTexts();
  const today = useToday();
  const lists = useAppSelector((state) => sortedLists(state, today));
  const { shown, hasArchived, filter, choose } = useArchiveFilter(lists);
  const next = lists.find((list) => !list.archived && (list.eventDate ?? '') >= today);
  const create = () => withRoom('lists', () => stack.navigate('ListEditor', {}));

  return (
    <Page fab={{ label: t('lists.create'), onPress: create }}>
      <TabHeader title={t('lists.title')} subtitle={t('lists.subtitle')} />
      <ShortCardList
        items={shown}
        keyOf={(list) => list.id}
        render={(list) => <ListCard list={list} isNext={list === next} />}
        header={
          hasArchived && (
            <Chips
              label={t('lists.show')}
              value={filter}
              onChange={choose}
              choices={[
                { value: 'active', label: t('lists.active') },
                { value: 'archived', label: t('lists.archivedFilter'), icon: 'archive-outline' },
              ]}
            />
          )
        }
        empty={
          <EmptyCard
            icon="gift-outline"
            title={t(hasArchived ? 'lists.noneActive' : 'lists.empty.title')}
            body={t('lists.empty.body')}
            action={{ label: t('lists.empty.action'), onPress: create }}
          />
        }
      />
    </Page>
  );
}
