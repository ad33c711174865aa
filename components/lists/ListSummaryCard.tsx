import type { ReactNode } from 'react';
import type { WishList } from '@/types/wishList';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Txt } from '../ui/Txt';
import { OccasionArt } from './OccasionArt';

type Props = {
  list: Pick<WishList, 'name' | 'occasion'>;
  summary: string;
  onPress(): void;
  /** Tags. */
  children: ReactNode;
};

export function ListSummaryCard({ list, summary, onPress, children }: Props) {
  return (
    <Card onPress={onPress}>
      <Row gap="cardGap">
        <OccasionArt occasion={list.occasion} size={56} tone="brand" />
        <Column fill>
          <Txt kind="subtitle">{list.name}</Txt>
          <Txt kind="note" tone="inkSoft">
            {summary}
          </Txt>
        </Column>
      </Row>
      <Row wrap>{children}</Row>
    </Card>
  );
}
