import { useCallback, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { searchLedger } from '@/domain/payments/ledger';
import { sumOf } from '@/domain/payments/listMoney';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import { ledgerOfList } from '@/store/selectors/payments';
import { TextBox } from '../form/TextBox';
import { ReadStatementButton } from '../statement/ReadStatementButton';
import { CardList } from '../ui/CardList';
import { Chips } from '../ui/Chips';
import { EmptyCard } from '../ui/EmptyCard';
import { Txt } from '../ui/Txt';
import { ContributionRow } from './ContributionRow';

type Props = { listId: string; views: ReactNode; onRemind(person: string): void };

const FILTERS = ['all', 'pledged', 'paid'] as const;
type Filter = (typeof FILTERS)[number];

/** Every contribution of a list. The search comes first, above any keyboard. */
export function Ledger({ listId, views, onRemind }: Props) {
  const { t, money, language } = useTexts();
  const ledger = useAppSelector((state) => ledgerOfList(state, listId));
  // A ticked row stays until the view changes, or the next one would slide under the finger.
  const [view, setView] = useState({ typed: '', filter: 'all' as Filter, ticked: [] as string[] });
  const { typed, filter, ticked } = view;
  const keep = useCallback(
    (id: string) => setView((now) => ({ ...now, ticked: [...now.ticked, id] })),
    [],
  );
  const query = useDeferredValue(typed);
  const found = useMemo(() => searchLedger(ledger, query, language), [ledger, query, language]);
  const { rows, counted } = useMemo(() => {
    const fits = ({ contribution }: (typeof found)[number]) =>
      filter === 'all' || contribution.status === filter;
    return {
      rows: found.filter((entry) => fits(entry) || ticked.includes(entry.contribution.id)),
      counted: found.filter(fits).map(({ contribution }) => contribution),
    };
  }, [found, filter, ticked]);

  return (
    <CardList
      items={rows}
      keyOf={({ contribution }) => contribution.id}
      render={(entry) => (
        <ContributionRow
          listId={listId}
          entry={entry}
          namesGift
          onRemind={onRemind}
          onTick={keep}
        />
      )}
      header={
        <>
          {views}
          <TextBox
            label={t('payments.ledger.search')}
            value={typed}
            onChangeText={(text) => setView({ typed: text, filter, ticked: [] })}
            autoCorrect={false}
          />
          <Chips
            scroll
            label={t('payments.status')}
            value={filter}
            onChange={(chosen) => setView({ typed, filter: chosen, ticked: [] })}
            choices={FILTERS.map((value) => ({
              value,
              label: t(value === 'all' ? 'payments.ledger.all' : `payments.statuses.${value}`),
            }))}
          />
          {!typed && <ReadStatementButton listId={listId} />}
          <Txt kind="caption" tone="inkHint" numberOfLines={1}>
            {t(`payments.ledger.counts.${filter}`, {
              count: counted.length,
              amount: money(sumOf(counted)),
            })}
          </Txt>
        </>
      }
      empty={
        <EmptyCard
          icon="search-outline"
          title={t(ledger.length > 0 ? 'payments.ledger.noMatch' : 'payments.ledger.empty')}
        />
      }
    />
  );
}
