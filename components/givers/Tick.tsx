import { StyleSheet } from 'react-native';
import { space } from '@/theme/metrics';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Txt } from '../ui/Txt';

type Props = {
  spokenLabel: string;
  label?: string;
  value: boolean;
  onChange(value: boolean): void;
};

export function Tick({ spokenLabel, label, value, onChange }: Props) {
  return (
    <Tappable
      role="checkbox"
      aria-checked={value}
      aria-label={spokenLabel}
      onPress={() => onChange(!value)}
      style={styles.tick}
    >
      <Icon
        name={value ? 'checkmark-circle' : 'ellipse-outline'}
        tone={value ? 'success' : 'outline'}
        size={24}
      />
      {label && (
        <Txt kind="label" tone="inkSoft">
          {label}
        </Txt>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tick: { flexDirection: 'row', alignItems: 'center', gap: space.section },
});
