import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/metrics';
import { Column } from './Flex';
import { useContentPadding } from './insets';
import { ListCell } from './ListCell';
import { FieldScrollView } from './Scroll';

type Props<T> = {
  items: readonly T[];
  keyOf(item: T): string;
  /** Cards are recycled, so they keep no state of their own. */
  render(item: T): ReactElement;
  /** For lists of unlike rows, so that each is recycled as its own kind. */
  kindOf?(item: T): string;
  header?: ReactNode;
  footer?: ReactElement;
  empty?: ReactElement;
};

// Holding the scroll position would hide a card that is added at the top.
const FOLLOW_CONTENT = { disabled: true };

/** A list of cards that draws only those in view. */
export function CardList<T>({ items, keyOf, render, kindOf, header, footer, empty }: Props<T>) {
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderScrollComponent={FieldScrollView}
      CellRendererComponent={ListCell}
      renderItem={({ item }) => <View style={styles.spaced}>{render(item)}</View>}
      ListHeaderComponent={
        header ? (
          <Column gap="cardGap" style={styles.spaced}>
            {header}
          </Column>
        ) : undefined
      }
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      maintainVisibleContentPosition={FOLLOW_CONTENT}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={useContentPadding()}
    />
  );
}

const styles = StyleSheet.create({ spaced: { paddingBottom: space.cardGap } });
