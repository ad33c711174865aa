import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ListHero } from '@/components/lists/ListHero';
import { ListPix } from '@/components/payments/ListPix';
import { GiftFilters } from '@/components/saved/GiftFilters';
import { GiftOrder } from '@/components/saved/GiftOrder';
import { GivingSheet, type GivingStep } from '@/components/saved/GivingSheet';
import { ImportNotice } from '@/components/saved/ImportNotice';
import { MyChoices } from '@/components/saved/MyChoices';
import { SavedGiftCard } from '@/components/saved/SavedGiftCard';
import { OmittedNotice } from '@/components/share/OmittedNotice';
import { CardList } from '@/components/ui/CardList';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Gone } from '@/components/ui/Gone';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { PillButton } from '@/components/ui/PillButton';
import { ReadOnlyNotice } from '@/components/ui/ReadOnlyNotice';
import { RoundButton } from '@/components/ui/RoundButton';
import { TopBar } from '@/components/ui/TopBar';
import { Txt } from '@/components/ui/Txt';
import { CHIPS_FROM } from '@/domain/guest/arrange';
import { payableAccount } from '@/domain/guest/payee';
import { needsTelling, ownGifts } from '@/domain/guest/status';
import { useDeleteSavedList } from '@/hooks/saved/useDeleteSavedList';
import { useGiftBrowsing } from '@/hooks/saved/useGiftBrowsing';
import { useGiving, type Told } from '@/hooks/saved/useGiving';
import { useReadOnly } from '@/hooks/useReadOnly';
import { useLeave, type ScreenProps } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import type { ImportNews } from '@/store/commands/saved';
import { useAppSelector } from '@/store/hooks';
import { space } from '@/theme/metrics';
import type { SavedList as Saved } from '@/types/savedList';
import type { SharedGift } from '@/types/sharedList';

/** `giftNumber` opens that gift at once, and a group gift at its payment. */
type Arrival = { news?: ImportNews; giftNumber?: number | undefined };

function Contents({ saved, news, giftNumber }: Arrival & { saved: Saved }) {
  const list = saved.payload;
  const leave = useLeave();
  const deleteList = useDeleteSavedList();
  const { t, guest, date } = useTexts();
  const limit = useReadOnly('savedLists', saved.id);
  const guestName = useAppSelector((state) => state.preferences.guestName);
  const giving = useGiving(saved);
  const browsing = useGiftBrowsing(list.gifts);
  const linked = list.gifts.find(({ number }) => number === giftNumber);
  const [step, setStep] = useState<GivingStep | undefined>(
    linked && { at: 'gift', gift: linked, startsGiving: linked.group !== undefined },
  );

  const account = payableAccount(list);
  const mine = ownGifts(giving.commitments);
  const openGift = useCallback(
    (gift: SharedGift) => setStep({ at: 'gift', gift, startsGiving: false }),
    [],
  );
  const openChoice = (gift?: SharedGift) =>
    setStep(gift ? { at: 'gift', gift, startsGiving: true } : { at: 'listMoney' });
  const showOutcome = (told: Told) => setStep({ at: 'outcome', told });
  const tell = () =>
    guestName ? giving.tell(guestName).then(showOutcome) : setStep({ at: 'name' });

  const header = (
    <>
      <ListHero list={list} giftCount={list.gifts.length} />
      {news && <ImportNotice news={news} />}
      {giftNumber !== undefined && !linked && <Notice kind="warning" text={t('saved.giftGone')} />}
      <MyChoices giving={giving} onOpen={openChoice} onSendAgain={tell} />
      <ReadOnlyNotice limit={limit} />
      <OmittedNotice omitted={list.omitted} about="received" keptFrom={saved.keptFrom} />
      {account && (
        <ListPix
          account={account}
          isPremium={list.premium}
          onPress={list.premium ? () => openChoice() : undefined}
        />
      )}
      <GiftFilters browsing={browsing} giftCount={list.gifts.length} />
    </>
  );
  const empty =
    list.gifts.length === 0 ? (
      <EmptyCard icon="hourglass-outline" title={t('saved.noGifts')} />
    ) : (
      <EmptyCard
        icon="search-outline"
        title={guest.gifts.noMatch}
        action={{ label: guest.gifts.showAll, onPress: browsing.showAll }}
      />
    );

  const footer = !step && needsTelling(giving.commitments) && (
    <PillButton icon="chatbubble-outline" label={guest.tell.button(giving.owner)} onPress={tell} />
  );

  return (
    <Page footer={footer}>
      <TopBar onBrand title={list.ownerName ? guest.listOf(list.ownerName) : t('saved.unsigned')}>
        {list.gifts.length >= CHIPS_FROM && <GiftOrder browsing={browsing} />}
        <RoundButton
          icon="trash-outline"
          tone="onBrand"
          label={t('lists.delete')}
          onPress={async () => (await deleteList(saved)) && leave()}
        />
      </TopBar>
      <CardList
        items={browsing.shown}
        keyOf={({ number }) => String(number)}
        render={(gift) => (
          <SavedGiftCard gift={gift} isMine={mine.includes(gift.number)} onOpen={openGift} />
        )}
        header={header}
        topKey={browsing.order}
        empty={empty}
        footer={
          <Txt kind="caption" tone="inkHint" center style={styles.asOf}>
            {guest.asOf(date(list.asOf))}
          </Txt>
        }
      />
      {step && (
        <GivingSheet
          giving={giving}
          step={step}
          onTold={showOutcome}
          onSendAgain={tell}
          onClose={() => setStep(undefined)}
        />
      )}
    </Page>
  );
}

export function SavedList({ route }: ScreenProps<Arrival & { savedListId: string }>) {
  const { savedListId, ...arrival } = route.params;
  const saved = useAppSelector((state) => state.records.savedLists[savedListId]);
  return saved ? <Contents saved={saved} {...arrival} /> : <Gone />;
}

const styles = StyleSheet.create({ asOf: { paddingTop: space.tight } });
