import { Fragment } from 'react';
import { CardList, type CardListProps } from './CardList';
import { Column } from './Flex';
import { Scroll } from './Scroll';

/** About two screens. */
const MAX_DRAWN_WHOLE = 8;

type Props<T> = Pick<CardListProps<T>, 'items' | 'keyOf' | 'render' | 'header' | 'empty'>;

/**
 * A list that is usually short. A few cards show sooner when drawn whole than when measured and
 * recycled. The header starts afresh as the list passes that size, so it must hold no field.
 */
export function ShortCardList<T>(props: Props<T>) {
  const { items, keyOf, render, header, empty } = props;
  if (items.length > MAX_DRAWN_WHOLE) return <CardList {...props} />;
  return (
    <Scroll>
      <Column gap="cardGap">
        {header}
        {items.map((item) => (
          <Fragment key={keyOf(item)}>{render(item)}</Fragment>
        ))}
        {items.length === 0 && empty}
      </Column>
    </Scroll>
  );
}
