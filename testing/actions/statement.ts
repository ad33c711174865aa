import { reviewStatement, withChoice } from '@/domain/statement/review';
import { settleStatement } from '@/store/commands/statement';

export function statementActions({ any, roll, records }) {
  const statement = [];

  /** Reads a statement that grows, so that each reading overlaps the ones before. */
  function readAgain() {
    const { contributor = 'Ana', amount = 500 } = any('contributions');
    statement.push({
      date: '2027-01-06',
      amount: amount + roll(2) * 150,
      text: `Pix de ${contributor}`,
    });
    const money = Object.values(records().contributions);
    const { lines } = reviewStatement(statement.slice(-5), money, () => true);
    const used = money.filter(({ status }) => status === 'paid').map(({ creditKey }) => creditKey);
    expect(lines.filter(({ credit }) => used.includes(credit.key))).toEqual([]);

    const [line] = lines;
    const payment = { listId: any('lists').id, contributor };
    return settleStatement(line ? withChoice(lines, line.credit.key, line.use ?? { payment }) : []);
  }
  return [[2, readAgain]];
}
