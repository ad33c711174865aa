import { View } from 'react-native';
import { themedStyles } from '@/hooks/usePalette';
import { radius, space } from '@/theme/metrics';
import { Column } from './Flex';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

const LOOKS = {
  info: { icon: 'information-circle-outline', tone: 'inkSoft' },
  success: { icon: 'checkmark-circle', tone: 'success' },
  warning: { icon: 'warning-outline', tone: 'amber' },
  error: { icon: 'alert-circle', tone: 'error' },
} as const;

type Props = {
  text: string;
  kind?: keyof typeof LOOKS;
  action?: { label: string; onPress(): void };
};

/** A message that stays on the page. */
export function Notice({ text, kind = 'info', action }: Props) {
  const styles = useStyles();
  return (
    <View role={kind === 'error' ? 'alert' : undefined} style={styles.notice}>
      <Icon name={LOOKS[kind].icon} tone={LOOKS[kind].tone} />
      <Column fill>
        <Txt kind="note">{text}</Txt>
        {action && (
          <Tappable onPress={action.onPress} style={styles.action}>
            <Txt kind="label" tone="brand">
              {action.label}
            </Txt>
          </Tappable>
        )}
      </Column>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    gap: space.tight,
    padding: space.cardGap,
    borderRadius: radius.field,
    backgroundColor: colors.tile,
  },
  action: { justifyContent: 'center', marginBottom: -space.tight },
}));
