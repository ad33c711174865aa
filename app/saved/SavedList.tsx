import { useMemo, useState } from 'react';
import { CategoryFilter } from '@/components/lists/CategoryFilter';
import { ListHero } from '@/components/lists/ListHero';
import { ListPix } from '@/components/payments/ListPix';
import { ImportNotice } from '@/components/saved/ImportNotice';
import { SavedGiftCard } from '@/components/saved/SavedGiftCard';
import { OmittedNotice } from '@/components/share/OmittedNotice';
import { SavedGiftSheet } from '@/components/saved/SavedGiftSheet';
import { CardList } from '@/components/ui/CardList';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Gone } from '@/components/ui/Gone';
import { Page } from '@/components/ui/Page';
import { ReadOnlyNotice } from '@/components/ui/ReadOnlyNotice';
import { RoundButton } from '@/components/ui/RoundButton';
import { TopBar } from '@/components/ui/TopBar';
import { Txt } from '@/components/ui/Txt';
import { inWishOrder } from '@/domain/order';
import { useCategoryFilter } from '@/hooks/lists/useCategoryFilter';
import { useDeleteSavedList } from '@/hooks/saved/useDeleteSavedList';
import { useReadOnly } from '@/hooks/useReadOnly';
import { useLeave, type ScreenProps } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import type { ImportNews } from '@/store/commands/saved';
import { useAppSelector } from '@/store/hooks';
import type { SharedGift } from '@/types/sharedList';

export function SavedList({
  route,
}: ScreenProps<{ savedListId: string; news?: ImportNews; giftNumber?: number | undefined }>) {
  const { savedListId, news, giftNumber } = route.params;
  const leave = useLeave();
  const deleteList = useDeleteSavedList();
  const { t, date } = useTexts();
  const saved = useAppSelector((state) => state.records.savedLists[savedListId]);
  const limit = useReadOnly('savedLists', savedListId);
  const gifts = useMemo(() => inWishOrder(saved?.payload.gifts ?? []), [saved?.payload]);
  const { shown, filter } = useCategoryFilter(gifts);
  const [gift, openGift] = useState<SharedGift | undefined>(
    gifts.find(({ number }) => number === giftNumber),
  );
  if (!saved) return <Gone />;

  const list = saved.payload;
  const askToDelete = async () => (await deleteList(saved)) && leave();

  const header = (
    <>
      <ListHero list={list} giftCount={gifts.length} />
      {news && <ImportNotice news={news} />}
      <ReadOnlyNotice limit={limit} />
      <OmittedNotice omitted={list.omitted} about="received" keptFrom={saved.keptFrom} />
      {list.pix && <ListPix account={list.pix} isPremium={list.premium} />}
      <Txt kind="caption" tone="inkHint">
        {t('saved.asOf', { date: date(list.asOf) })}
      </Txt>
      <CategoryFilter {...filter} />
    </>
  );

  return (
    <Page>
      <TopBar
        onBrand
        title={list.ownerName ? t('saved.listOf', { name: list.ownerName }) : t('saved.unsigned')}
      >
        <RoundButton
          icon="trash-outline"
          tone="onBrand"
          label={t('lists.delete')}
          onPress={askToDelete}
        />
      </TopBar>
      <CardList
        items={shown}
        keyOf={({ number }) => String(number)}
        render={(item) => <SavedGiftCard gift={item} onOpen={openGift} />}
        header={header}
        empty={<EmptyCard icon="hourglass-outline" title={t('saved.noGifts')} />}
      />
      {gift && <SavedGiftSheet list={list} gift={gift} onClose={() => openGift(undefined)} />}
    </Page>
  );
}
