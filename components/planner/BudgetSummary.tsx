import { totalsOf } from '@/domain/planner/budget';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import { plannedGiftsOf } from '@/store/selectors/planner';
import type { Person } from '@/types/planner';
import { Column, Row } from '../ui/Flex';
import { Tag } from '../ui/Tag';
import { Txt } from '../ui/Txt';

export function BudgetSummary({ person }: { person: Person }) {
  const { t, money } = useTexts();
  const gifts = useAppSelector((state) => plannedGiftsOf(state, person.id));
  const totals = totalsOf(person, gifts);
  const isOver = totals.remaining < 0;

  return (
    <Column gap="hair">
      {(['budget', 'spent'] as const).map((line) => (
        <Row key={line} spread wrap>
          <Txt kind="note" tone="inkSoft">
            {t(`planner.${line}`)}
          </Txt>
          <Txt kind="label">{money(totals[line])}</Txt>
        </Row>
      ))}
      <Row spread wrap>
        <Txt kind="strong">{t('planner.remaining')}</Txt>
        <Txt kind="strong" tone={isOver ? 'error' : 'success'}>
          {money(totals.remaining)}
        </Txt>
      </Row>
      {isOver && (
        <Row>
          <Tag tone="error" icon="alert-circle" label={t('planner.overBudget')} />
        </Row>
      )}
    </Column>
  );
}
