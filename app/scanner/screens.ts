import type { ScreenProps } from '@/hooks/useStack';

const Scanner: (props: ScreenProps<{ listId?: string }>) => null = () => null;

export const scannerScreens = { Scanner };
