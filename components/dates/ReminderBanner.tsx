import * as Linking from 'expo-linking';
import { useHandOff } from '@/hooks/useHandOff';
import { useReminders } from '@/hooks/dates/useReminders';
import { useTexts } from '@/hooks/useTexts';
import { Notice } from '../ui/Notice';

/** Says why no reminder will come, and offers the way to fix it. */
export function ReminderBanner({ hasDates }: { hasDates: boolean }) {
  const { status, sync, askPermission } = useReminders();
  const { attempt } = useHandOff();
  const { t } = useTexts();
  // Permission is first asked for when a date is saved.
  if (!status || status === 'granted' || (status === 'undetermined' && !hasDates)) return null;

  const actions = {
    undetermined: { label: t('dates.turnOn'), onPress: askPermission },
    denied: {
      label: t('dates.openSettings'),
      onPress: () => attempt(Linking.openSettings, t('dates.settingsFailed')),
    },
    failed: { label: t('common.retry'), onPress: sync },
    unavailable: undefined,
  };
  return <Notice kind="warning" text={t(`dates.banner.${status}`)} action={actions[status]} />;
}
