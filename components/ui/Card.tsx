import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/hooks/usePalette';
import { radius, space } from '@/theme/metrics';
import { Tappable } from './Tappable';

type Props = { children: ReactNode; onPress?(): void; tight?: boolean };

/** With `onPress` the whole card is one button, so it must hold no other control. */
export function Card({ children, onPress, tight }: Props) {
  const styles = useStyles();
  const style = [styles.card, tight && styles.tight];
  if (!onPress) return <View style={style}>{children}</View>;
  return (
    <Tappable style={style} onPress={onPress}>
      {children}
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: space.cardGap,
    padding: space.fieldGap,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  tight: { padding: space.cardGap },
}));
