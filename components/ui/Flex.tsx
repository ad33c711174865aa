import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme/metrics';

type Props = ViewProps & { gap?: keyof typeof space; fill?: boolean };

export function Column({ gap, fill, style, ...rest }: Props) {
  return <View style={[gap && gaps[gap], fill && styles.fill, style]} {...rest} />;
}

export function Row({
  gap = 'tight',
  wrap,
  spread,
  style,
  ...rest
}: Props & { wrap?: boolean; spread?: boolean }) {
  const layout = [styles.row, wrap && styles.wrap, spread && styles.spread, style];
  return <Column gap={gap} style={layout} {...rest} />;
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);
const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
