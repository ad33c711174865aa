import type { Limit } from '@/domain/limits';
import type { ScreenProps } from '@/hooks/useStack';

const Paywall: (props: ScreenProps<{ limit?: Limit }>) => null = () => null;

export const premiumScreens = { Paywall };
