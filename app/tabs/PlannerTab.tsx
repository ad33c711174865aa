import { DatesEntry } from '@/components/dates/DatesEntry';
import { PersonCard } from '@/components/planner/PersonCard';
import { CardList } from '@/components/ui/CardList';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Page } from '@/components/ui/Page';
import { TabHeader } from '@/components/ui/TabHeader';
import { useCommand } from '@/hooks/useCommand';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import { sortedPeople } from '@/store/selectors/planner';

export function PlannerTab() {
  const stack = useStack();
  const { withRoom } = useCommand();
  const { t } = useTexts();
  const people = useAppSelector(sortedPeople);
  const add = () => withRoom('people', () => stack.navigate('PersonEditor', {}));

  return (
    <Page fab={{ label: t('planner.person.add'), onPress: add }}>
      <TabHeader title={t('planner.title')} subtitle={t('planner.subtitle')} />
      <CardList
        items={people}
        keyOf={({ id }) => id}
        render={(person) => <PersonCard person={person} />}
        header={<DatesEntry />}
        empty={
          <EmptyCard
            icon="wallet-outline"
            title={t('planner.empty.title')}
            body={t('planner.empty.body')}
            action={{ label: t('planner.empty.action'), onPress: add }}
          />
        }
      />
    </Page>
  );
}
