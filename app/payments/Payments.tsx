import { useState } from 'react';
import { ByGift } from '@/components/payments/ByGift';
import { Ledger } from '@/components/payments/Ledger';
import { RemindSheet } from '@/components/payments/RemindSheet';
import { Gone } from '@/components/ui/Gone';
import { Page } from '@/components/ui/Page';
import { Segments } from '@/components/ui/Segments';
import { TopBar } from '@/components/ui/TopBar';
import type { ScreenProps } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import { accountsOfList } from '@/store/selectors/payments';

const VIEWS = ['gifts', 'ledger'] as const;

/** All the money of a list; with `giftId`, only that gift's. */
export function Payments({ route }: ScreenProps<{ listId: string; giftId?: string }>) {
  const { listId, giftId } = route.params;
  const { t } = useTexts();
  const list = useAppSelector((state) => state.records.lists[listId]);
  const { groups, moneyGifts } = useAppSelector((state) => accountsOfList(state, listId));
  const [view, setView] = useState<(typeof VIEWS)[number]>('gifts');
  const [reminded, remind] = useState<string>();
  if (!list) return <Gone />;

  const views = !giftId && groups.length + moneyGifts.length > 0 && (
    <Segments
      label={t('payments.title')}
      value={view}
      onChange={setView}
      choices={VIEWS.map((value) => ({ value, label: t(`payments.views.${value}`) }))}
    />
  );

  return (
    <Page>
      <TopBar title={t('payments.title')} />
      {views && view === 'ledger' ? (
        <Ledger listId={listId} views={views} onRemind={remind} />
      ) : (
        <ByGift list={list} giftId={giftId} views={views} onRemind={remind} />
      )}
      {reminded && <RemindSheet list={list} person={reminded} onClose={() => remind(undefined)} />}
    </Page>
  );
}
