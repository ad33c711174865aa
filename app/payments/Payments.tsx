import { useMemo, useState } from 'react';
import { ContributionRow } from '@/components/payments/ContributionRow';
import { GroupCard } from '@/components/payments/GroupCard';
import { Ledger } from '@/components/payments/Ledger';
import { ListPix } from '@/components/payments/ListPix';
import { NoKeyNotice } from '@/components/payments/NoKeyNotice';
import { PaymentTotals } from '@/components/payments/PaymentTotals';
import { ChargeSheet } from '@/components/payments/ChargeSheet';
import { PasteLinkSheet } from '@/components/sheets/PasteLinkSheet';
import { RemindSheet } from '@/components/payments/RemindSheet';
import { CardList } from '@/components/ui/CardList';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Gone } from '@/components/ui/Gone';
import { Page } from '@/components/ui/Page';
import { RoundButton } from '@/components/ui/RoundButton';
import { Segments } from '@/components/ui/Segments';
import { TopBar } from '@/components/ui/TopBar';
import type { Entry } from '@/domain/payments/ledger';
import { useLeave, type ScreenProps } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import { groupsOfList } from '@/store/selectors/payments';
import { pixOf } from '@/types/wishList';

const VIEWS = ['gifts', 'ledger'] as const;

/** A list's group payments; with `giftId`, only that gift's. */
export function Payments({ route }: ScreenProps<{ listId: string; giftId?: string }>) {
  const { listId, giftId } = route.params;
  const leave = useLeave();
  const { t } = useTexts();
  const list = useAppSelector((state) => state.records.lists[listId]);
  const groups = useAppSelector((state) => groupsOfList(state, listId));
  const rows = useMemo(
    () =>
      groups
        .filter(({ gift }) => !giftId || gift.id === giftId)
        .flatMap((group) => [group, ...group.entries]),
    [groups, giftId],
  );
  const [view, setView] = useState<(typeof VIEWS)[number]>('gifts');
  const [chargedId, charge] = useState<string>();
  const [reminded, remind] = useState<Entry>();
  const [isPasting, setIsPasting] = useState(false);
  if (!list) return <Gone />;

  const account = pixOf(list);
  const charged = groups.find(({ gift }) => gift.id === chargedId);
  const isOverview = !giftId && groups.length > 0;
  const header = (
    <>
      {!account && <NoKeyNotice listId={listId} />}
      {isOverview && <PaymentTotals listId={listId} />}
      {isOverview && (
        <Segments
          label={t('payments.title')}
          value={view}
          onChange={setView}
          choices={VIEWS.map((value) => ({ value, label: t(`payments.views.${value}`) }))}
        />
      )}
      {groups.length === 0 && account && <ListPix account={account} isPremium={false} />}
    </>
  );

  return (
    <Page>
      <TopBar title={t('payments.title')}>
        <RoundButton
          icon="chatbubble-ellipses-outline"
          label={t('payments.reply.paste')}
          onPress={() => setIsPasting(true)}
        />
      </TopBar>
      {isOverview && view === 'ledger' ? (
        <Ledger groups={groups} header={header} onRemind={remind} />
      ) : (
        <CardList
          items={rows}
          keyOf={(row) => ('sums' in row ? row.gift.id : row.contribution.id)}
          kindOf={(row) => ('sums' in row ? 'gift' : 'contribution')}
          render={(row) =>
            'sums' in row ? (
              <GroupCard group={row} onCharge={charge} />
            ) : (
              <ContributionRow entry={row} namesGift={false} onRemind={remind} />
            )
          }
          header={header}
          empty={
            <EmptyCard
              icon="cash-outline"
              title={t('payments.empty.title')}
              body={t('payments.empty.body')}
              action={{ label: t('payments.empty.action'), onPress: leave }}
            />
          }
        />
      )}
      {charged && (
        <ChargeSheet group={charged} account={account} onClose={() => charge(undefined)} />
      )}
      {reminded && (
        <RemindSheet entry={reminded} account={account} onClose={() => remind(undefined)} />
      )}
      {isPasting && (
        <PasteLinkSheet title={t('payments.reply.paste')} onClose={() => setIsPasting(false)} />
      )}
    </Page>
  );
}
