import { useArchive } from '@/hooks/lists/useArchive';
import { useReadOnly } from '@/hooks/useReadOnly';
import { useTexts } from '@/hooks/useTexts';
import { hasChangedSinceShared, type WishList } from '@/types/wishList';
import { GiversEntry } from '../givers/GiversEntry';
import { UnnamedNotice } from '../scanner/UnnamedNotice';
import { useIsNarrow } from '../ui/insets';
import { Notice } from '../ui/Notice';
import { PillButton } from '../ui/PillButton';
import { ReadOnlyNotice } from '../ui/ReadOnlyNotice';
import { ListHero } from './ListHero';
import { ListMoney } from './ListMoney';
import { WrapUpOffer } from './WrapUpOffer';

type Props = { list: WishList; giftCount: number; onOpen(sheet: 'share' | 'carry'): void };

/** What stands above a list's gifts. Only the hero is always there. */
export function ListOverview({ list, giftCount, onOpen }: Props) {
  const { t } = useTexts();
  const { keepActive } = useArchive(list.id);
  const isNarrow = useIsNarrow();
  const limit = useReadOnly('lists', list.id);
  const note = hasChangedSinceShared(list) ? t('lists.changedNotice') : undefined;
  return (
    <>
      <ListHero list={list} giftCount={giftCount} note={note}>
        <PillButton
          small
          look="inverse"
          icon={isNarrow ? undefined : 'share-social'}
          label={t('lists.share')}
          onPress={() => onOpen('share')}
        />
      </ListHero>
      <ReadOnlyNotice limit={limit} />
      {list.archived && (
        <Notice
          text={t('lists.isArchived')}
          action={{ label: t('lists.unarchive'), onPress: keepActive }}
        />
      )}
      <WrapUpOffer list={list} onCarry={() => onOpen('carry')} />
      <GiversEntry listId={list.id} />
      <ListMoney list={list} place="above" />
      <UnnamedNotice listId={list.id} />
    </>
  );
}
