import type { ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Column } from './Flex';
import { useContentPadding } from './insets';

/** Scrolling content that keeps the focused field, and its error, above the keyboard. */
export function Scroll({ children }: { children: ReactNode }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={64}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentPadding()}
    >
      <Column gap="fieldGap">{children}</Column>
    </KeyboardAwareScrollView>
  );
}
