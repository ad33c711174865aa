import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { SaveFailureBar } from '@/components/shell/SaveFailureBar';
import { useDialogs } from '@/hooks/useDialogs';
import { useEntitlementSync } from '@/hooks/premium/useEntitlementSync';
import { useReminderSync } from '@/hooks/dates/useReminderSync';
import { useTexts } from '@/hooks/useTexts';
import { sweepPhotos } from '@/store/commands/photos';
import { eraseAll, saveBeforeBackground } from '@/store/commands/wholeState';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { Loaded } from '@/store/persistence/stateStorage';
import { RootNavigator } from '../RootNavigator';
import { Shell } from './Shell';

type Props = { origin: Loaded['origin'] };

/** The work that goes on whichever screen is in front. */
function Upkeep({ origin }: Props) {
  const dispatch = useAppDispatch();
  const { notify } = useDialogs();
  const { t } = useTexts();
  useEntitlementSync();
  useReminderSync();

  const onLaunch = useEffectEvent(() => {
    if (origin === 'lastGoodCopy') notify(t('shell.recovery.usedLastGoodCopy'), { isError: true });
    void dispatch(sweepPhotos());
  });
  useEffect(() => onLaunch(), []);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') void dispatch(saveBeforeBackground());
    });
    return () => subscription.remove();
  }, [dispatch]);

  return null;
}

export function RunningApp({ origin }: Props) {
  const dispatch = useAppDispatch();
  const appearance = useAppSelector((state) => state.preferences.appearance);
  const language = useAppSelector((state) => state.preferences.language);
  const lock = { firstRun: origin === 'firstRun', onErase: () => dispatch(eraseAll()) };
  return (
    <Shell appearance={appearance} language={language} lock={lock}>
      <Upkeep origin={origin} />
      <RootNavigator />
      <SaveFailureBar />
    </Shell>
  );
}
