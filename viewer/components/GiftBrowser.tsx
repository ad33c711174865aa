import { useEffect, useMemo, useState } from 'preact/hooks';
import { categoriesOf } from '../../domain/lists/categories';
import type { SharedGift } from '../../types/sharedList';
import { afterPaint } from '../afterPaint';
import { arrangeGifts, ORDERS, UNFILTERED, type Arrangement } from '../../domain/guest/arrange';
import { useTexts } from '../texts';
import { GiftCard } from './GiftCard';
import { Icon } from './Icon';

const SEARCH_FROM = 12;
const FIRST_BATCH = 30;
const LATER_BATCH = 300;

type Props = { gifts: SharedGift[]; onChoose: (gift: SharedGift) => void };

/** A long list paints its top at once, and the rest in batches that leave the page responsive. */
function GiftCards({ gifts, onChoose }: Props) {
  const [drawn, setDrawn] = useState({ gifts, count: FIRST_BATCH });
  const count = drawn.gifts === gifts ? drawn.count : FIRST_BATCH;
  useEffect(() => {
    if (count >= gifts.length) return undefined;
    return afterPaint(() => setDrawn({ gifts, count: count + LATER_BATCH }));
  }, [gifts, count]);
  // Preact skips an element that it has already drawn, so each batch costs only itself.
  const cards = useMemo(
    () => gifts.map((gift) => <GiftCard key={gift} gift={gift} onChoose={onChoose} />),
    [gifts, onChoose],
  );
  return <ul className="gifts">{cards.slice(0, count)}</ul>;
}

export function GiftBrowser({ gifts, onChoose }: Props) {
  const words = useTexts().t.gifts;
  const [arrangement, setArrangement] = useState<Arrangement>({ ...UNFILTERED, order: 'priority' });
  const categories = useMemo(() => categoriesOf(gifts), [gifts]);
  const shown = useMemo(() => arrangeGifts(gifts, arrangement), [gifts, arrangement]);
  const change = (part: Partial<Arrangement>) => setArrangement({ ...arrangement, ...part });

  if (gifts.length === 0) return <p className="empty">{words.none}</p>;
  return (
    <>
      <div className="toolbar">
        <h2 aria-live="polite">{words.count(shown.length)}</h2>
        {gifts.length >= SEARCH_FROM && (
          <label className="input search screen-only">
            <Icon name="search" />
            <input
              type="search"
              aria-label={words.search}
              placeholder={words.search}
              value={arrangement.search}
              onInput={(event) => change({ search: event.currentTarget.value })}
            />
          </label>
        )}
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
      {categories.length > 0 && (
        <div role="group" aria-label={words.category} className="chips categories screen-only">
          {['', ...categories].map((category) => (
            <button
              key={category}
              className="chip"
              aria-pressed={category === arrangement.category}
              onClick={() => change({ category })}
            >
              {category || words.all}
            </button>
          ))}
        </div>
      )}
      {shown.length > 0 ? (
        <GiftCards gifts={shown} onChoose={onChoose} />
      ) : (
        <div className="empty">
          <p>{words.noMatch}</p>
          <button className="plain" onClick={() => change(UNFILTERED)}>
            {words.showAll}
          </button>
        </div>
      )}
    </>
  );
}
