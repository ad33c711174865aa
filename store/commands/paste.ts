import type { TextGift } from '@/domain/giftText';
import { addGifts } from './gifts';

export const addPastedGifts = (listId: string, rows: readonly { id: string; gift: TextGift }[]) =>
  addGifts(
    listId,
    rows.map(
      ({ id, gift: { position, ticked, unread, quantity, priority = 'medium', ...fields } }) => ({
        ...fields,
        id,
        priority,
        quantity: quantity > 1 ? quantity : undefined,
      }),
    ),
  );
