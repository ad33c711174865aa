import { createContext, use } from 'react';

export type Question = {
  title: string;
  body?: string;
  confirm: string;
  cancel?: string;
  destructive?: boolean;
};

export type NoticeOptions = {
  isError?: boolean;
  action?: { label: string; onPress(): void };
  secondAction?: NoticeOptions['action'];
  /** How many records the action brings back. Deletions in a row then share one toast and Undo. */
  deleted?: number;
  /** Called when the toast goes: by time, by a swipe, by its action or for another toast. */
  onGone?(): void;
};

/** Above an open sheet, or on a page's floor (measured from the top) and clear of its right side. */
export type ToastSpot = 'top' | { floor: number; right: number };

export type Dialogs = {
  /** Asks in a sheet. False if the user cancels or closes it. */
  confirm(question: Question): Promise<boolean>;
  /** Shows a toast, in place of any other. */
  notify(message: string, options?: NoticeOptions): void;
  /** Call when a tap takes its own control away, so that a double tap hits nothing in its place. */
  absorbSecondTap(): void;
  /** Says where toasts hide nothing, until the returned function is called. */
  offerToastSpot(spot: ToastSpot): () => void;
};

export const DialogsContext = createContext<Dialogs | undefined>(undefined);

export function useDialogs(): Dialogs {
  const dialogs = use(DialogsContext);
  if (!dialogs) throw new Error('useDialogs needs a DialogHost above it.');
  return dialogs;
}
