import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import { totalsOfList } from '@/store/selectors/payments';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Meter } from '../ui/Meter';
import { Txt } from '../ui/Txt';

/** A list's group payments at a glance. A list without goals shows nothing. */
export function PaymentsSummary({ listId }: { listId: string }) {
  const stack = useStack();
  const { t, money } = useTexts();
  const { goal, paid, percent } = useAppSelector((state) => totalsOfList(state, listId));
  if (goal === 0) return null;
  return (
    <Card onPress={() => stack.navigate('Payments', { listId })}>
      <Row>
        <Column fill>
          <Txt kind="subtitle">{t('payments.title')}</Txt>
          <Txt kind="note" tone="inkSoft">
            {t('payments.paidOf', { paid: money(paid), goal: money(goal) })}
          </Txt>
        </Column>
        <Txt kind="strong" tone="brand">{`${percent}%`}</Txt>
        <Icon name="chevron-forward" size={18} tone="inkHint" />
      </Row>
      <Meter percent={percent} label={t('payments.progress')} />
    </Card>
  );
}
