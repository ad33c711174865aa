import { useMemo, useState } from 'react';
import { categoriesOf, inCategory } from '@/domain/lists/categories';

export function useCategoryFilter<T extends { category?: string }>(gifts: readonly T[]) {
  const [category, choose] = useState('');
  const categories = useMemo(() => categoriesOf(gifts), [gifts]);
  // The filter goes with its category's last gift, and does not come back with a new one.
  if (category && !categories.includes(category)) choose('');
  const shown = useMemo(() => (category ? inCategory(gifts, category) : gifts), [gifts, category]);
  return { shown, filter: { categories, category, choose } };
}
