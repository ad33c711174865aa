import { themedStyles } from '@/hooks/usePalette';
import type { Tone } from '@/theme/colors';
import { radius } from '@/theme/metrics';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

type Props = { icon: IconName; label: string; onPress(): void; tone?: Tone; filled?: boolean };

export function RoundButton({ icon, label, onPress, tone, filled }: Props) {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} onPress={onPress} style={[styles.round, filled && styles.filled]}>
      <Icon name={icon} size={24} tone={tone} />
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  filled: { backgroundColor: colors.tile },
}));
