import { useCallback, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import type { Gift } from '@/types/gift';

/** Which of `gifts` are ticked. `ids` is undefined until selecting begins. */
export function useSelection(gifts: readonly Gift[]) {
  const [ids, setIds] = useState<ReadonlySet<string>>();
  const [isFromMenu, setIsFromMenu] = useState(false);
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
    /** Begun with no gift in hand, so the gifts must come into sight. */
    isFromMenu,
    toggle,
    begin() {
      setIds(new Set());
      setIsFromMenu(true);
    },
    select: (some: readonly Gift[]) => setIds(new Set(some.map(({ id }) => id))),
    end() {
      setIds(undefined);
      setIsFromMenu(false);
    },
  };
}

export type Selection = ReturnType<typeof useSelection>;
