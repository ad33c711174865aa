import type { Giving, Told } from '@/hooks/saved/useGiving';
import { useTexts } from '@/hooks/useTexts';
import type { SharedGift } from '@/types/sharedList';
import { Sheet } from '../ui/Sheet';
import { ChoiceForm } from './ChoiceForm';
import { SavedGift } from './SavedGift';
import { TellOutcome } from './TellOutcome';
import { TellOwner } from './TellOwner';

export type GivingStep =
  | { at: 'gift'; gift: SharedGift; startsGiving: boolean }
  | { at: 'listMoney' | 'name' }
  | { at: 'outcome'; told: Told };

type Props = {
  giving: Giving;
  step: GivingStep;
  onTold(told: Told): void;
  onSendAgain(): unknown;
  onClose(): void;
};

/** One sheet for all the steps of giving, so that it stays up from a choice to its outcome. */
export function GivingSheet({ giving, step, onTold, onSendAgain, onClose }: Props) {
  const { guest } = useTexts();
  const { owner } = giving;
  const form = { giving, onTold, onKept: onClose };

  function shown() {
    switch (step.at) {
      case 'gift':
        return {
          title: step.gift.name,
          body: <SavedGift {...form} gift={step.gift} startsGiving={step.startsGiving} />,
        };
      case 'listMoney':
        return { title: guest.pix.title, body: <ChoiceForm {...form} gift={undefined} /> };
      case 'name':
        return {
          title: guest.tell.button(owner),
          body: <TellOwner giving={giving} onTold={onTold} />,
        };
      case 'outcome':
        return {
          title: guest.tell.outcomes[step.told](owner)[0],
          body: (
            <TellOutcome
              giving={giving}
              told={step.told}
              onSendAgain={onSendAgain}
              onDone={onClose}
            />
          ),
        };
    }
  }

  const { title, body } = shown();
  return (
    <Sheet title={title} onClose={onClose}>
      {body}
    </Sheet>
  );
}
