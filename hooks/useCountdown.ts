import { daysBetween } from '@/domain/calendar';
import { useTexts } from './useTexts';
import { useToday } from './useToday';

/** Words for how far away a date is: "Today", "In 12 days". */
export function useCountdown() {
  const { t } = useTexts();
  const today = useToday();
  return (date: string) => {
    const days = daysBetween(today, date);
    if (days === 0) return t('common.today');
    return days > 0 ? t('common.inDays', { count: days }) : t('common.daysAgo', { count: -days });
  };
}
