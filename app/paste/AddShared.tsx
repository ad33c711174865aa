import { Page } from '@/components/ui/Page';
import { TopBar } from '@/components/ui/TopBar';
import type { ScreenProps } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';

export function AddShared({ route }: ScreenProps<{ text: string }>) {
  const { t } = useTexts();
  return (
    <Page key={route.params.text}>
      <TopBar title={t('paste.title')} />
    </Page>
  );
}
