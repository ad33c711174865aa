import { useTexts } from '@/hooks/useTexts';
import { EmptyCard } from './EmptyCard';
import { Page } from './Page';
import { Scroll } from './Scroll';
import { TopBar } from './TopBar';

/** What a screen shows when its record has been deleted. */
export function Gone() {
  const { t } = useTexts();
  return (
    <Page>
      <TopBar title={t('common.appName')} />
      <Scroll>
        <EmptyCard icon="trash-outline" title={t('common.refused.missing')} />
      </Scroll>
    </Page>
  );
}
