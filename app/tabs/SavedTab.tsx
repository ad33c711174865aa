import { useState } from 'react';
import { SavedListCard } from '@/components/saved/SavedListCard';
import { LookUpEntry } from '@/components/scanner/LookUpEntry';
import { PasteLinkSheet } from '@/components/sheets/PasteLinkSheet';
import { CardList } from '@/components/ui/CardList';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Page } from '@/components/ui/Page';
import { RoundButton } from '@/components/ui/RoundButton';
import { TabHeader } from '@/components/ui/TabHeader';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import { sortedSavedLists } from '@/store/selectors/saved';

export function SavedTab() {
  const stack = useStack();
  const { t } = useTexts();
  const savedLists = useAppSelector(sortedSavedLists);
  const [isPasting, setIsPasting] = useState(false);
  // No paywall here: at the limit, a link may still be an update.
  const paste = () => setIsPasting(true);
  return (
    <Page fab={{ label: t('saved.import'), onPress: paste }}>
      <TabHeader title={t('saved.title')} subtitle={t('saved.subtitle')}>
        <RoundButton
          filled
          icon="scan-outline"
          label={t('scanner.title.saved')}
          onPress={() => stack.navigate('Scanner', {})}
        />
      </TabHeader>
      <CardList
        items={savedLists}
        keyOf={({ id }) => id}
        render={(saved) => <SavedListCard saved={saved} />}
        header={savedLists.length > 0 && <LookUpEntry />}
        empty={
          <EmptyCard
            icon="bookmark-outline"
            title={t('saved.empty.title')}
            body={t('saved.empty.body')}
            action={{ label: t('saved.empty.action'), onPress: paste }}
          />
        }
      />
      {isPasting && (
        <PasteLinkSheet title={t('saved.import')} onClose={() => setIsPasting(false)} />
      )}
    </Page>
  );
}
