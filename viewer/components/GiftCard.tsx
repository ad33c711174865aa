import { isSettled } from '../../domain/guest/gift';
import type { SharedGift } from '../../types/sharedList';
import { usePageTexts } from '../texts';
import type { Sheets } from '../useSheet';
import { Details, Price, ProductSearch, Progress, ShopLink } from './GiftParts';

type Props = { gift: SharedGift; isOwn: boolean; onChoose: Sheets['show'] };

export function GiftCard({ gift, isOwn, onChoose }: Props) {
  const words = usePageTexts().t.gift;
  const settled = !isOwn && isSettled(gift);
  const action = isOwn ? words.change : gift.group ? words.chipIn : words.give;
  const parts = [
    <Details key="details" gift={gift}>
      {isOwn ? (
        <b className="badge own">{words.yours}</b>
      ) : (
        settled && <b className="badge">{gift.taken ? words.taken : words.funded}</b>
      )}
    </Details>,
    gift.notes && <p className="typed notes folded">{gift.notes}</p>,
    gift.group && <Progress gift={gift} />,
    !settled &&
      (gift.link ? <ShopLink gift={gift} /> : gift.barcode && <ProductSearch gift={gift} />),
  ].filter(Boolean);
  // The last part shares a line with the button, which keeps the row compact.
  const last = parts.pop();

  return (
    <li className={settled ? 'card gift settled' : 'card gift'}>
      <div className="headline">
        <h3>{gift.name}</h3>
        <Price gift={gift} />
      </div>
      {parts}
      <div className="actions">
        {last}
        {!settled && (
          <button
            className="button"
            aria-label={`${action}: ${gift.name}`}
            onClick={() => onChoose({ gift: gift.number })}
          >
            {action}
          </button>
        )}
      </div>
    </li>
  );
}
