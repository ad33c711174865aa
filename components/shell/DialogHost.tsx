import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { DialogsContext, type Dialogs, type Question, type ToastSpot } from '@/hooks/useDialogs';
import { SheetHost } from '../ui/SheetHost';
import { ConfirmSheet } from './ConfirmSheet';
import { TapShield } from './TapShield';
import { ToastLayer } from './ToastLayer';
import { useToast } from './useToast';

export function DialogHost({ children }: { children: ReactNode }) {
  const [question, setQuestion] = useState<Question>();
  const settle = useRef<(isConfirmed: boolean) => void>(undefined);
  const [offers, setOffers] = useState<{ spot: ToastSpot }[]>([]);
  const [shields, setShields] = useState(0);
  const absorbSecondTap = useCallback(() => setShields((count) => count + 1), []);
  const { notify, height, isUsed } = useToast(absorbSecondTap);

  const dialogs = useMemo<Dialogs>(
    () => ({
      notify,
      absorbSecondTap,
      confirm: (asked) =>
        new Promise((resolve) => {
          settle.current?.(false);
          settle.current = resolve;
          setQuestion(asked);
        }),
      offerToastSpot(spot) {
        const offer = { spot };
        setOffers((all) => [...all, offer]);
        return () => setOffers((all) => all.filter((other) => other !== offer));
      },
    }),
    [notify, absorbSecondTap],
  );

  function answer(isConfirmed: boolean) {
    settle.current?.(isConfirmed);
    setQuestion(undefined);
  }

  const offer = offers.find(({ spot }) => spot === 'top') ?? offers.at(-1);
  return (
    <DialogsContext value={dialogs}>
      <SheetHost>
        {children}
        {question && <ConfirmSheet question={question} onAnswer={answer} />}
      </SheetHost>
      {/* Only from the first toast, so that a launch does not pay for it. */}
      {isUsed && <ToastLayer spot={offer?.spot ?? 'top'} toastHeight={height} />}
      {shields > 0 && <TapShield key={shields} />}
    </DialogsContext>
  );
}
