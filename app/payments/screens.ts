import type { ScreenProps } from '@/hooks/useStack';

const Payments: (props: ScreenProps<{ listId: string }>) => null = () => null;
const GiftPayments: (props: ScreenProps<{ giftId: string }>) => null = () => null;

export const paymentScreens = { Payments, GiftPayments };
