import { StyleSheet, type ViewProps } from 'react-native';
import type { NoticeOptions } from '@/hooks/useDialogs';
import { PaletteContext, usePalette } from '@/hooks/usePalette';
import { palettes } from '@/theme/colors';
import { radius, size, space } from '@/theme/metrics';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { PillButton } from '../ui/PillButton';
import { Txt } from '../ui/Txt';
import { TapShield } from './TapShield';

type Props = Pick<ViewProps, 'onLayout'> & {
  message: string;
  isError?: boolean;
  actions: NonNullable<NoticeOptions['action']>[];
};

/** In the other theme's colours, so that it is not taken for one of the cards that it lies among. */
export function Toast({ message, isError, actions, onLayout }: Props) {
  const hasActions = actions.length > 0;
  const colors = usePalette() === palettes.dark ? palettes.light : palettes.dark;
  return (
    <PaletteContext value={colors}>
      <Row
        testID="toast"
        role={isError ? 'alert' : 'status'}
        onLayout={onLayout}
        style={[styles.toast, { backgroundColor: colors.card }]}
      >
        {isError && <Icon name="alert-circle" tone="error" />}
        <Row fill wrap gap="hair" style={styles.body}>
          <Txt kind="label" numberOfLines={hasActions ? 3 : undefined} style={styles.message}>
            {message}
          </Txt>
          {actions.map(({ label, onPress }) => (
            <PillButton key={label} small look="plain" label={label} onPress={onPress} />
          ))}
        </Row>
        {/* It may appear under a finger that is about to tap again. */}
        <TapShield key={message} />
      </Row>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: size.toast,
    paddingLeft: space.fieldGap,
    borderRadius: radius.card,
  },
  body: { justifyContent: 'flex-end', alignContent: 'center', rowGap: 0, paddingRight: space.hair },
  message: { flexGrow: 1, flexBasis: 88, paddingVertical: 6, paddingRight: space.hair },
});
