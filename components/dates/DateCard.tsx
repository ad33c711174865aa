import { toCalendarDate } from '@/domain/calendar';
import { nextReminder } from '@/domain/dates/reminders';
import type { DateWithNext } from '@/domain/dates/specialDates';
import { useCountdown } from '@/hooks/useCountdown';
import { useReminders } from '@/hooks/dates/useReminders';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Tag } from '../ui/Tag';
import { Txt } from '../ui/Txt';

export function DateCard({ date, next, now }: DateWithNext & { now: Date }) {
  const stack = useStack();
  const countdown = useCountdown();
  const { status = 'granted' } = useReminders();
  const { t, date: formatDate } = useTexts();
  const log = useAppSelector((state) => state.device.reminderLog);
  const person = useAppSelector((state) => state.records.people[date.personId ?? '']);
  const list = useAppSelector((state) => state.records.lists[date.listId ?? '']);
  const day = next ?? date.date;
  const reminder = nextReminder(date, log, now);
  const isOn = status === 'granted';

  return (
    <Card onPress={() => stack.navigate('DateEditor', { dateId: date.id })}>
      <Column>
        <Txt kind="subtitle">{date.title}</Txt>
        <Txt kind="note" tone="inkSoft">
          {formatDate(day)}
        </Txt>
      </Column>
      <Row wrap>
        <Tag icon="time-outline" tone={next ? 'brand' : 'inkSoft'} label={countdown(day)} />
        {date.yearly && <Tag icon="repeat" label={t('dates.yearlyTag')} />}
        {person && <Tag icon="person-outline" label={person.name} />}
        {list && <Tag icon="gift-outline" label={list.name} />}
      </Row>
      <Row>
        <Icon
          name={reminder && isOn ? 'notifications-outline' : 'notifications-off-outline'}
          size={16}
          tone="inkSoft"
        />
        <Txt kind="note" tone="inkSoft">
          {reminder
            ? t(isOn ? 'dates.reminds' : 'dates.wouldRemind', {
                date: formatDate(toCalendarDate(reminder.fireAt)),
              })
            : t('dates.noReminder')}
        </Txt>
      </Row>
    </Card>
  );
}
