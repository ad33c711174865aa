import { View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { size, space } from '@/theme/metrics';
import { textStyles } from '@/theme/type';
import type { DateBoxProps } from './DateBox';
import { useBoxStyles } from './Labelled';

const INPUT = {
  flex: 1,
  minWidth: 0,
  height: size.field - 2,
  padding: `0 ${space.cardGap}px 0 0`,
  border: 0,
  background: 'none',
  font: `${textStyles.body.fontSize}px ${textStyles.body.fontFamily}`,
};

export function DateBox({ label, value, onChange }: DateBoxProps) {
  const colors = usePalette();
  return (
    <View style={useBoxStyles().box}>
      <input
        type="date"
        aria-label={label}
        max="9999-12-31"
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{ ...INPUT, color: value ? colors.ink : colors.inkHint }}
      />
    </View>
  );
}
