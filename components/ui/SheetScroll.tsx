import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, type ReactNode } from 'react';
import { Platform, TextInput, View, type LayoutChangeEvent } from 'react-native';
import { KEYBOARD_CLEARANCE } from './insets';

/**
 * A sheet's scrolling content. The sheet rises above the keyboard by itself, but a tall one can
 * only shrink, which would cut off the focused field.
 */
export function SheetScroll({ children }: { children: ReactNode }) {
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const content = useRef<View>(null);

  function revealField({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (!content.current) return;
    focusedField()?.measureLayout(content.current, (_left, top, _width, height) => {
      // A field that is taller than the view shows its start.
      const y = Math.min(top, top + height + KEYBOARD_CLEARANCE - layout.height);
      if (y > 0) scroller.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <BottomSheetScrollView
      ref={scroller}
      onLayout={revealField}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={content} collapsable={false}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

const focusedField = () =>
  Platform.OS === 'web' ? undefined : TextInput.State.currentlyFocusedInput();
