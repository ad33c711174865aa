import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FAB } from 'react-native-paper';
import { useDialogs } from '@/hooks/useDialogs';
import { themedStyles, usePalette } from '@/hooks/usePalette';
import { radius, size, space } from '@/theme/metrics';
import { Column } from './Flex';
import type { IconName } from './Icon';
import { useBottomInset } from './insets';
import { RoundButton } from './RoundButton';

type Action = { label: string; onPress(): void };

type Props = {
  children: ReactNode;
  /** The screen's main "add" action, as a floating button. */
  fab?: Action;
  /** Another way to add, as a smaller button above it. */
  secondFab?: Action & { icon: IconName };
  /** Controls that stay at the bottom. They clear the home bar, and toasts clear them. */
  footer?: ReactNode;
};

function ToastSpot({ floor, right }: { floor: number; right: number }) {
  const { offerToastSpot } = useDialogs();
  const isFocused = useIsFocused();
  useEffect(
    () => (isFocused ? offerToastSpot({ floor, right }) : undefined),
    [isFocused, offerToastSpot, floor, right],
  );
  return null;
}

/** A whole screen: a header, then a `Scroll` or a `CardList`. */
export function Page({ children, fab, secondFab, footer }: Props) {
  const styles = useStyles();
  const colors = usePalette();
  const inset = useBottomInset();
  const [height, setHeight] = useState(0);
  const bottom = footer ? space.tight : inset + space.fieldGap;
  return (
    <View style={styles.page}>
      <Column fill onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
        {children}
        {secondFab && (
          <View style={[styles.secondFab, { bottom: bottom + size.fab + space.cardGap }]}>
            <RoundButton {...secondFab} tone="brand" />
          </View>
        )}
        {fab && (
          <FAB
            icon="add"
            mode="flat"
            animated={false}
            color={colors.onBrand}
            accessibilityLabel={fab.label}
            onPress={fab.onPress}
            theme={PILL}
            style={[styles.fab, { bottom }]}
          />
        )}
      </Column>
      {footer && (
        <Column gap="tight" style={[styles.footer, { paddingBottom: inset + space.cardGap }]}>
          {footer}
        </Column>
      )}
      {height > 0 && (
        <ToastSpot
          floor={height - bottom}
          right={space.gutter + (fab ? size.fab + space.tight : 0)}
        />
      )}
    </View>
  );
}

const PILL = { roundness: radius.pill };

const useStyles = themedStyles((colors) => {
  // A ring, for when a button floats over something of its own colour.
  const floating = { position: 'absolute', boxShadow: `0 0 0 3px ${colors.page}` } as const;
  return {
    page: { flex: 1, backgroundColor: colors.page },
    fab: { ...floating, right: space.gutter, backgroundColor: colors.brand },
    secondFab: {
      ...floating,
      right: space.gutter + (size.fab - size.touch) / 2,
      borderRadius: radius.pill,
      backgroundColor: colors.brandTint,
    },
    footer: {
      paddingHorizontal: space.gutter,
      paddingTop: space.cardGap,
      borderTopWidth: 1,
      borderColor: colors.divider,
    },
  };
});
