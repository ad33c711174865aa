import { SantaCard } from '@/components/santa/SantaCard';
import { CardList } from '@/components/ui/CardList';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Page } from '@/components/ui/Page';
import { TabHeader } from '@/components/ui/TabHeader';
import { useCommand } from '@/hooks/useCommand';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import { sortedSantas } from '@/store/selectors/santa';

export function SantaTab() {
  const stack = useStack();
  const { withRoom } = useCommand();
  const { t } = useTexts();
  const santas = useAppSelector(sortedSantas);
  const create = () => withRoom('santas', () => stack.navigate('SantaEditor', {}));

  return (
    <Page fab={{ label: t('santa.create'), onPress: create }}>
      <TabHeader title={t('santa.title')} subtitle={t('santa.subtitle')} />
      <CardList
        items={santas}
        keyOf={({ id }) => id}
        render={(santa) => <SantaCard santa={santa} />}
        empty={
          <EmptyCard
            icon="shuffle"
            title={t('santa.empty.title')}
            body={t('santa.empty.body')}
            action={{ label: t('santa.empty.action'), onPress: create }}
          />
        }
      />
    </Page>
  );
}
