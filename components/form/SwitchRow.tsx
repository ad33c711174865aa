import { View } from 'react-native';
import { themedStyles } from '@/hooks/usePalette';
import { radius, space } from '@/theme/metrics';
import { Column } from '../ui/Flex';
import { Tappable } from '../ui/Tappable';
import { Txt } from '../ui/Txt';

type Props = { label: string; hint?: string; value: boolean; onChange(value: boolean): void };

/** The whole row is the switch, since the knob alone is too small a target. */
export function SwitchRow({ label, hint, value, onChange }: Props) {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column fill>
        <Txt>{label}</Txt>
        {hint && (
          <Txt kind="caption" tone="inkHint">
            {hint}
          </Txt>
        )}
      </Column>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.knob} />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.cardGap },
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.inkHint },
  on: { alignItems: 'flex-end', backgroundColor: colors.brand },
  knob: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.card },
}));
