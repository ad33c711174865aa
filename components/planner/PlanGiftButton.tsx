import type { SharedGift } from '@/types/sharedList';

type Props = { shareId: string; ownerName?: string; gift: SharedGift };

export const PlanGiftButton: (props: Props) => null = () => null;
