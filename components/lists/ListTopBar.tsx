import type { GiftFilter } from '@/hooks/lists/useGiftFilter';
import { useTexts } from '@/hooks/useTexts';
import type { WishList } from '@/types/wishList';
import { RoundButton } from '../ui/RoundButton';
import { SearchBar } from '../ui/SearchBar';
import { TopBar } from '../ui/TopBar';

type Props = {
  list: WishList;
  filter: GiftFilter;
  /** Absent where no gift can be added. */
  onScan?(): void;
  onMore(): void;
};

export function ListTopBar({ list, filter: { isLong, search, setSearch }, onScan, onMore }: Props) {
  const { t, guest } = useTexts();
  if (search !== undefined) {
    return (
      <SearchBar
        label={guest.gifts.search}
        value={search}
        onChange={setSearch}
        onClose={() => setSearch(undefined)}
      />
    );
  }
  return (
    <TopBar onBrand title={t(`lists.occasions.${list.occasion}`)}>
      {isLong && (
        <RoundButton
          icon="search"
          tone="onBrand"
          label={guest.gifts.search}
          onPress={() => setSearch('')}
        />
      )}
      {onScan && (
        <RoundButton
          icon="barcode-outline"
          tone="onBrand"
          label={t('lists.scan')}
          onPress={onScan}
        />
      )}
      <RoundButton
        icon="ellipsis-horizontal"
        tone="onBrand"
        label={t('common.moreActions')}
        onPress={onMore}
      />
    </TopBar>
  );
}
