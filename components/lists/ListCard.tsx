import { memo } from 'react';
import { isWrapUpDue } from '@/domain/lists/nextYear';
import { useCountdown } from '@/hooks/useCountdown';
import { useReadOnly } from '@/hooks/useReadOnly';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { useToday } from '@/hooks/useToday';
import { useAppSelector } from '@/store/hooks';
import { giftsOf } from '@/store/selectors/gifts';
import { hasChangedSinceShared, type WishList } from '@/types/wishList';
import { Column, Row } from '../ui/Flex';
import { Hero } from '../ui/Hero';
import { Tag } from '../ui/Tag';
import { Tappable } from '../ui/Tappable';
import { Txt } from '../ui/Txt';
import { ListSummaryCard } from './ListSummaryCard';
import { OccasionArt } from './OccasionArt';

/** `isNext` marks the list whose event comes first: it gets the hero card. */
export const ListCard = memo(function ListCard({
  list,
  isNext,
}: {
  list: WishList;
  isNext: boolean;
}) {
  const stack = useStack();
  const { t, date } = useTexts();
  const countdown = useCountdown();
  const count = useAppSelector((state) => giftsOf(state, list.id).length);
  const isReadOnly = useReadOnly('lists', list.id) !== undefined;
  const isOver = isWrapUpDue(list, useToday());
  const open = () => stack.navigate('ListDetail', { listId: list.id });
  const { eventDate } = list;
  const summary = [t(`lists.occasions.${list.occasion}`), eventDate && date(eventDate)]
    .filter(Boolean)
    .join(' · ');
  const tags = (
    <>
      <Tag icon="gift-outline" label={t('lists.giftCount', { count })} />
      {eventDate && !isNext && <Tag icon="time-outline" label={countdown(eventDate)} />}
      {isOver && <Tag tone="brand" icon="archive-outline" label={t('lists.wrapUp.tag')} />}
      {!isOver && !list.archived && hasChangedSinceShared(list) && (
        <Tag tone="amber" icon="sync" label={t('lists.changedSinceShared')} />
      )}
      {isReadOnly && <Tag tone="amber" icon="lock-closed" label={t('common.readOnlyTag')} />}
    </>
  );

  if (isNext && eventDate) {
    return (
      <Tappable onPress={open}>
        <Hero inset title={list.name} subtitle={summary}>
          <Row>
            <Column fill gap="tight">
              <Txt kind="title" tone="onBrand">
                {countdown(eventDate)}
              </Txt>
              <Row wrap>{tags}</Row>
            </Column>
            <OccasionArt occasion={list.occasion} size={72} />
          </Row>
        </Hero>
      </Tappable>
    );
  }
  return (
    <ListSummaryCard list={list} summary={summary} onPress={open}>
      {tags}
    </ListSummaryCard>
  );
});
