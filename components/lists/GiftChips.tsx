import type { GiftFilter, Standing } from '@/hooks/lists/useGiftFilter';
import { useTexts } from '@/hooks/useTexts';
import { Chips } from '../ui/Chips';
import { CategoryFilter } from './CategoryFilter';

const STANDINGS: Standing[] = ['wanted', 'taken'];
/** Sets categories apart from the other chips, whatever they are called. */
const CATEGORY = '#';

/** One line of filters: still wanted or taken, where a list needs that, and the categories. */
export function GiftChips({ filter }: { filter: GiftFilter }) {
  const { t } = useTexts();
  const { counts, standing, setStanding, byCategory, clearChips } = filter;
  if (!counts) return <CategoryFilter {...byCategory} />;
  const { categories, category, choose } = byCategory;
  const chosen = [standing, category && CATEGORY + category].filter(Boolean) as string[];

  function toggle(value: string) {
    const isOn = chosen.includes(value);
    if (value === 'all') clearChips();
    else if (value.startsWith(CATEGORY)) choose(isOn ? '' : value.slice(CATEGORY.length));
    else setStanding(isOn ? undefined : (value as Standing));
  }

  return (
    <Chips
      scroll
      label={t('lists.filters')}
      value={chosen.length > 0 ? chosen : ['all']}
      onChange={toggle}
      choices={[
        { value: 'all', label: t('lists.allCategories') },
        ...STANDINGS.map((value) => ({
          value,
          label: t(`lists.standings.${value}`, { total: counts[value] }),
        })),
        ...categories.map((name) => ({ value: CATEGORY + name, label: name })),
      ]}
    />
  );
}
