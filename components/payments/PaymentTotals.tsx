import { StyleSheet } from 'react-native';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import { totalsOfList } from '@/store/selectors/payments';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Txt } from '../ui/Txt';

const HEADLINES = [
  ['paid', 'success'],
  ['pledged', 'amber'],
] as const;

/** What has come in and what is awaited, then the parts that add up to what has come in. */
export function PaymentTotals({ listId }: { listId: string }) {
  const { t, money } = useTexts();
  const totals = useAppSelector((state) => totalsOfList(state, listId));
  const { goal, mayExceed, hasMoneyGifts } = totals;
  const isMixed = goal > 0 && (mayExceed || hasMoneyGifts);
  const lines = (
    [
      ['towardGoals', isMixed],
      ['excess', mayExceed],
      ['moneyGifts', isMixed && hasMoneyGifts],
    ] as const
  ).flatMap(([name, isShown]) => (isShown ? name : []));

  return (
    <Card>
      <Row gap="cardGap" wrap>
        {HEADLINES.map(([name, tone]) => (
          <Column key={name} accessible style={styles.headline}>
            <Txt kind="caption" tone="inkHint">
              {t(`payments.statuses.${name}`)}
            </Txt>
            <Txt kind="strong" tone={tone}>
              {money(totals[name])}
            </Txt>
          </Column>
        ))}
      </Row>
      {goal > 0 && (
        <Column gap="hair">
          {[...lines, 'remaining' as const].map((name) => (
            <Row key={name} accessible spread wrap>
              <Txt kind="note" tone="inkSoft">
                {t(`payments.totals.${name}`, { goal: money(goal) })}
              </Txt>
              <Txt kind="label">{money(totals[name])}</Txt>
            </Row>
          ))}
        </Column>
      )}
    </Card>
  );
}

// Halves while both amounts fit, and else a line each: an amount is never broken.
const styles = StyleSheet.create({ headline: { flexGrow: 1, minWidth: '45%' } });
