import { useRef, useState } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { themedStyles, usePalette } from '@/hooks/usePalette';
import { radius, space } from '@/theme/metrics';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

const INK = {
  solid: 'onBrand',
  soft: 'ink',
  plain: 'brand',
  danger: 'onBrand',
  inverse: 'brand',
} as const;

type Props = {
  label: string;
  /** While a returned promise is pending, the button spins and takes no second press. */
  onPress(): unknown;
  look?: keyof typeof INK;
  icon?: IconName;
  small?: boolean;
  /** Shares a `Row` with its neighbours. */
  grow?: boolean;
  disabled?: boolean;
  /** For screen readers, where the label alone does not say which record is meant. */
  spokenLabel?: string;
};

export function PillButton(props: Props) {
  const { label, onPress, look = 'solid', icon, small, grow, disabled, spokenLabel } = props;
  const styles = useStyles();
  const colors = usePalette();
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useRef(false);

  function press() {
    if (isRunning.current) return;
    const work = onPress();
    if (!(work instanceof Promise)) return;
    isRunning.current = true;
    setIsBusy(true);
    void work.finally(() => {
      isRunning.current = false;
      setIsBusy(false);
    });
  }

  return (
    <Tappable
      onPress={press}
      disabled={disabled}
      aria-label={spokenLabel}
      aria-busy={isBusy}
      style={[styles.pill, styles[look], small && styles.small, grow && styles.grow]}
    >
      {icon && !isBusy && <Icon name={icon} tone={INK[look]} size={18} />}
      {icon && isBusy && <ActivityIndicator size={18} color={colors[INK[look]]} aria-hidden />}
      <Txt kind={small ? 'label' : 'strong'} tone={INK[look]} center>
        {label}
      </Txt>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight,
    maxWidth: '100%',
    paddingHorizontal: space.gutter,
    paddingVertical: space.cardGap,
    borderRadius: radius.pill,
  },
  small: { paddingHorizontal: space.fieldGap, paddingVertical: space.tight },
  grow: { flexGrow: 1 },
  solid: { backgroundColor: colors.brand },
  soft: { backgroundColor: colors.tile },
  plain: { paddingHorizontal: space.tight },
  danger: { backgroundColor: colors.error },
  inverse: { backgroundColor: colors.page },
}));
