import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { Txt } from '../ui/Txt';
import { Labelled, useBoxStyles, type FieldTexts } from './Labelled';

export type TextBoxProps = FieldTexts &
  Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
    ref?: Ref<TextInput>;
    prefix?: string;
    /** A button at the end of the box. */
    trailing?: ReactNode;
    /** One line high, but it grows with its text and keeps a paste's line breaks. */
    wraps?: boolean;
  };

const IS_WEB = Platform.OS === 'web';
const WRAPPING = { multiline: true, ...(IS_WEB && { rows: 1 }) };

/** A labelled text input. Inside a form, use `TextField`. */
export function TextBox({
  label,
  hint,
  error,
  prefix,
  trailing,
  wraps,
  ref,
  autoFocus,
  ...input
}: TextBoxProps) {
  const styles = useBoxStyles();
  const colors = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const box = useRef<TextInput & { focus(options?: FocusOptions): void }>(null);
  useImperativeHandle(ref, () => box.current as TextInput, []);
  // A browser's own `autoFocus` scrolls to a box whose sheet is still below the screen.
  useEffect(() => {
    if (autoFocus && IS_WEB) box.current?.focus({ preventScroll: true });
  }, [autoFocus]);
  // A sheet rises above the keyboard only for its own kind of input, which browsers cannot run.
  const isInSheet = useBottomSheetInternal(true) !== null && !IS_WEB;
  const Input = (isInSheet ? BottomSheetTextInput : TextInput) as typeof TextInput;
  return (
    <Labelled label={label} hint={hint} error={error}>
      <View style={[styles.box, isFocused && styles.focused, !!error && styles.invalid]}>
        {prefix && <Txt tone="inkSoft">{prefix}</Txt>}
        <Input
          ref={box}
          autoFocus={autoFocus && !IS_WEB}
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.inkHint}
          cursorColor={colors.ink}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, input.multiline && styles.multiline, wraps && styles.wrapping]}
          {...(wraps && WRAPPING)}
          {...input}
        />
        {trailing}
      </View>
    </Labelled>
  );
}
