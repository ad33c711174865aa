import { useMemo } from 'preact/hooks';
import {
  CHIPS_FROM,
  mixesGroupGifts,
  priceCaps,
  SEARCH_FROM,
  type Arrangement,
} from '../../domain/guest/arrange';
import { categoriesOf } from '../../domain/lists/categories';
import type { SharedGift } from '../../types/sharedList';
import { SEARCH } from '../icons';
import { usePageTexts } from '../texts';
import { Icon } from './Icon';

/** Search finds the categories past these. */
const MAX_CATEGORIES = 40;

type Props = {
  gifts: SharedGift[];
  arrangement: Arrangement;
  onChange: (part: Partial<Arrangement>) => void;
};

export function Filters({ gifts, arrangement, onChange }: Props) {
  const { t, roundMoney } = usePageTexts();
  const words = t.gifts;
  const [caps, hasGroups, categories] = useMemo(
    () =>
      [
        priceCaps(gifts),
        mixesGroupGifts(gifts),
        categoriesOf(gifts).slice(0, MAX_CATEGORIES),
      ] as const,
    [gifts],
  );
  const { search, cap, category, groupOnly } = arrangement;
  const chip = (label: string, isOn: boolean, tapped: Partial<Arrangement>) => (
    <button className="chip" aria-pressed={isOn} onClick={() => onChange(tapped)}>
      {label}
    </button>
  );

  return gifts.length < CHIPS_FROM ? null : (
    <div role="group" aria-label={words.filters} className="filters screen-only">
      {gifts.length >= SEARCH_FROM && (
        <label className="input search">
          <Icon path={SEARCH} />
          <input
            type="search"
            aria-label={words.search}
            placeholder={words.search}
            value={search}
            onInput={(event) => onChange({ search: event.currentTarget.value })}
          />
        </label>
      )}
      <div className="chips">
        {caps.map((own) =>
          chip(words.upTo(roundMoney(own)), own === cap, { cap: own === cap ? 0 : own }),
        )}
      </div>
      {(hasGroups || categories.length > 0) && (
        <div className="chips">
          {chip(words.all, !category && !groupOnly, { category: '', groupOnly: false })}
          {hasGroups && chip(words.groupOnly, groupOnly, { category: '', groupOnly: !groupOnly })}
          {categories.map((own) =>
            chip(own, own === category, {
              category: own === category ? '' : own,
              groupOnly: false,
            }),
          )}
        </div>
      )}
    </div>
  );
}
