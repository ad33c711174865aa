import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { Platform, TextInput, View, type LayoutChangeEvent } from 'react-native';
import { KEYBOARD_CLEARANCE } from './insets';
import { RevealContext, type Reveal } from './Revealed';

/** When `topKey` changes, as a sheet's title does at its next step, it goes back to its top. */
type Props = { topKey: string; children: ReactNode };

/**
 * A sheet's scrolling content. The sheet rises above the keyboard by itself, but a tall one can
 * only shrink, which would cut off the focused field.
 */
export function SheetScroll({ topKey, children }: Props) {
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const content = useRef<View>(null);
  const viewHeight = useRef(0);
  useEffect(() => void scroller.current?.scrollTo({ y: 0, animated: false }), [topKey]);

  const reveal = useCallback<Reveal>((part, { clearance, animated }) => {
    if (!content.current) return;
    part?.measureLayout(content.current, (_left, top, _width, height) => {
      // A part that is taller than the view shows its start.
      const y = Math.min(top, top + height + clearance - viewHeight.current);
      if (y > 0) scroller.current?.scrollTo({ y, animated });
    });
  }, []);

  function revealField({ nativeEvent: { layout } }: LayoutChangeEvent) {
    viewHeight.current = layout.height;
    reveal(focusedField(), { clearance: KEYBOARD_CLEARANCE, animated: false });
  }

  return (
    <BottomSheetScrollView
      ref={scroller}
      onLayout={revealField}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={content} collapsable={false}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </BottomSheetScrollView>
  );
}

const focusedField = () => (Platform.OS === 'web' ? null : TextInput.State.currentlyFocusedInput());
