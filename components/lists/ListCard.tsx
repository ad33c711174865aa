import { memo } from 'react';
import { useCountdown } from '@/hooks/useCountdown';
import { useReadOnly } from '@/hooks/useReadOnly';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import { giftsOf } from '@/store/selectors';
import { hasChangedSinceShared, type WishList } from '@/types/wishList';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Hero } from '../ui/Hero';
import { IconTile } from '../ui/IconTile';
import { Tag } from '../ui/Tag';
import { Tappable } from '../ui/Tappable';
import { Txt } from '../ui/Txt';
import { OCCASION_ICONS } from './occasionIcons';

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
  const open = () => stack.navigate('ListDetail', { listId: list.id });
  const { eventDate } = list;
  const summary = [t(`lists.occasions.${list.occasion}`), eventDate && date(eventDate)]
    .filter(Boolean)
    .join(' · ');
  const tags = (
    <Row wrap>
      <Tag icon="gift-outline" label={t('lists.giftCount', { count })} />
      {eventDate && !isNext && <Tag icon="time-outline" label={countdown(eventDate)} />}
      {hasChangedSinceShared(list) && (
        <Tag tone="amber" icon="sync" label={t('lists.changedSinceShared')} />
      )}
      {isReadOnly && <Tag tone="amber" icon="lock-closed" label={t('common.readOnlyTag')} />}
    </Row>
  );

  if (isNext && eventDate) {
    return (
      <Tappable onPress={open}>
        <Hero inset title={list.name} subtitle={summary}>
          <Txt kind="display" tone="onBrand">
            {countdown(eventDate)}
          </Txt>
          {tags}
        </Hero>
      </Tappable>
    );
  }
  return (
    <Card onPress={open}>
      <Row gap="cardGap">
        <IconTile name={OCCASION_ICONS[list.occasion]} large />
        <Column fill>
          <Txt kind="subtitle">{list.name}</Txt>
          <Txt kind="note" tone="inkSoft">
            {summary}
          </Txt>
        </Column>
      </Row>
      {tags}
    </Card>
  );
});
