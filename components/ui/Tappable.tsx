import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { haptics } from '@/services/haptics';
import { size } from '@/theme/metrics';

type Props = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: ViewProps['style'];
  onPress(): void;
};

/** The base of every control: a 44-point target that shows and feels its press. */
export function Tappable({ style, onPress, disabled, ...rest }: Props) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => {
        haptics.tap();
        onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch },
  pressed: { transform: [{ scale: 0.97 }], opacity: 0.85 },
  disabled: { opacity: 0.5 },
});
