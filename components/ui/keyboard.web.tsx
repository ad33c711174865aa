import type { ReactNode } from 'react';

// A browser keeps the focused field in view by itself, and tells nothing of its keyboard.
export { ScrollView as KeyboardAwareScrollView, KeyboardAvoidingView } from 'react-native';

export const KeyboardProvider = ({ children }: { children: ReactNode }) => children;

const HIDDEN = { isVisible: false, height: 0 };

export const useKeyboardState = <T,>(select: (state: typeof HIDDEN) => T) => select(HIDDEN);
