import { useMemo } from 'react';
import { ReplyReview } from '@/components/payments/ReplyReview';
import { ListImport } from '@/components/saved/ListImport';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Page } from '@/components/ui/Page';
import { Scroll } from '@/components/ui/Scroll';
import { TopBar } from '@/components/ui/TopBar';
import { readLink } from '@/domain/share';
import { useLeave, type ScreenProps } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';

/** Where every link arrives, whether pasted, scanned or tapped. */
export function OpenLink({ route }: ScreenProps<{ text: string }>) {
  const leave = useLeave();
  const { t } = useTexts();
  const { text } = route.params;
  const link = useMemo(() => readLink(text), [text]);
  const content = link.ok ? link.value : undefined;
  return (
    <Page>
      <TopBar title={t(content?.kind === 'reply' ? 'payments.reply.title' : 'saved.import')} />
      <Scroll>
        {content?.kind === 'list' && <ListImport list={content.list} />}
        {content?.kind === 'reply' && <ReplyReview reply={content.reply} />}
        {!link.ok && (
          <EmptyCard
            icon="unlink-outline"
            title={t('saved.unchanged')}
            body={t(`saved.linkErrors.${link.reason}`)}
            action={{ label: t('common.close'), onPress: leave }}
          />
        )}
      </Scroll>
    </Page>
  );
}
