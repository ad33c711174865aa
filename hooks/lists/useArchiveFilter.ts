import { useState } from 'react';
import type { WishList } from '@/types/wishList';

/** Active lists or archived ones. It returns to the active ones whenever a list joins them. */
export function useArchiveFilter(lists: readonly WishList[]) {
  const [filter, choose] = useState<'active' | 'archived'>('active');
  const active = lists.filter((list) => !list.archived);
  const archived = lists.filter((list) => list.archived);
  const [seen, setSeen] = useState(lists);
  if (seen !== lists) {
    setSeen(lists);
    const known = new Set(seen.filter((list) => !list.archived).map(({ id }) => id));
    if (archived.length === 0 || active.some(({ id }) => !known.has(id))) choose('active');
  }
  return { shown: { active, archived }[filter], hasArchived: archived.length > 0, filter, choose };
}
