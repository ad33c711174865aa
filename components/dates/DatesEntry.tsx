import { useCountdown } from '@/hooks/useCountdown';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { useToday } from '@/hooks/useToday';
import { useAppSelector } from '@/store/hooks';
import { sortedDates } from '@/store/selectors/dates';
import { MenuGroup, MenuRow } from '../ui/Menu';

/** The way to the special dates, showing the next one. */
export function DatesEntry() {
  const stack = useStack();
  const countdown = useCountdown();
  const today = useToday();
  const { t } = useTexts();
  const [first] = useAppSelector((state) => sortedDates(state, today));
  return (
    <MenuGroup>
      <MenuRow
        icon="calendar-outline"
        label={t('dates.title')}
        detail={first?.next ? `${first.date.title} · ${countdown(first.next)}` : t('dates.entry')}
        onPress={() => stack.navigate('SpecialDates')}
      />
    </MenuGroup>
  );
}
