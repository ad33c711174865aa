import type { ComponentChildren } from 'preact';
import { barcodeSearchUrl } from '../../domain/barcode/search';
import { stillWanted } from '../../domain/givers/quantity';
import { costOf, sharesOf } from '../../domain/guest/gift';
import { progressOf } from '../../domain/payments/groupGift';
import { shopNameOf } from '../../domain/shops';
import { hostOf } from '../../domain/storeLink';
import { fold } from '../../domain/text';
import type { SharedGift } from '../../types/sharedList';
import { usePageTexts } from '../texts';

// What a gift's row and its sheet both show.

const LEAVES_NO_TRACE = { target: '_blank', rel: 'noopener noreferrer' };

type Props = { gift: SharedGift };

export function Price({ gift }: Props) {
  const { t, money } = usePageTexts();
  const cost = costOf(gift);
  return cost === undefined ? null : (
    <b className="price">
      {money(cost)}
      {gift.quantity && !gift.group && <small> {t.gift.each}</small>}
    </b>
  );
}

/** `children` is a badge that takes the place of the priority's. */
export function Details({ gift, children }: Props & { children?: ComponentChildren }) {
  const { t, roundMoney } = usePageTexts();
  const { priority, quantity, category, store, link } = gift;
  const shares = sharesOf(gift);
  const isStoreInLink = store && link && fold(store) === fold(shopNameOf(link) ?? '');
  const text = [category, !isStoreInLink && store].filter(Boolean).join(' · ');
  return (
    <p className="hint details">
      {children ||
        (priority !== 'medium' && (
          <b className={`badge ${priority}`}>{t.gift.priorities[priority]}</b>
        ))}
      {quantity && !gift.taken && <b>{t.gift.stillWanted(stillWanted(gift), quantity)}</b>}
      {shares && <b>{t.gift.shares(shares.total, roundMoney(shares.amount))}</b>}
      {text && <span>{text}</span>}
    </p>
  );
}

export function Progress({ gift: { group } }: Props) {
  const { t, roundMoney } = usePageTexts();
  if (!group) return null;
  const { percent } = progressOf(group);
  return (
    <div className="progress">
      <div role="progressbar" aria-label={t.gift.progress} aria-valuenow={percent}>
        <i style={{ width: `${percent}%` }} />
      </div>
      <span className="hint">{t.gift.paidOf(roundMoney(group.paid), roundMoney(group.goal))}</span>
      <b>{percent}%</b>
    </div>
  );
}

/** The store's name is anybody's to type, so the link is labelled with where it really leads. */
export function ShopLink({ gift: { link = '', name } }: Props) {
  const { t } = usePageTexts();
  const shop = shopNameOf(link) ?? hostOf(link);
  return shop ? (
    <a
      className="plain store"
      href={link}
      aria-label={`${t.gift.store} ${shop}: ${name}`}
      {...LEAVES_NO_TRACE}
    >
      {shop}
    </a>
  ) : null;
}

/** The digits are there to show in a shop. */
export function ProductSearch({ gift: { barcode } }: Props) {
  const { t } = usePageTexts();
  return barcode ? (
    <a className="plain barcode" href={barcodeSearchUrl(barcode)} {...LEAVES_NO_TRACE}>
      <u>{t.gift.searchProduct}</u> <span>{barcode}</span>
    </a>
  ) : null;
}
