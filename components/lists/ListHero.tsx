import type { ReactNode } from 'react';
import { useCountdown } from '@/hooks/useCountdown';
import { useTexts } from '@/hooks/useTexts';
import type { WishList } from '@/types/wishList';
import { Column, Row } from '../ui/Flex';
import { FoldedText } from '../ui/FoldedText';
import { Hero } from '../ui/Hero';
import { Icon } from '../ui/Icon';
import { useIsNarrow } from '../ui/insets';
import { Txt } from '../ui/Txt';
import { OccasionArt } from './OccasionArt';

type Props = {
  list: Pick<WishList, 'name' | 'occasion' | 'eventDate' | 'description'>;
  giftCount: number;
  /** Why the main action is due. */
  note?: string;
  /** The main action. */
  children?: ReactNode;
};

/** The head of one's own list, and of a friend's. */
export function ListHero({ list, giftCount, note, children }: Props) {
  const { t, date } = useTexts();
  const countdown = useCountdown();
  const isNarrow = useIsNarrow();
  const { eventDate, description } = list;
  return (
    <Hero
      title={list.name}
      subtitle={t('lists.giftCount', { count: giftCount })}
      art={<OccasionArt occasion={list.occasion} size={isNarrow ? 56 : 76} />}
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
      {note && (
        <Row gap="hair">
          <Icon name="sync" size={16} tone="onBrand" />
          <Txt kind="caption" tone="onBrand">
            {note}
          </Txt>
        </Row>
      )}
    </Hero>
  );
}
