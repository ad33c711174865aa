import { StyleSheet } from 'react-native';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import { totalsOfList } from '@/store/selectors/payments';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Txt } from '../ui/Txt';

const FIGURES = [
  ['goal', 'ink'],
  ['paid', 'success'],
  ['pledged', 'amber'],
  ['remaining', 'brand'],
] as const;

export function PaymentTotals({ listId }: { listId: string }) {
  const { t, money } = useTexts();
  const totals = useAppSelector((state) => totalsOfList(state, listId));
  return (
    <Card>
      <Row wrap gap="cardGap">
        {FIGURES.map(([name, tone]) => (
          <Column key={name} accessible style={styles.figure}>
            <Txt kind="caption" tone="inkHint">
              {t(`payments.totals.${name}`)}
            </Txt>
            <Txt kind="strong" tone={tone}>
              {money(totals[name])}
            </Txt>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ figure: { minWidth: '46%' } });
