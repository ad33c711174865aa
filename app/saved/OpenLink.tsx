import { useMemo } from 'react';
import { ReplyReview } from '@/components/givers/ReplyReview';
import { ListImport } from '@/components/saved/ListImport';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Page } from '@/components/ui/Page';
import { Scroll } from '@/components/ui/Scroll';
import { TopBar } from '@/components/ui/TopBar';
import { sortPaste } from '@/domain/givers/replies/sortPaste';
import { giftNumberIn } from '@/domain/share/giftAddress';
import { pasteProblem } from '@/hooks/givers/giverWords';
import { useLeave, type ScreenProps } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { useAppStore } from '@/store/hooks';

/** Where every link arrives, whether pasted, scanned or tapped. */
export function OpenLink({ route }: ScreenProps<{ text: string }>) {
  const store = useAppStore();
  const leave = useLeave();
  const texts = useTexts();
  const { t } = texts;
  const { text } = route.params;
  const paste = useMemo(() => sortPaste(text, store.getState().records.lists), [text, store]);
  if (paste.kind === 'several') return <ReplyReview key={text} links={paste.links} />;
  return (
    <Page>
      <TopBar title={t('saved.import')} />
      <Scroll>
        {paste.kind === 'list' ? (
          <ListImport list={paste.list} giftNumber={giftNumberIn(text)} />
        ) : (
          <EmptyCard
            icon="unlink-outline"
            title={t('saved.unchanged')}
            body={pasteProblem(paste.reason, texts)}
            action={{ label: t('common.close'), onPress: leave }}
          />
        )}
      </Scroll>
    </Page>
  );
}
