import { Page } from '@/components/ui/Page';
import { TopBar } from '@/components/ui/TopBar';
import type { ScreenProps } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';

export function Statement(_props: ScreenProps<{ listId?: string }>) {
  const { t } = useTexts();
  return (
    <Page>
      <TopBar title={t('statement.title')} />
    </Page>
  );
}
