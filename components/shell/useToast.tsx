import { useCallback, useRef, useState } from 'react';
import { toast } from 'sonner-native';
import type { NoticeOptions } from '@/hooks/useDialogs';
import { useTexts } from '@/hooks/useTexts';
import { size } from '@/theme/metrics';
import { Toast } from './Toast';

/** Every toast has this id, so each one replaces the one before. */
const ID = 'toast';

/** Shows one toast at a time. `onAction` is told before any of its actions runs. */
export function useToast(onAction: () => void) {
  const { t } = useTexts();
  const [height, setHeight] = useState(size.toast);
  const [isUsed, setIsUsed] = useState(false);
  /** The notices that the toast stands for, newest first. Only deletions are ever several. */
  const showing = useRef<NoticeOptions[]>([]);

  const notify = useCallback(
    (message: string, options: NoticeOptions = {}) => {
      const { isError, action, secondAction } = options;
      setIsUsed(true);
      const release = () => showing.current.splice(0).forEach(({ onGone }) => onGone?.());
      if (!options.deleted || !showing.current[0]?.deleted) release();
      showing.current.unshift(options);
      const count = showing.current.reduce((sum, { deleted = 0 }) => sum + deleted, 0);

      const button = (label: string, act: (notice: NoticeOptions) => void) => ({
        label,
        onPress() {
          // Emptied first: a second press finds nothing, and the action may show its own toast.
          const notices = showing.current.splice(0);
          if (notices.length === 0) return;
          toast.dismiss(ID);
          onAction();
          notices.forEach(act);
          notices.forEach(({ onGone }) => onGone?.());
        },
      });
      const actions = [
        secondAction && button(secondAction.label, (notice) => notice.secondAction?.onPress()),
        action && button(action.label, (notice) => notice.action?.onPress()),
      ].filter((each) => each !== undefined);

      toast.custom(
        <Toast
          message={showing.current.length > 1 ? t('common.deletedMany', { count }) : message}
          isError={isError}
          actions={actions}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        />,
        {
          id: ID,
          duration: action || isError ? 6000 : 3000,
          onAutoClose: release,
          onDismiss: release,
        },
      );
    },
    [t, onAction],
  );

  return { notify, height, isUsed };
}
