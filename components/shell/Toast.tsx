import { toast } from 'sonner-native';
import type { NoticeOptions } from '@/hooks/useDialogs';
import { themedStyles } from '@/hooks/usePalette';
import { radius, size, space } from '@/theme/metrics';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { PillButton } from '../ui/PillButton';
import { Txt } from '../ui/Txt';

function Toast({ message, isError, action }: NoticeOptions & { message: string }) {
  return (
    <Row role={isError ? 'alert' : 'status'} style={useStyles().toast}>
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        tone={isError ? 'error' : 'success'}
      />
      <Txt kind="label" fill>
        {message}
      </Txt>
      {action && <PillButton small look="plain" label={action.label} onPress={action.onPress} />}
    </Row>
  );
}

export function showToast(message: string, { isError, action, onGone }: NoticeOptions = {}) {
  let wasPressed = false;
  const once = action && {
    label: action.label,
    onPress() {
      if (wasPressed) return;
      wasPressed = true;
      action.onPress();
      toast.dismiss(id);
    },
  };
  const id = toast.custom(<Toast message={message} isError={isError} action={once} />, {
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
}));
