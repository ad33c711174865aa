import { useEffect, useEffectEvent, useState } from 'react';
import { ListSummaryCard } from '@/components/lists/ListSummaryCard';
import { CardList } from '@/components/ui/CardList';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Page } from '@/components/ui/Page';
import { PillButton } from '@/components/ui/PillButton';
import { Tag } from '@/components/ui/Tag';
import { TopBar } from '@/components/ui/TopBar';
import { Txt } from '@/components/ui/Txt';
import { readOnlyLimit } from '@/domain/limits';
import { readPaste } from '@/domain/paste/product';
import { useCommand } from '@/hooks/useCommand';
import { useRecordId } from '@/hooks/useRecordId';
import { useStack, type ScreenProps } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { useToday } from '@/hooks/useToday';
import { saveList } from '@/store/commands/lists';
import { useAppStore } from '@/store/hooks';
import { giftsOf } from '@/store/selectors/gifts';
import { sortedLists } from '@/store/selectors/lists';
import { roomOn } from '@/store/selectors/paste';

const QUOTED_LENGTH = 300;

/** Finds a list for text that another app shared: the only one, or the one that the user picks. */
export function AddShared({ route }: ScreenProps<{ text: string }>) {
  const { text } = route.params;
  const store = useAppStore();
  const stack = useStack();
  const today = useToday();
  const newListId = useRecordId();
  const { run } = useCommand();
  const { t, language } = useTexts();
  const [lists] = useState(() => {
    const state = store.getState();
    return sortedLists(state, today)
      .filter(
        ({ id, archived }) =>
          !archived && !readOnlyLimit(state.records, state.device.isPremium, 'lists', id),
      )
      .map((list) => ({
        list,
        count: giftsOf(state, list.id).length,
        isFull: roomOn(state, list.id) === 0,
      }));
  });

  function addTo(listId: string) {
    if (!stack.isFocused()) return;
    stack.replace('ListDetail', { listId });
    if (typeof readPaste(text, language) === 'object')
      stack.push('GiftEditor', { listId, pasted: text });
    else stack.push('PasteList', { listId, text });
  }

  const newListName = t('paste.shared.newListName');

  function addToNewList() {
    const save = saveList(newListId, { name: newListName, occasion: 'other' });
    if (run(save, { onUnlocked: addToNewList })) addTo(newListId);
  }

  const takeOnlyList = useEffectEvent(
    () => lists.length === 1 && lists[0] && addTo(lists[0].list.id),
  );
  useEffect(() => void takeOnlyList(), []);

  return (
    <Page>
      <TopBar title={t('paste.shared.title')} />
      <CardList
        items={lists}
        keyOf={({ list }) => list.id}
        header={
          <Txt kind="note" tone="inkSoft" numberOfLines={3}>
            {text.slice(0, QUOTED_LENGTH).trim()}
          </Txt>
        }
        render={({ list, count, isFull }) => (
          <ListSummaryCard
            list={list}
            summary={t(`lists.occasions.${list.occasion}`)}
            onPress={() => addTo(list.id)}
          >
            <Tag icon="gift-outline" label={t('lists.giftCount', { count })} />
            {isFull && <Tag tone="amber" label={t('paste.shared.full')} />}
          </ListSummaryCard>
        )}
        empty={
          <EmptyCard
            icon="gift-outline"
            title={t('lists.noneActive')}
            body={t('paste.shared.noList', { name: newListName })}
            action={{ label: t('lists.empty.action'), onPress: addToNewList }}
          />
        }
        footer={
          lists.length > 0 ? (
            <PillButton
              look="soft"
              icon="add"
              label={t('paste.shared.newList')}
              onPress={addToNewList}
            />
          ) : undefined
        }
      />
    </Page>
  );
}
