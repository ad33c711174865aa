import { usePreventRemove } from '@react-navigation/native';
import { useDialogs } from '../useDialogs';
import { useStack } from '../useStack';
import { useTexts } from '../useTexts';

/** Asks before the owner leaves with so many replies unrecorded. */
export function useUndecidedGuard(count: number) {
  const stack = useStack();
  const { confirm } = useDialogs();
  const { t } = useTexts();
  usePreventRemove(count > 0, async ({ data }) => {
    // A review that is under another hands its replies over to that one.
    const mayLeave =
      !stack.isFocused() ||
      (await confirm({
        title: t('givers.replies.leave.title', { count }),
        body: t('givers.replies.leave.body'),
        confirm: t('givers.replies.leave.confirm'),
      }));
    if (mayLeave) stack.dispatch(data.action);
  });
}
