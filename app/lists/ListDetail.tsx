import { useState } from 'react';
import { GiftCard } from '@/components/gifts/GiftCard';
import { CategoryFilter } from '@/components/lists/CategoryFilter';
import { ListHero } from '@/components/lists/ListHero';
import { ListPix } from '@/components/payments/ListPix';
import { PaymentsSummary } from '@/components/payments/PaymentsSummary';
import { GiftSheet } from '@/components/gifts/GiftSheet';
import { ListActionsSheet } from '@/components/lists/ListActionsSheet';
import { UnnamedNotice } from '@/components/scanner/UnnamedNotice';
import { ShareSheet } from '@/components/share/ShareSheet';
import { CardList } from '@/components/ui/CardList';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Gone } from '@/components/ui/Gone';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { PillButton } from '@/components/ui/PillButton';
import { ReadOnlyNotice } from '@/components/ui/ReadOnlyNotice';
import { RoundButton } from '@/components/ui/RoundButton';
import { TopBar } from '@/components/ui/TopBar';
import { useCategoryFilter } from '@/hooks/lists/useCategoryFilter';
import { useCommand } from '@/hooks/useCommand';
import { useReadOnly } from '@/hooks/useReadOnly';
import { useStack, type ScreenProps } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { setArchived } from '@/store/commands/lists';
import { useAppSelector } from '@/store/hooks';
import { sortedGiftsOf } from '@/store/selectors/gifts';
import { hasChangedSinceShared, pixOf } from '@/types/wishList';

export function ListDetail({ route }: ScreenProps<{ listId: string }>) {
  const { listId } = route.params;
  const stack = useStack();
  const { run, withRoom } = useCommand();
  const { t } = useTexts();
  const list = useAppSelector((state) => state.records.lists[listId]);
  const gifts = useAppSelector((state) => sortedGiftsOf(state, listId));
  const limit = useReadOnly('lists', listId);
  const isPremium = useAppSelector((state) => state.device.isPremium);
  const { shown, filter } = useCategoryFilter(gifts);
  const [sheet, setSheet] = useState<'actions' | 'share'>();
  const [openGiftId, openGift] = useState('');
  const gift = useAppSelector((state) => state.records.gifts[openGiftId]);
  if (!list) return <Gone />;

  const account = pixOf(list);
  const closeSheet = () => setSheet(undefined);
  const add = () => withRoom('gifts', () => stack.navigate('GiftEditor', { listId }), listId);
  const scan = () => withRoom('gifts', () => stack.navigate('Scanner', { listId }), listId);
  const paste = {
    icon: 'clipboard-outline',
    label: t('paste.title'),
    onPress: () => stack.navigate('PasteList', { listId }),
  } as const;

  const header = (
    <>
      <ListHero list={list} giftCount={gifts.length}>
        <PillButton
          look="inverse"
          icon="share-social"
          label={t('lists.share')}
          onPress={() => setSheet('share')}
        />
      </ListHero>
      <ReadOnlyNotice limit={limit} />
      {list.archived && (
        <Notice
          text={t('lists.isArchived')}
          action={{ label: t('lists.unarchive'), onPress: () => run(setArchived(listId, false)) }}
        />
      )}
      {hasChangedSinceShared(list) && <Notice kind="warning" text={t('lists.changedNotice')} />}
      {isPremium && account && <ListPix account={account} isPremium />}
      <PaymentsSummary listId={listId} />
      <UnnamedNotice listId={listId} />
      <CategoryFilter {...filter} />
    </>
  );

  return (
    <Page
      fab={limit ? undefined : { label: t('gifts.add'), onPress: add }}
      secondFab={limit || gifts.length === 0 ? undefined : paste}
    >
      <TopBar onBrand title={t(`lists.occasions.${list.occasion}`)}>
        {!limit && (
          <RoundButton
            icon="barcode-outline"
            tone="onBrand"
            label={t('lists.scan')}
            onPress={scan}
          />
        )}
        <RoundButton
          icon="ellipsis-horizontal"
          tone="onBrand"
          label={t('common.moreActions')}
          onPress={() => setSheet('actions')}
        />
      </TopBar>
      <CardList
        items={shown}
        keyOf={({ id }) => id}
        render={(item) => <GiftCard gift={item} onOpen={openGift} />}
        header={header}
        empty={
          <EmptyCard
            icon="sparkles-outline"
            title={t('gifts.empty.title')}
            body={t('gifts.empty.body')}
            action={limit ? undefined : { label: t('gifts.empty.action'), onPress: add }}
            secondAction={limit ? undefined : paste}
          />
        }
      />
      {sheet === 'actions' && <ListActionsSheet list={list} onClose={closeSheet} />}
      {sheet === 'share' && <ShareSheet list={list} onClose={closeSheet} />}
      {gift && <GiftSheet gift={gift} onClose={() => openGift('')} />}
    </Page>
  );
}
