import { useTexts } from '@/hooks/useTexts';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { deviceSlice } from '@/store/slices/device';
import { Notice } from '../ui/Notice';

/** Says that Premium ended, on every tab, until the user has read it. */
export function LapseNotice() {
  const dispatch = useAppDispatch();
  const { t } = useTexts();
  if (!useAppSelector((state) => state.device.hasUnreadLapse)) return null;
  const action = {
    label: t('premium.understood'),
    onPress: () => dispatch(deviceSlice.actions.lapseRead()),
  };
  return <Notice kind="warning" text={t('premium.ended')} action={action} />;
}
