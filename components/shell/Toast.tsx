import { toast } from 'sonner-native';
import type { NoticeOptions } from '@/hooks/useDialogs';
import { themedStyles } from '@/hooks/usePalette';
import { radius, size, space } from '@/theme/metrics';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { PillButton } from '../ui/PillButton';
import { Txt } from '../ui/Txt';

type Props = {
  message: string;
  isError?: boolean;
  actions: NonNullable<NoticeOptions['action']>[];
};

function Toast({ message, isError, actions }: Props) {
  const styles = useStyles();
  return (
    <Row testID="toast" role={isError ? 'alert' : 'status'} style={styles.toast}>
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        tone={isError ? 'error' : 'success'}
      />
      <Row fill wrap gap="hair" style={styles.body}>
        <Txt kind="label" style={styles.message}>
          {message}
        </Txt>
        {actions.map(({ label, onPress }) => (
          <PillButton key={label} small look="plain" label={label} onPress={onPress} />
        ))}
      </Row>
    </Row>
  );
}

export function showToast(
  message: string,
  { isError, action, secondAction, onGone }: NoticeOptions = {},
) {
  let wasPressed = false;
  const actions = [secondAction, action]
    .filter((each) => each !== undefined)
    .map(({ label, onPress }) => ({
      label,
      onPress() {
        if (wasPressed) return;
        wasPressed = true;
        onPress();
        toast.dismiss(id);
      },
    }));
  const id = toast.custom(<Toast message={message} isError={isError} actions={actions} />, {
    // A repeated message replaces itself, but each Undo belongs to its own change.
    id: action ? undefined : message,
    duration: action || isError ? 6000 : 3000,
    onAutoClose: onGone,
    onDismiss: onGone,
  });
}

const useStyles = themedStyles((colors) => ({
  toast: {
    minHeight: size.field,
    marginHorizontal: space.gutter,
    paddingHorizontal: space.fieldGap,
    paddingVertical: space.hair,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.16)',
  },
  body: { justifyContent: 'flex-end' },
  message: { flexGrow: 1, flexBasis: 100, paddingVertical: space.hair },
}));
