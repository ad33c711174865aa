import { StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { Text } from 'react-native-paper';
import { themedStyles } from '@/hooks/usePalette';
import type { Tone } from '@/theme/colors';
import { textStyles, type TextKind } from '@/theme/type';

type Props = TextProps & { kind?: TextKind; tone?: Tone; center?: boolean; fill?: boolean };

export function Txt({
  kind = 'body',
  tone = 'ink',
  center,
  fill,
  style,
  children,
  ...rest
}: Props) {
  const tones = useTones();
  return (
    <Text
      maxFontSizeMultiplier={kind === 'display' ? 1.4 : 2}
      style={[kinds[kind], tones[tone], center && styles.center, fill && styles.fill, style]}
      {...(rest.role === 'heading' && TOP_LEVEL)}
      {...rest}
    >
      {children}
    </Text>
  );
}

const TOP_LEVEL = { 'aria-level': 1 };
const kinds = StyleSheet.create(textStyles);
const styles = StyleSheet.create({ center: { textAlign: 'center' }, fill: { flex: 1 } });
const useTones = themedStyles(
  (colors) =>
    Object.fromEntries(
      Object.entries(colors).map(([tone, color]) => [tone, { color, flexShrink: 1, minWidth: 0 }]),
    ) as Record<Tone, TextStyle>,
);
