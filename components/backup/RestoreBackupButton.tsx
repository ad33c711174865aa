import type { SavedState } from '@/store/persistence/format';

type Props = { onRestore(data: Omit<SavedState, 'device'>): Promise<boolean> };

export const RestoreBackupButton: (props: Props) => null = () => null;
