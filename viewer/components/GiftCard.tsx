import { barcodeSearchUrl } from '../../domain/barcode/search';
import { hostOf } from '../../domain/storeLink';
import type { SharedGift } from '../../types/sharedList';
import { costOf, isSettled } from '../../domain/guest/gift';
import { useTexts } from '../texts';
import { Progress } from './Progress';

const LEAVES_NO_TRACE = { target: '_blank', rel: 'noopener noreferrer' };

type Props = { gift: SharedGift; onChoose: (gift: SharedGift) => void };

export function GiftCard({ gift, onChoose }: Props) {
  const { t, money } = useTexts();
  const { name, link, barcode, group } = gift;
  const settled = isSettled(gift);
  const cost = costOf(gift);
  const details = [gift.category, gift.store].filter(Boolean).join(' · ');
  // The store's name is anybody's to type, so the link is labelled with where it really leads.
  const host = link && hostOf(link);
  const action = group ? t.gift.chipIn : t.gift.give;

  return (
    <li className={settled ? 'card gift settled' : 'card gift'}>
      <div className="headline">
        <h3>{name}</h3>
        {cost !== undefined && <b className="price">{money(cost)}</b>}
      </div>
      <p className="hint details">
        {settled ? (
          <b className="badge done">{gift.taken ? t.gift.taken : t.gift.funded}</b>
        ) : (
          <b className={`badge ${gift.priority}`}>{t.gift.priorities[gift.priority]}</b>
        )}
        {details && <span>{details}</span>}
      </p>
      {gift.notes && <p className="typed notes">{gift.notes}</p>}
      {group && <Progress group={group} />}
      {barcode && (
        <a
          className="plain barcode"
          href={barcodeSearchUrl(barcode)}
          aria-label={`${t.gift.searchProduct} ${barcode}`}
          {...LEAVES_NO_TRACE}
        >
          {barcode}
        </a>
      )}
      <div className="actions">
        {host && (
          <a
            className="plain store"
            href={link}
            aria-label={`${t.gift.store} ${host}: ${name}`}
            {...LEAVES_NO_TRACE}
          >
            {host}
          </a>
        )}
        {!settled && (
          <button
            className={group ? 'button solid' : 'button'}
            aria-label={`${action}: ${name}`}
            onClick={() => onChoose(gift)}
          >
            {action}
          </button>
        )}
      </div>
    </li>
  );
}
