import { useState } from 'react';
import { triesLeft } from '@/domain/pin';
import { isParticipantPin } from '@/domain/santa/group';
import { usePinBlock } from '@/hooks/santa/usePinBlock';
import { useTexts } from '@/hooks/useTexts';
import type { Participant } from '@/types/santa';
import { TextBox } from '../form/TextBox';
import { Notice } from '../ui/Notice';
import { Txt } from '../ui/Txt';
import { PIN_INPUT } from './pinInput';

type Props = { participant: Participant; wasWrong: boolean; onPin(pin: string): void };

/** Hands over the PIN as soon as its last digit is typed. */
export function PinPrompt({ participant, wasWrong, onPin }: Props) {
  const { t } = useTexts();
  const [typed, setTyped] = useState('');
  const seconds = usePinBlock(participant);
  if (seconds > 0) return <Notice kind="error" text={t('santa.reveal.blocked', { seconds })} />;

  function type(text: string) {
    const digits = text.replace(/\D/g, '');
    const isComplete = isParticipantPin(digits);
    setTyped(isComplete ? '' : digits);
    if (isComplete) onPin(digits);
  }

  const wrongPin = t('santa.reveal.wrongPin', { count: triesLeft(participant) });
  return (
    <>
      <Txt tone="inkSoft">{t('santa.reveal.instruction')}</Txt>
      <TextBox
        {...PIN_INPUT}
        autoFocus
        label={t('santa.reveal.pin')}
        value={typed}
        onChangeText={type}
        error={wasWrong && participant.failedTries > 0 ? wrongPin : undefined}
      />
      <Txt kind="caption" tone="inkHint">
        {t('santa.reveal.forgot')}
      </Txt>
    </>
  );
}
