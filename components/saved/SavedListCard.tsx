import { toCalendarDate } from '@/domain/calendar';
import { useCountdown } from '@/hooks/useCountdown';
import { useReadOnly } from '@/hooks/useReadOnly';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import type { SavedList } from '@/types/savedList';
import { ListSummaryCard } from '../lists/ListSummaryCard';
import { Tag } from '../ui/Tag';

export function SavedListCard({ saved }: { saved: SavedList }) {
  const stack = useStack();
  const { t, date } = useTexts();
  const countdown = useCountdown();
  const isReadOnly = useReadOnly('savedLists', saved.id) !== undefined;
  const { ownerName, eventDate, gifts } = saved.payload;
  const source = ownerName ? t('saved.listOf', { name: ownerName }) : t('saved.unsigned');
  const imported = t('saved.importedOn', {
    date: date(toCalendarDate(new Date(saved.importedAt))),
  });
  return (
    <ListSummaryCard
      list={saved.payload}
      summary={`${source}\n${imported}`}
      onPress={() => stack.navigate('SavedList', { savedListId: saved.id })}
    >
      <Tag icon="gift-outline" label={t('lists.giftCount', { count: gifts.length })} />
      {eventDate && <Tag icon="time-outline" label={countdown(eventDate)} />}
      {isReadOnly && <Tag tone="amber" icon="lock-closed" label={t('common.readOnlyTag')} />}
    </ListSummaryCard>
  );
}
