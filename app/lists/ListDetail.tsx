import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GiftCard } from '@/components/gifts/GiftCard';
import { GiftSheet } from '@/components/gifts/GiftSheet';
import { GiftChips } from '@/components/lists/GiftChips';
import { ListMoney } from '@/components/lists/ListMoney';
import { ListOverview } from '@/components/lists/ListOverview';
import { ListSheets, type ListSheet } from '@/components/lists/ListSheets';
import { ListTopBar } from '@/components/lists/ListTopBar';
import { SelectionBar } from '@/components/lists/SelectionBar';
import { CardList } from '@/components/ui/CardList';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Column } from '@/components/ui/Flex';
import { Gone } from '@/components/ui/Gone';
import { Page } from '@/components/ui/Page';
import { useGiftFilter } from '@/hooks/lists/useGiftFilter';
import { useSelection } from '@/hooks/lists/useSelection';
import { useCommand } from '@/hooks/useCommand';
import { useReadOnly } from '@/hooks/useReadOnly';
import { useStack, type ScreenProps } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import { size } from '@/theme/metrics';

export function ListDetail({ route }: ScreenProps<{ listId: string }>) {
  const { listId } = route.params;
  const stack = useStack();
  const { withRoom } = useCommand();
  const { t, guest } = useTexts();
  const list = useAppSelector((state) => state.records.lists[listId]);
  const isReadOnly = useReadOnly('lists', listId) !== undefined;
  const filter = useGiftFilter(listId);
  const { gifts, shown, search } = filter;
  const selection = useSelection(gifts);
  const [sheet, setSheet] = useState<ListSheet>();
  const [openGiftId, openGift] = useState('');
  const gift = useAppSelector((state) => state.records.gifts[openGiftId]);
  if (!list) return <Gone />;

  const isSearching = search !== undefined;
  const showsOnlyGifts = isSearching || selection.isFromMenu;
  const canAdd = !isReadOnly && !selection.ids && !isSearching;
  const add = () => withRoom('gifts', () => stack.navigate('GiftEditor', { listId }), listId);
  const scan = () => withRoom('gifts', () => stack.navigate('Scanner', { listId }), listId);
  const paste = {
    icon: 'clipboard-outline',
    label: t('paste.title'),
    onPress: () => stack.navigate('PasteList', { listId }),
  } as const;

  const empty =
    gifts.length > 0 ? (
      <EmptyCard
        icon="search"
        title={guest.gifts.noMatch}
        action={{ label: guest.gifts.showAll, onPress: filter.clear }}
      />
    ) : (
      <EmptyCard
        icon="sparkles-outline"
        title={t('gifts.empty.title')}
        body={t('gifts.empty.body')}
        action={canAdd ? { label: t('gifts.empty.action'), onPress: add } : undefined}
        secondAction={canAdd ? paste : undefined}
      />
    );

  return (
    <Page
      fab={canAdd ? { label: t('gifts.add'), onPress: add } : undefined}
      secondFab={canAdd && gifts.length > 0 ? paste : undefined}
      footer={
        selection.ids && <SelectionBar selection={selection} shown={shown} onOpen={setSheet} />
      }
    >
      <ListTopBar
        list={list}
        filter={filter}
        hasHero={!showsOnlyGifts}
        onScan={canAdd ? scan : undefined}
        onMore={() => setSheet('actions')}
      />
      <CardList
        items={shown}
        keyOf={({ id }) => id}
        render={(item) => (
          <GiftCard
            gift={item}
            checked={selection.ids?.has(item.id)}
            onOpen={openGift}
            onToggle={selection.toggle}
          />
        )}
        topKey={search ?? (selection.isFromMenu ? '' : undefined)}
        header={
          <>
            {!showsOnlyGifts && (
              <ListOverview list={list} giftCount={gifts.length} onOpen={setSheet} />
            )}
            <GiftChips filter={filter} />
          </>
        }
        footer={
          <Column gap="cardGap" style={styles.footer}>
            {!showsOnlyGifts && <ListMoney list={list} place="below" />}
          </Column>
        }
        empty={empty}
      />
      {sheet && (
        <ListSheets
          list={list}
          filter={filter}
          selection={selection}
          sheet={sheet}
          setSheet={setSheet}
        />
      )}
      {gift && <GiftSheet gift={gift} onClose={() => openGift('')} />}
    </Page>
  );
}

// The list's end clears the second floating button too.
const styles = StyleSheet.create({ footer: { paddingBottom: size.touch } });
