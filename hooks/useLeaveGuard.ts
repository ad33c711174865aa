import { usePreventRemove } from '@react-navigation/native';
import type { RefObject } from 'react';
import { useDialogs } from './useDialogs';
import { useStack } from './useStack';
import { useTexts } from './useTexts';

/** Asks before changes are dropped. */
export function useLeaveGuard(isDirty: boolean, isSaved: RefObject<boolean>) {
  const stack = useStack();
  const { confirm } = useDialogs();
  const { t } = useTexts();
  usePreventRemove(isDirty, async ({ data }) => {
    const mayLeave =
      isSaved.current ||
      (await confirm({
        title: t('fields.discard.title'),
        body: t('fields.discard.body'),
        confirm: t('fields.discard.confirm'),
        cancel: t('fields.discard.cancel'),
        destructive: true,
      }));
    if (mayLeave) stack.dispatch(data.action);
  });
}
