import { Page } from '@/components/ui/Page';
import { TopBar } from '@/components/ui/TopBar';
import type { ScreenProps } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';

export function PasteList({ route }: ScreenProps<{ listId: string; text?: string }>) {
  const { t } = useTexts();
  return (
    <Page key={route.params.listId}>
      <TopBar title={t('paste.title')} />
    </Page>
  );
}
