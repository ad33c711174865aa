import type { ReactNode } from 'react';

type Props = { firstRun: boolean; onErase(): Promise<boolean>; children: ReactNode };

export const LockGate = ({ children }: Props) => children;
