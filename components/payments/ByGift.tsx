import { useMemo, useState, type ReactNode } from 'react';
import type { Accounts, Entry, Group } from '@/domain/payments/ledger';
import { useLeave } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import { accountsOfList } from '@/store/selectors/payments';
import { pixOf, type WishList } from '@/types/wishList';
import { ReadStatementButton } from '../statement/ReadStatementButton';
import { CardList } from '../ui/CardList';
import { EmptyCard } from '../ui/EmptyCard';
import { Column } from '../ui/Flex';
import { ChargeSheet } from './ChargeSheet';
import { ContributionRow } from './ContributionRow';
import { GroupCard } from './GroupCard';
import { GroupMessageSheet } from './GroupMessageSheet';
import { KeyNotice } from './KeyNotice';
import { ListPix } from './ListPix';
import { MoneyGiftsCard } from './MoneyGiftsCard';
import { PaymentTotals } from './PaymentTotals';

type Props = {
  list: WishList;
  giftId: string | undefined;
  views: ReactNode;
  onRemind(person: string): void;
};

const MONEY_GIFTS = 'moneyGifts';

function rowsOf({ groups, moneyGifts }: Accounts, giftId: string | undefined) {
  const isShown = ({ gift }: Entry | Group) => !giftId || gift?.id === giftId;
  const direct = moneyGifts.filter(isShown);
  const rows: (Group | Entry | typeof MONEY_GIFTS)[] = groups
    .filter(isShown)
    .flatMap((group) => [group, ...group.entries]);
  const hasCard = direct.length > 0 || (!giftId && rows.length > 0);
  return hasCard ? rows.concat(MONEY_GIFTS, direct) : rows;
}

/** Each group gift above its contributions, and then the money gifts. */
export function ByGift({ list, giftId, views, onRemind }: Props) {
  const leave = useLeave();
  const { t } = useTexts();
  const accounts = useAppSelector((state) => accountsOfList(state, list.id));
  const rows = useMemo(() => rowsOf(accounts, giftId), [accounts, giftId]);
  const [chargedId, charge] = useState<string>();
  const [toldId, tell] = useState<string>();
  const groupOf = (id?: string) => accounts.groups.find(({ gift }) => gift.id === id);
  const [charged, told] = [groupOf(chargedId), groupOf(toldId)];
  const account = pixOf(list);

  return (
    <>
      <CardList
        items={rows}
        keyOf={(row) =>
          row === MONEY_GIFTS ? row : 'sums' in row ? row.gift.id : row.contribution.id
        }
        kindOf={(row) => (row === MONEY_GIFTS ? row : 'sums' in row ? 'gift' : 'contribution')}
        render={(row) =>
          row === MONEY_GIFTS ? (
            <MoneyGiftsCard listId={list.id} giftId={giftId} />
          ) : 'sums' in row ? (
            <GroupCard group={row} onCharge={charge} onTell={tell} />
          ) : (
            <ContributionRow
              listId={list.id}
              entry={row}
              namesGift={!row.gift?.groupGoal}
              onRemind={onRemind}
            />
          )
        }
        header={
          <>
            {views}
            <KeyNotice list={list} />
            {views && <PaymentTotals listId={list.id} />}
            {rows.some((row) => row !== MONEY_GIFTS && 'contribution' in row) && (
              <ReadStatementButton listId={list.id} />
            )}
          </>
        }
        empty={
          <Column gap="cardGap">
            {account && <ListPix account={account} isPremium={false} />}
            <EmptyCard
              icon="cash-outline"
              title={t('payments.empty.title')}
              body={t('payments.empty.body')}
              action={{ label: t('payments.empty.action'), onPress: leave }}
            />
            <MoneyGiftsCard listId={list.id} giftId={giftId} />
          </Column>
        }
      />
      {charged && <ChargeSheet list={list} group={charged} onClose={() => charge(undefined)} />}
      {told && <GroupMessageSheet list={list} group={told} onClose={() => tell(undefined)} />}
    </>
  );
}
