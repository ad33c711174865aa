import { MatchCard } from '@/components/santa/MatchCard';
import { PinPrompt } from '@/components/santa/PinPrompt';
import { Gone } from '@/components/ui/Gone';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Scroll } from '@/components/ui/Scroll';
import { TopBar } from '@/components/ui/TopBar';
import { useReveal } from '@/hooks/santa/useReveal';
import type { ScreenProps } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';

export function SantaReveal({ route }: ScreenProps<{ participantId: string }>) {
  const { participantId } = route.params;
  const { t } = useTexts();
  const participant = useAppSelector((state) => state.records.participants[participantId]);
  const santa = useAppSelector((state) => state.records.santas[participant?.santaId ?? '']);
  const { phase, tryPin, hide } = useReveal(participantId);
  if (!participant) return <Gone />;

  return (
    <Page>
      <TopBar title={participant.name} />
      <Scroll>
        {phase.step === 'asking' && phase.problem === 'noMatch' && (
          <Notice kind="error" text={t('santa.reveal.noMatch')} />
        )}
        {phase.step === 'asking' && (
          <PinPrompt
            participant={participant}
            wasWrong={phase.problem === 'wrongPin'}
            onPin={tryPin}
          />
        )}
        {phase.step === 'showing' && (
          <MatchCard name={phase.name} budgetNote={santa?.budgetNote} onHide={hide} />
        )}
      </Scroll>
    </Page>
  );
}
