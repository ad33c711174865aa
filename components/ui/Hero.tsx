import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/hooks/usePalette';
import { radius, space } from '@/theme/metrics';
import { Column, Row } from './Flex';
import { useIsNarrow } from './insets';
import { Txt } from './Txt';

type Props = {
  title: string;
  subtitle?: string;
  /** A drawing. It has a column of its own, so no title can run over it. */
  art?: ReactNode;
  children?: ReactNode;
  /** Inside the gutters, as a card. Otherwise it spans the screen below a brand `TopBar`. */
  inset?: boolean;
};

export function Hero({ title, subtitle, art, children, inset }: Props) {
  const styles = useStyles();
  const fitsLarge = title.length <= (useIsNarrow() ? 14 : 32);
  return (
    <View style={[styles.hero, !inset && styles.wide]}>
      <Row gap="cardGap">
        <Column fill gap="hair">
          <Txt kind={fitsLarge ? 'headline' : 'title'} tone="onBrand">
            {title}
          </Txt>
          {subtitle && (
            <Txt kind="note" tone="onBrand">
              {subtitle}
            </Txt>
          )}
        </Column>
        {art}
      </Row>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  hero: {
    gap: space.cardGap,
    padding: space.gutter,
    borderRadius: radius.hero,
    backgroundColor: colors.brand,
  },
  wide: {
    marginHorizontal: -space.gutter,
    paddingTop: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
}));
