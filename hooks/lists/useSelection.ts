import { useCallback, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import type { Gift } from '@/types/gift';

/** Which of `gifts` are ticked. `ids` is undefined until selecting begins. */
export function useSelection(gifts: readonly Gift[]) {
  const [ids, setIds] = useState<ReadonlySet<string>>();
  const selected = useMemo(() => (ids ? gifts.filter(({ id }) => ids.has(id)) : []), [gifts, ids]);
  const toggle = useCallback((id: string) => {
    Keyboard.dismiss();
    setIds((before) => {
      const after = new Set(before);
      if (!after.delete(id)) after.add(id);
      return after;
    });
  }, []);
  return {
    ids,
    selected,
    toggle,
    select: (some: readonly Gift[]) => setIds(new Set(some.map(({ id }) => id))),
    end: () => setIds(undefined),
  };
}

export type Selection = ReturnType<typeof useSelection>;
