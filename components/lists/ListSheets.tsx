import type { Selection } from '@/hooks/lists/useSelection';
import type { GiftFilter } from '@/hooks/lists/useGiftFilter';
import type { WishList } from '@/types/wishList';
import { ShareSheet } from '../share/ShareSheet';
import { CategorySheet } from './CategorySheet';
import { ListActionsSheet } from './ListActionsSheet';
import { TransferSheet } from './TransferSheet';

export type ListSheet = 'actions' | 'share' | 'category' | 'copy' | 'move' | 'duplicate' | 'carry';

type Props = {
  list: WishList;
  filter: GiftFilter;
  selection: Selection;
  sheet: ListSheet;
  setSheet(sheet: ListSheet | undefined): void;
};

/** The sheet that is open over a list. */
export function ListSheets({ list, filter, selection, sheet, setSheet }: Props) {
  const close = () => setSheet(undefined);
  function startSelecting() {
    close();
    selection.begin();
  }
  function finish() {
    close();
    selection.end();
  }

  if (sheet === 'share') return <ShareSheet list={list} onClose={close} />;
  if (sheet === 'actions') {
    return (
      <ListActionsSheet
        list={list}
        onSelect={filter.gifts.length > 0 ? startSelecting : undefined}
        onDuplicate={() => setSheet('duplicate')}
        onClose={close}
      />
    );
  }
  if (sheet === 'category') {
    const { categories } = filter.byCategory;
    return (
      <CategorySheet
        gifts={selection.selected}
        categories={categories}
        onDone={finish}
        onClose={close}
      />
    );
  }
  const transfer =
    sheet === 'copy' || sheet === 'move'
      ? { kind: sheet, fromId: list.id, giftIds: selection.ids ?? new Set<string>() }
      : { kind: sheet, fromId: list.id };
  return <TransferSheet from={list} transfer={transfer} onDone={finish} onClose={close} />;
}
