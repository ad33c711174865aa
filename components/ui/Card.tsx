import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/hooks/usePalette';
import { radius, space } from '@/theme/metrics';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

type Props = {
  children: ReactNode;
  onPress?(): void;
  onLongPress?(): void;
  tight?: boolean;
  testID?: string;
  /** Makes the card a checkbox, with a tick before its content. */
  checked?: boolean;
};

/** With `onPress` the whole card is one button, so it must hold no other control. */
export function Card({ children, onPress, tight, checked, ...button }: Props) {
  const styles = useStyles();
  const style = [styles.card, tight && styles.tight];
  if (!onPress) return <View style={style}>{children}</View>;
  if (checked === undefined) {
    return (
      <Tappable style={style} onPress={onPress} {...button}>
        {children}
      </Tappable>
    );
  }
  return (
    <Tappable role="checkbox" aria-checked={checked} style={style} onPress={onPress} {...button}>
      <Row gap="cardGap">
        <Icon
          name={checked ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          tone={checked ? 'brand' : 'inkHint'}
        />
        <Column fill>{children}</Column>
      </Row>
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
