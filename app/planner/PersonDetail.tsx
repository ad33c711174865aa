import { BudgetSummary } from '@/components/planner/BudgetSummary';
import { PersonDates } from '@/components/planner/PersonDates';
import { PlannedGiftCard } from '@/components/planner/PlannedGiftCard';
import { Card } from '@/components/ui/Card';
import { CardList } from '@/components/ui/CardList';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Gone } from '@/components/ui/Gone';
import { Hero } from '@/components/ui/Hero';
import { Page } from '@/components/ui/Page';
import { ReadOnlyNotice } from '@/components/ui/ReadOnlyNotice';
import { RoundButton } from '@/components/ui/RoundButton';
import { TopBar } from '@/components/ui/TopBar';
import { useCommand } from '@/hooks/useCommand';
import { useDialogs } from '@/hooks/useDialogs';
import { useReadOnly } from '@/hooks/useReadOnly';
import { useLeave, useStack, type ScreenProps } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { remove } from '@/store/commands/commit';
import { useAppSelector } from '@/store/hooks';
import { plannedGiftsOf } from '@/store/selectors/planner';

export function PersonDetail({ route }: ScreenProps<{ personId: string }>) {
  const { personId } = route.params;
  const stack = useStack();
  const leave = useLeave();
  const { run } = useCommand();
  const { confirm } = useDialogs();
  const { t } = useTexts();
  const person = useAppSelector((state) => state.records.people[personId]);
  const gifts = useAppSelector((state) => plannedGiftsOf(state, personId));
  const limit = useReadOnly('people', personId);
  if (!person) return <Gone />;

  const add = () => stack.navigate('PlannedGiftEditor', { personId });
  const askToDelete = async () => {
    const isSure = await confirm({
      title: t('planner.person.deleteTitle', { name: person.name }),
      body: t('planner.person.deleteBody'),
      confirm: t('common.delete'),
      destructive: true,
    });
    if (isSure && run(remove('people', personId))) leave();
  };

  return (
    <Page fab={limit ? undefined : { label: t('planner.gift.add'), onPress: add }}>
      <TopBar onBrand title={t('planner.title')}>
        {!limit && (
          <RoundButton
            icon="create-outline"
            tone="onBrand"
            label={t('planner.person.edit')}
            onPress={() => stack.navigate('PersonEditor', { personId })}
          />
        )}
        <RoundButton
          icon="trash-outline"
          tone="onBrand"
          label={t('planner.person.delete')}
          onPress={askToDelete}
        />
      </TopBar>
      <CardList
        items={gifts}
        keyOf={({ id }) => id}
        render={(gift) => <PlannedGiftCard gift={gift} />}
        header={
          <>
            <Hero title={person.name} subtitle={t('lists.giftCount', { count: gifts.length })} />
            <ReadOnlyNotice limit={limit} />
            <Card>
              <BudgetSummary person={person} />
            </Card>
            <PersonDates personId={personId} />
          </>
        }
        empty={
          <EmptyCard
            icon="gift-outline"
            title={t('planner.noGifts.title')}
            body={t('planner.noGifts.body')}
            action={limit ? undefined : { label: t('planner.noGifts.action'), onPress: add }}
          />
        }
      />
    </Page>
  );
}
