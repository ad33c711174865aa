import { useMemo, useState } from 'react';
import { categoriesOf, inCategory } from '@/domain/lists/categories';

export function useCategoryFilter<T extends { category?: string }>(gifts: readonly T[]) {
  const [chosen, choose] = useState('');
  const categories = useMemo(() => categoriesOf(gifts), [gifts]);
  // A category goes with its last gift.
  const category = categories.includes(chosen) ? chosen : '';
  const shown = useMemo(() => (category ? inCategory(gifts, category) : gifts), [gifts, category]);
  return { shown, filter: { categories, category, choose } };
}
