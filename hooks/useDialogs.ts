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
  /** Called when the toast goes, by time, by a swipe or by its action. */
  onGone?(): void;
};

export type Dialogs = {
  /** Asks in a sheet. False if the user cancels or closes it. */
  confirm(question: Question): Promise<boolean>;
  notify(message: string, options?: NoticeOptions): void;
};

export const DialogsContext = createContext<Dialogs | undefined>(undefined);

export function useDialogs(): Dialogs {
  const dialogs = use(DialogsContext);
  if (!dialogs) throw new Error('useDialogs needs a DialogHost above it.');
  return dialogs;
}
