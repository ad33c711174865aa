import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FAB } from 'react-native-paper';
import { themedStyles, usePalette } from '@/hooks/usePalette';
import { radius, space } from '@/theme/metrics';
import { useBottomInset } from './insets';

type Props = {
  children: ReactNode;
  /** The screen's main "add" action, as a floating button. */
  fab?: { label: string; onPress(): void };
};

/** A whole screen: a header, then a `Scroll` or a `CardList`. */
export function Page({ children, fab }: Props) {
  const styles = useStyles();
  const colors = usePalette();
  const bottom = useBottomInset() + space.fieldGap;
  return (
    <View style={styles.page}>
      {children}
      {fab && (
        <FAB
          icon="add"
          mode="flat"
          color={colors.onBrand}
          accessibilityLabel={fab.label}
          onPress={fab.onPress}
          theme={PILL}
          style={[styles.fab, { bottom }]}
        />
      )}
    </View>
  );
}

const PILL = { roundness: radius.pill };

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fab: {
    position: 'absolute',
    right: space.gutter,
    backgroundColor: colors.brand,
    // A ring, for when it floats over a hero of its own colour.
    boxShadow: `0 0 0 3px ${colors.page}`,
  },
}));
