import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { space } from '@/theme/metrics';
import { Column } from './Flex';
import { useContentPadding } from './insets';
import { ListCell } from './ListCell';
import { FieldScrollView } from './Scroll';

export type CardListProps<T> = {
  items: readonly T[];
  keyOf(item: T): string;
  /** Cards are recycled, so they keep no state of their own. */
  render(item: T): ReactElement;
  /** For lists of unlike rows, so that each is recycled as its own kind. */
  kindOf?(item: T): string;
  header?: ReactNode;
  /** When this changes, as a search's text does, the list goes back to its top. */
  topKey?: string;
  footer?: ReactElement;
  empty?: ReactElement;
};

// Holding the scroll position would hide a card that is added at the top.
const FOLLOW_CONTENT = { disabled: true };
// A browser takes every scroll for a drag, and would take the focus from a search that moves the list.
const DISMISS_KEYBOARD = Platform.OS === 'web' ? 'none' : 'on-drag';

/** A list of cards that draws only those in view. */
export function CardList<T>(props: CardListProps<T>) {
  const { items, keyOf, render, kindOf, header, footer, empty, topKey } = props;
  const list = useRef<FlashListRef<T>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [topKey]);
  return (
    <FlashList
      ref={list}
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
      ListEmptyComponent={empty && <View style={styles.spaced}>{empty}</View>}
      maintainVisibleContentPosition={FOLLOW_CONTENT}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={DISMISS_KEYBOARD}
      contentContainerStyle={useContentPadding()}
    />
  );
}

const styles = StyleSheet.create({ spaced: { paddingBottom: space.cardGap } });
