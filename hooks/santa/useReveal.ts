import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState, Keyboard } from 'react-native';
import { keepScreenPrivate } from '@/services/screenPrivacy';
import { revealMatch } from '@/store/commands/santa';
import { useAppDispatch } from '@/store/hooks';
import { useLeave } from '../useStack';

type Phase =
  | { step: 'asking'; problem?: 'wrongPin' | 'blocked' | 'noMatch' }
  | { step: 'showing'; name: string }
  | { step: 'over' };

/** One person's turn with the phone. The match is taken off the screen before the screen leaves. */
export function useReveal(participantId: string) {
  const dispatch = useAppDispatch();
  const leave = useEffectEvent(useLeave());
  const [phase, setPhase] = useState<Phase>({ step: 'asking' });
  const hide = () => setPhase({ step: 'over' });

  useEffect(() => keepScreenPrivate('match'), []);
  usePreventRemove(phase.step === 'showing', hide);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') setPhase({ step: 'over' });
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (phase.step === 'showing') Keyboard.dismiss();
    if (phase.step === 'over') leave();
  }, [phase.step]);

  async function tryPin(pin: string) {
    const match = await dispatch(revealMatch(participantId, pin)).catch(() => undefined);
    const next: Phase = match?.ok
      ? { step: 'showing', name: match.value }
      : { step: 'asking', problem: match?.reason ?? 'noMatch' };
    setPhase((current) => (current.step === 'asking' ? next : current));
  }

  return { phase, tryPin, hide };
}
