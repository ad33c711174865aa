import { useMemo, useState } from 'react';
import { TextBox } from '@/components/form/TextBox';
import { GiverCard } from '@/components/givers/GiverCard';
import { GiverTotals } from '@/components/givers/GiverTotals';
import { PasteRepliesButton } from '@/components/givers/PasteRepliesButton';
import { RenameSheet } from '@/components/givers/RenameSheet';
import { StatusSheet } from '@/components/givers/StatusSheet';
import { ThanksSheet } from '@/components/givers/ThanksSheet';
import { CardList } from '@/components/ui/CardList';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Row } from '@/components/ui/Flex';
import { Gone } from '@/components/ui/Gone';
import { Page } from '@/components/ui/Page';
import { useIsNarrow } from '@/components/ui/insets';
import { PillButton } from '@/components/ui/PillButton';
import { ReadOnlyNotice } from '@/components/ui/ReadOnlyNotice';
import { TopBar } from '@/components/ui/TopBar';
import { searchGivers } from '@/domain/givers/byPerson';
import { useReadOnly } from '@/hooks/useReadOnly';
import type { ScreenProps } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import { giftsOf } from '@/store/selectors/gifts';
import { giversOfList } from '@/store/selectors/givers';

/** With more people than this, the screen has a search. */
const FEW = 8;

/** Who gives what on one list, by person. */
export function Givers({ route }: ScreenProps<{ listId: string; search?: string }>) {
  const { listId, search = '' } = route.params;
  const { t } = useTexts();
  const isNarrow = useIsNarrow();
  const list = useAppSelector((state) => state.records.lists[listId]);
  const hasGifts = useAppSelector((state) => giftsOf(state, listId).length > 0);
  const givers = useAppSelector((state) => giversOfList(state, listId));
  const limit = useReadOnly('lists', listId);
  const [query, setQuery] = useState(search);
  const shown = useMemo(() => searchGivers(givers, query), [givers, query]);
  const [sheet, setSheet] = useState<{ kind: 'status' | 'thanks' | 'rename'; key?: string }>();
  if (!list) return <Gone />;

  const close = () => setSheet(undefined);
  const giver = sheet && givers.find(({ key }) => key === sheet.key);
  const header = (
    <>
      <ReadOnlyNotice limit={limit} />
      {givers.length > 0 && <GiverTotals givers={givers} listName={list.name} />}
      <Row wrap>
        <PasteRepliesButton />
        {hasGifts && (
          <PillButton
            grow
            small
            look="soft"
            icon={isNarrow ? undefined : 'megaphone-outline'}
            label={t('givers.status.action')}
            onPress={() => setSheet({ kind: 'status' })}
          />
        )}
      </Row>
      {(givers.length > FEW || query !== '' || search !== '') && (
        <TextBox
          label={t('givers.search')}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
        />
      )}
    </>
  );

  return (
    <Page>
      <TopBar title={t('givers.title')} />
      <CardList
        items={shown}
        keyOf={({ key }) => `person ${key}`}
        render={(item) => (
          <GiverCard
            giver={item}
            listId={listId}
            onThank={(key) => setSheet({ kind: 'thanks', key })}
            onRename={(key) => setSheet({ kind: 'rename', key })}
          />
        )}
        header={header}
        empty={
          givers.length > 0 ? (
            <EmptyCard icon="search-outline" title={t('givers.noMatch')} />
          ) : (
            <EmptyCard
              icon="people-outline"
              title={t('givers.empty.title')}
              body={t('givers.empty.body')}
            />
          )
        }
      />
      {sheet?.kind === 'status' && <StatusSheet list={list} onClose={close} />}
      {sheet?.kind === 'thanks' && giver && <ThanksSheet giver={giver} onClose={close} />}
      {sheet?.kind === 'rename' && giver && <RenameSheet giver={giver} onClose={close} />}
    </Page>
  );
}
