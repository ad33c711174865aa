import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DialogsContext, type Dialogs, type Question, type ToastSpot } from '@/hooks/useDialogs';
import { ConfirmSheet } from './ConfirmSheet';
import { ToastLayer } from './ToastLayer';
import { useToast } from './useToast';

const DOUBLE_TAP_MS = 350;

export function DialogHost({ children }: { children: ReactNode }) {
  const [question, setQuestion] = useState<Question>();
  const settle = useRef<(isConfirmed: boolean) => void>(undefined);
  const [offers, setOffers] = useState<{ spot: ToastSpot }[]>([]);
  const [isAbsorbing, setIsAbsorbing] = useState(false);
  const absorbSecondTap = useCallback(() => setIsAbsorbing(true), []);
  const { notify, height } = useToast(absorbSecondTap);

  // Timed from when the new screen is drawn, however long that took.
  useEffect(() => {
    if (!isAbsorbing) return;
    const timer = setTimeout(() => setIsAbsorbing(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isAbsorbing]);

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
      <BottomSheetModalProvider>
        {children}
        {question && <ConfirmSheet question={question} onAnswer={answer} />}
      </BottomSheetModalProvider>
      <ToastLayer spot={offer?.spot ?? 'top'} toastHeight={height} />
      {isAbsorbing && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </DialogsContext>
  );
}
