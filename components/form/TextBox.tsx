import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState, type ReactNode, type Ref } from 'react';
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
  };

/** A labelled text input. Inside a form, use `TextField`. */
export function TextBox({ label, hint, error, prefix, trailing, ...input }: TextBoxProps) {
  const styles = useBoxStyles();
  const colors = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet rises above the keyboard only for its own kind of input, which browsers cannot run.
  const isInSheet = useBottomSheetInternal(true) !== null && Platform.OS !== 'web';
  const Input = (isInSheet ? BottomSheetTextInput : TextInput) as typeof TextInput;
  return (
    <Labelled label={label} hint={hint} error={error}>
      <View style={[styles.box, isFocused && styles.focused, !!error && styles.invalid]}>
        {prefix && <Txt tone="inkSoft">{prefix}</Txt>}
        <Input
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.inkHint}
          cursorColor={colors.brand}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, input.multiline && styles.multiline]}
          {...input}
        />
        {trailing}
      </View>
    </Labelled>
  );
}
