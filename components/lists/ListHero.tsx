import type { ReactNode } from 'react';
import { useCountdown } from '@/hooks/useCountdown';
import { useTexts } from '@/hooks/useTexts';
import type { WishList } from '@/types/wishList';
import { Row } from '../ui/Flex';
import { Hero } from '../ui/Hero';
import { Txt } from '../ui/Txt';

type Props = {
  list: Pick<WishList, 'name' | 'eventDate' | 'description'>;
  giftCount: number;
  /** The main action. */
  children?: ReactNode;
};

/** The head of one's own list, and of a friend's. */
export function ListHero({ list, giftCount, children }: Props) {
  const { t, date } = useTexts();
  const countdown = useCountdown();
  const facts = [
    list.eventDate && date(list.eventDate),
    t('lists.giftCount', { count: giftCount }),
  ];
  return (
    <Hero title={list.name} subtitle={facts.filter(Boolean).join(' · ')}>
      {list.description && <Txt tone="onBrand">{list.description}</Txt>}
      <Row spread wrap>
        {list.eventDate && (
          <Txt kind="title" tone="onBrand">
            {countdown(list.eventDate)}
          </Txt>
        )}
        {children}
      </Row>
    </Hero>
  );
}
