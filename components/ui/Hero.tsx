import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/hooks/usePalette';
import { radius, space } from '@/theme/metrics';
import { Txt } from './Txt';

type Props = {
  title: string;
  subtitle?: string;
  children?: ReactNode;
  /** Inside the gutters, as a card. Otherwise it spans the screen below a brand `TopBar`. */
  inset?: boolean;
};

export function Hero({ title, subtitle, children, inset }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.hero, !inset && styles.wide]}>
      <Txt kind="headline" tone="onBrand">
        {title}
      </Txt>
      {subtitle && (
        <Txt kind="note" tone="onBrand">
          {subtitle}
        </Txt>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  hero: {
    gap: space.tight,
    padding: space.gutter,
    borderBottomLeftRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
    backgroundColor: colors.brand,
  },
  wide: { marginHorizontal: -space.gutter, paddingTop: space.hair },
}));
