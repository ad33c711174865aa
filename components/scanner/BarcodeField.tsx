import type { GiftForm } from '@/hooks/useGiftForm';

type Props = { form: GiftForm; listId: string; giftId: string };

export const BarcodeField: (props: Props) => null = () => null;
