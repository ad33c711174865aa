import { DateCard } from '@/components/dates/DateCard';
import { ReminderBanner } from '@/components/dates/ReminderBanner';
import { CardList } from '@/components/ui/CardList';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Page } from '@/components/ui/Page';
import { TopBar } from '@/components/ui/TopBar';
import { useNow } from '@/hooks/useNow';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { useToday } from '@/hooks/useToday';
import { useAppSelector } from '@/store/hooks';
import { sortedDates } from '@/store/selectors/dates';

const MINUTE_MS = 60_000;

export function SpecialDates() {
  const stack = useStack();
  const { t } = useTexts();
  const now = useNow(MINUTE_MS);
  const today = useToday();
  const dates = useAppSelector((state) => sortedDates(state, today));
  const add = () => stack.navigate('DateEditor', {});

  return (
    <Page fab={{ label: t('dates.add'), onPress: add }}>
      <TopBar title={t('dates.title')} />
      <CardList
        items={dates}
        keyOf={({ date }) => date.id}
        render={(item) => <DateCard {...item} now={now} />}
        header={<ReminderBanner hasDates={dates.length > 0} />}
        empty={
          <EmptyCard
            icon="calendar-outline"
            title={t('dates.empty.title')}
            body={t('dates.empty.body')}
            action={{ label: t('dates.empty.action'), onPress: add }}
          />
        }
      />
    </Page>
  );
}
