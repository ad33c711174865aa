import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { ledgerOf, searchLedger, type Entry, type Group } from '@/domain/payments/ledger';
import { useTexts } from '@/hooks/useTexts';
import { TextBox } from '../form/TextBox';
import { CardList } from '../ui/CardList';
import { Chips } from '../ui/Chips';
import { EmptyCard } from '../ui/EmptyCard';
import { Txt } from '../ui/Txt';
import { ContributionRow } from './ContributionRow';

type Props = { groups: readonly Group[]; header: ReactNode; onRemind(entry: Entry): void };

const FILTERS = ['all', 'pledged', 'paid'] as const;

/** Every contribution of a list, for ticking off against a bank statement. */
export function Ledger({ groups, header, onRemind }: Props) {
  const { t, money, language } = useTexts();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const ledger = useMemo(() => ledgerOf(groups), [groups]);
  const found = useMemo(
    () =>
      searchLedger(ledger, query, language).filter(
        ({ contribution }) => filter === 'all' || contribution.status === filter,
      ),
    [ledger, query, language, filter],
  );
  const sum = found.reduce((total, { contribution }) => total + contribution.amount, 0);
  return (
    <CardList
      items={found}
      keyOf={({ contribution }) => contribution.id}
      render={(entry) => <ContributionRow entry={entry} namesGift onRemind={onRemind} />}
      header={
        <>
          {header}
          <TextBox
            label={t('payments.ledger.search')}
            value={typed}
            onChangeText={setTyped}
            autoCorrect={false}
          />
          <Chips
            scroll
            label={t('payments.status')}
            value={filter}
            onChange={setFilter}
            choices={FILTERS.map((value) => ({ value, label: t(`payments.ledger.${value}`) }))}
          />
          <Txt kind="caption" tone="inkHint">
            {t('payments.ledger.count', { count: found.length, amount: money(sum) })}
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
