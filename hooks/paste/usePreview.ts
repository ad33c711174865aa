import { useMemo, useState } from 'react';
import type { GiftText, TextGift } from '@/domain/giftText';
import { chosenRow, previewOf, type PreviewRow } from '@/domain/paste/preview';
import { newId } from '@/services/ids';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { giftsOf } from '@/store/selectors/gifts';

/** `id` is the gift's once it is added, so a second tap cannot add it twice. */
export type Row = PreviewRow & { id: string };

/** The rows of a paste that are still to add, and the user's changes to them. */
export function usePreview(listId: string, read: GiftText) {
  const store = useAppStore();
  const onList = () => giftsOf(store.getState(), listId);
  const [first] = useState(() =>
    previewOf(read.gifts, onList()).map((row): Row => ({ ...row, id: newId() })),
  );
  const [all, setAll] = useState(first);
  const [skipped, setSkipped] = useState(read.skipped);
  // Added rows leave the preview, and an undo brings them back.
  const stored = useAppSelector((state) => state.records.gifts);
  const rows = useMemo(() => all.filter(({ id }) => !stored[id]), [all, stored]);

  const change = (id: string, to: (row: Row) => PreviewRow) =>
    setAll((now) => now.map((row) => (row.id === id ? { ...to(row), id } : row)));

  function bringBack(gift: TextGift) {
    const row = { ...chosenRow(gift, onList()), id: newId() };
    setSkipped((now) => now.filter((line) => line.gift !== gift));
    setAll((now) => (now.some((each) => each.gift === gift) ? now : [...now, row]));
  }

  return {
    rows,
    skipped,
    /** Whether leaving would lose corrections, or the gifts that did not fit. */
    isStarted: all !== first || rows.length < all.length,
    toggle: (id: string) => change(id, (row) => ({ ...row, isIncluded: !row.isIncluded })),
    includeAll: (isIncluded: boolean) =>
      setAll((now) => now.map((row) => ({ ...row, isIncluded }))),
    correct: (id: string, gift: TextGift) => change(id, () => chosenRow(gift, onList())),
    bringBack,
  };
}
