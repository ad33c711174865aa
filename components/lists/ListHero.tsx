import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useCountdown } from '@/hooks/useCountdown';
import { useTexts } from '@/hooks/useTexts';
import type { WishList } from '@/types/wishList';
import { Column, Row } from '../ui/Flex';
import { FoldedText } from '../ui/FoldedText';
import { Hero } from '../ui/Hero';
import { Txt } from '../ui/Txt';
import { OccasionArt } from './OccasionArt';

type Props = {
  list: Pick<WishList, 'name' | 'occasion' | 'eventDate' | 'description'>;
  giftCount: number;
  /** The main action. */
  children?: ReactNode;
};

/** The head of one's own list, and of a friend's. */
export function ListHero({ list, giftCount, children }: Props) {
  const { t, date } = useTexts();
  const countdown = useCountdown();
  const isNarrow = useWindowDimensions().width < 360;
  const { eventDate, description } = list;
  return (
    <Hero
      title={list.name}
      subtitle={t('lists.giftCount', { count: giftCount })}
      art={<OccasionArt occasion={list.occasion} size={isNarrow ? 60 : 76} />}
    >
      {description && <FoldedText text={description} tone="onBrand" />}
      {(eventDate || children) && (
        <Row spread wrap>
          {eventDate && (
            <Column>
              <Txt kind={isNarrow ? 'strong' : 'subtitle'} tone="onBrand">
                {countdown(eventDate)}
              </Txt>
              <Txt kind="caption" tone="onBrand">
                {date(eventDate)}
              </Txt>
            </Column>
          )}
          {children}
        </Row>
      )}
    </Hero>
  );
}
