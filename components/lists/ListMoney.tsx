import { useWindowDimensions } from 'react-native';
import { useAppSelector } from '@/store/hooks';
import { pixOf, type WishList } from '@/types/wishList';
import { ListPix } from '../payments/ListPix';
import { PaymentsSummary } from '../payments/PaymentsSummary';

/** The screen height from which a card can stand above the gifts and leave the first in sight. */
const ROOM_FOR = { summary: 660, pix: 780 };

/** The group payments and Premium's Pix panel: those that belong above the gifts, or below. */
export function ListMoney({ list, place }: { list: WishList; place: 'above' | 'below' }) {
  const { height } = useWindowDimensions();
  const isPremium = useAppSelector((state) => state.device.isPremium);
  const account = pixOf(list);
  const placeOf = (card: keyof typeof ROOM_FOR) => (height >= ROOM_FOR[card] ? 'above' : 'below');
  return (
    <>
      {placeOf('summary') === place && <PaymentsSummary listId={list.id} />}
      {placeOf('pix') === place && isPremium && account && <ListPix account={account} isPremium />}
    </>
  );
}
