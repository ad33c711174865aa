import type { GiftFilter } from '@/hooks/lists/useGiftFilter';
import { useTexts } from '@/hooks/useTexts';
import type { WishList } from '@/types/wishList';
import { RoundButton } from '../ui/RoundButton';
import { SearchBar } from '../ui/SearchBar';
import { TopBar } from '../ui/TopBar';

type Props = {
  list: WishList;
  filter: GiftFilter;
  /** The bar runs on into the hero, and names the list only without it. */
  hasHero: boolean;
  /** Absent where no gift can be added. */
  onScan?(): void;
  onMore(): void;
};

export function ListTopBar({ list, filter, hasHero, onScan, onMore }: Props) {
  const { isLong, search, setSearch } = filter;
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
  const tone = hasHero ? 'onBrand' : 'ink';
  return (
    <TopBar onBrand={hasHero} title={hasHero ? t(`lists.occasions.${list.occasion}`) : list.name}>
      {isLong && (
        <RoundButton
          icon="search"
          tone={tone}
          label={guest.gifts.search}
          onPress={() => setSearch('')}
        />
      )}
      {onScan && (
        <RoundButton icon="barcode-outline" tone={tone} label={t('lists.scan')} onPress={onScan} />
      )}
      <RoundButton
        icon="ellipsis-horizontal"
        tone={tone}
        label={t('common.moreActions')}
        onPress={onMore}
      />
    </TopBar>
  );
}
