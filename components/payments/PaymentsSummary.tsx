import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import { totalsOfList } from '@/store/selectors/payments';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Meter } from '../ui/Meter';
import { Txt } from '../ui/Txt';

/** A list's money at a glance. A list with neither goals nor money shows nothing. */
export function PaymentsSummary({ listId }: { listId: string }) {
  const stack = useStack();
  const { t, money } = useTexts();
  const totals = useAppSelector((state) => totalsOfList(state, listId));
  const { goal, towardGoals, excess, moneyGifts, pledged, percent } = totals;
  if (goal === 0 && !totals.hasMoneyGifts) return null;
  const lines = [
    goal > 0 && t('payments.paidOf', { paid: money(towardGoals), goal: money(goal) }),
    excess > 0 && t('payments.summary.excess', { amount: money(excess) }),
    moneyGifts > 0 && t('payments.summary.moneyGifts', { amount: money(moneyGifts) }),
    goal === 0 && pledged > 0 && t('payments.summary.pledged', { amount: money(pledged) }),
  ];
  return (
    <Card onPress={() => stack.navigate('Payments', { listId })}>
      <Row>
        <Column fill>
          <Txt kind="subtitle">{t('payments.title')}</Txt>
          <Txt kind="note" tone="inkSoft">
            {lines.filter(Boolean).join('\n')}
          </Txt>
        </Column>
        {goal > 0 && <Txt kind="strong" tone="brand">{`${percent}%`}</Txt>}
        <Icon name="chevron-forward" size={18} tone="inkHint" />
      </Row>
      {goal > 0 && <Meter percent={percent} label={t('payments.progress')} />}
    </Card>
  );
}
