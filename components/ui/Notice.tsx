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

/** Up to this many characters, the action stands beside the text. */
const ONE_LINE = 48;

type Props = {
  text: string;
  kind?: keyof typeof LOOKS;
  action?: { label: string; onPress(): void };
};

/** A message that stays on the page. */
export function Notice({ text, kind = 'info', action }: Props) {
  const styles = useStyles();
  const isOneLine = action && text.length + action.label.length <= ONE_LINE;
  return (
    <View
      role={kind === 'error' ? 'alert' : undefined}
      style={[styles.notice, isOneLine && styles.centred]}
    >
      <Icon name={LOOKS[kind].icon} tone={LOOKS[kind].tone} />
      <Column fill style={isOneLine && styles.line}>
        <Txt kind="note" fill={isOneLine}>
          {text}
        </Txt>
        {action && (
          <Tappable onPress={action.onPress} style={[styles.action, isOneLine && styles.beside]}>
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
  centred: { alignItems: 'center' },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.tight },
  action: { justifyContent: 'center', marginBottom: -space.tight },
  beside: { maxWidth: '50%', marginTop: -space.cardGap, marginBottom: -space.cardGap },
}));
