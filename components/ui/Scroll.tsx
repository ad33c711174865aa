import type { ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import { Column } from './Flex';
import { KEYBOARD_CLEARANCE, useContentPadding } from './insets';
import { KeyboardAwareScrollView } from './keyboard';

/** A scroll view that keeps the focused field, and its error, above the keyboard. */
export const FieldScrollView = (props: ScrollViewProps) => (
  <KeyboardAwareScrollView
    bottomOffset={KEYBOARD_CLEARANCE}
    keyboardShouldPersistTaps="handled"
    {...props}
  />
);

/** A screen's scrolling content. */
export function Scroll({ children }: { children: ReactNode }) {
  return (
    <FieldScrollView contentContainerStyle={useContentPadding()}>
      <Column gap="fieldGap">{children}</Column>
    </FieldScrollView>
  );
}
