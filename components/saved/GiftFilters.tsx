import { CHIPS_FROM, SEARCH_FROM } from '@/domain/guest/arrange';
import { withoutZeroCentavos } from '@/domain/guest/gift';
import type { GiftBrowsing } from '@/hooks/saved/useGiftBrowsing';
import { useTexts } from '@/hooks/useTexts';
import { TextBox } from '../form/TextBox';
import { Chips } from '../ui/Chips';

/** The chip for group gifts sits among the categories, and no category is a line break. */
const GROUP = '\n';

type Props = { browsing: GiftBrowsing; giftCount: number };

export function GiftFilters({ browsing, giftCount }: Props) {
  const { t, guest, money } = useTexts();
  const { filter, narrow, caps, categories, hasGroupChip } = browsing;
  if (giftCount < CHIPS_FROM) return null;

  const words = guest.gifts;
  const kinds = [
    { value: '', label: words.all },
    ...(hasGroupChip ? [{ value: GROUP, label: words.groupOnly }] : []),
    ...categories.map((value) => ({ value, label: value })),
  ];
  return (
    <>
      {giftCount >= SEARCH_FROM && (
        <TextBox
          label={words.search}
          placeholder={t('saved.searchHint')}
          inputMode="search"
          autoCorrect={false}
          value={filter.search}
          onChangeText={(search) => narrow({ search })}
        />
      )}
      {caps.length > 0 && (
        <Chips
          scroll
          label={words.filters}
          choices={caps.map((cap) => ({
            value: String(cap),
            label: words.upTo(withoutZeroCentavos(money(cap))),
          }))}
          value={[String(filter.cap)]}
          onChange={(cap) => narrow({ cap: filter.cap === Number(cap) ? 0 : Number(cap) })}
        />
      )}
      {kinds.length > 1 && (
        <Chips
          scroll
          label={words.category}
          choices={kinds}
          value={filter.groupOnly ? GROUP : filter.category}
          onChange={(kind) =>
            narrow({ groupOnly: kind === GROUP, category: kind === GROUP ? '' : kind })
          }
        />
      )}
    </>
  );
}
