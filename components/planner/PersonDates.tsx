import { useCountdown } from '@/hooks/useCountdown';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { useToday } from '@/hooks/useToday';
import { useAppSelector } from '@/store/hooks';
import { sortedDates } from '@/store/selectors/dates';
import { MenuGroup, MenuRow } from '../ui/Menu';

/** The special dates that are linked to a person. */
export function PersonDates({ personId }: { personId: string }) {
  const stack = useStack();
  const countdown = useCountdown();
  const today = useToday();
  const { date: formatDate } = useTexts();
  const dates = useAppSelector((state) => sortedDates(state, today)).filter(
    ({ date }) => date.personId === personId,
  );
  if (dates.length === 0) return null;
  return (
    <MenuGroup>
      {dates.map(({ date, next = date.date }) => (
        <MenuRow
          key={date.id}
          icon="calendar-outline"
          label={date.title}
          detail={`${formatDate(next)} · ${countdown(next)}`}
          onPress={() => stack.navigate('DateEditor', { dateId: date.id })}
        />
      ))}
    </MenuGroup>
  );
}
