import { useEffect, useMemo, useState } from 'preact/hooks';
import { arrangeGifts, ORDERS, UNFILTERED, type Arrangement } from '../../domain/guest/arrange';
import type { SharedGift, SharedList } from '../../types/sharedList';
import { afterPaint } from '../afterPaint';
import { isNewList } from '../links';
import { usePageTexts } from '../texts';
import type { Sheets } from '../useSheet';
import { Filters } from './Filters';
import { GiftCard } from './GiftCard';

/** More than a phone shows under the list's header. */
const FIRST_SCREEN = 6;
const FIRST_BATCH = 30;
const LATER_BATCH = 300;

/** `own` holds the numbers of the gifts that this guest gives. */
type Props = { own: number[]; onChoose: Sheets['show'] };

/** A long list paints its top at once, and the rest in batches that leave the page responsive. */
function GiftCards({ gifts, own, onChoose }: Props & { gifts: SharedGift[] }) {
  // Only a first visit is sure to start at the top: a reload or a filter keeps the reader's place.
  const [drawn, setDrawn] = useState({ gifts, count: isNewList ? FIRST_SCREEN : FIRST_BATCH });
  const count = drawn.gifts === gifts ? drawn.count : FIRST_BATCH;
  useEffect(() => {
    if (count >= gifts.length) return undefined;
    return afterPaint(() => setDrawn({ gifts, count: count + LATER_BATCH }));
  }, [gifts, count]);
  // Preact skips an element that it has already drawn, so each batch costs only itself.
  const cards = useMemo(
    () =>
      gifts.map((gift) => (
        <GiftCard key={gift} gift={gift} isOwn={own.includes(gift.number)} onChoose={onChoose} />
      )),
    [gifts, own, onChoose],
  );
  return <ul className="gifts">{cards.slice(0, count)}</ul>;
}

export function GiftBrowser({ list: { gifts, asOf }, ...props }: Props & { list: SharedList }) {
  const { t, date } = usePageTexts();
  const words = t.gifts;
  const [arrangement, setArrangement] = useState<Arrangement>({ ...UNFILTERED, order: 'priority' });
  const shown = useMemo(() => arrangeGifts(gifts, arrangement), [gifts, arrangement]);
  const change = (part: Partial<Arrangement>) => setArrangement({ ...arrangement, ...part });

  if (gifts.length === 0) return <p className="empty">{words.none}</p>;
  return (
    <>
      <Filters gifts={gifts} arrangement={arrangement} onChange={change} />
      <div className="toolbar">
        <h2 aria-live="polite">{words.count(shown.length)}</h2>
        <select
          className="chip screen-only"
          aria-label={words.sort}
          value={arrangement.order}
          onChange={(event) =>
            change({ order: ORDERS[event.currentTarget.selectedIndex] ?? 'priority' })
          }
        >
          {ORDERS.map((order) => (
            <option key={order} value={order}>
              {words.orders[order]}
            </option>
          ))}
        </select>
      </div>
      {shown.length > 0 ? (
        <GiftCards gifts={shown} {...props} />
      ) : (
        <div className="empty">
          <p>{words.noMatch}</p>
          <button className="plain" onClick={() => change(UNFILTERED)}>
            {words.showAll}
          </button>
        </div>
      )}
      <p className="hint">{t.asOf(date(asOf))}</p>
    </>
  );
}
