import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import { DialogsContext, type Dialogs, type Question } from '@/hooks/useDialogs';
import { ConfirmSheet } from './ConfirmSheet';
import { showToast } from './Toast';

/** Below the header, so that a toast never covers Back or Save. */
const TOAST_OFFSET = 64;

const TOAST_MOTION = { enter: FadeInUp.duration(200), exit: FadeOut.duration(150) };

export function DialogHost({ children }: { children: ReactNode }) {
  const { top } = useSafeAreaInsets();
  const [question, setQuestion] = useState<Question>();
  const settle = useRef<(isConfirmed: boolean) => void>(undefined);
  const dialogs = useMemo<Dialogs>(
    () => ({
      notify: showToast,
      confirm: (asked) =>
        new Promise((resolve) => {
          settle.current?.(false);
          settle.current = resolve;
          setQuestion(asked);
        }),
    }),
    [],
  );

  function answer(isConfirmed: boolean) {
    settle.current?.(isConfirmed);
    setQuestion(undefined);
  }

  return (
    <DialogsContext value={dialogs}>
      <BottomSheetModalProvider>
        {children}
        {question && <ConfirmSheet question={question} onAnswer={answer} />}
      </BottomSheetModalProvider>
      {/* Not in iOS's window overlay, which would show above the lock. */}
      <Toaster
        position="top-center"
        offset={top + TOAST_OFFSET}
        visibleToasts={2}
        animation={TOAST_MOTION}
        fullWindowOverlay={false}
      />
    </DialogsContext>
  );
}
