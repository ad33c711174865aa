import { useEffect } from 'react';
import { secondsBlocked, withClockCorrected } from '@/domain/pin';
import { patch } from '@/store/commands/commit';
import { useAppDispatch } from '@/store/hooks';
import type { Participant } from '@/types/santa';
import { useNow } from '../useNow';

/** Counts down the seconds until a participant may try a PIN again. */
export function usePinBlock(participant: Participant) {
  const dispatch = useAppDispatch();
  const now = useNow(1000);

  useEffect(() => {
    const corrected = withClockCorrected(participant, new Date());
    if (corrected !== participant) dispatch(patch('participants', participant.id, corrected));
  }, [dispatch, participant, now]);

  return secondsBlocked(participant, now);
}
