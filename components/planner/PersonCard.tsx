import { useReadOnly } from '@/hooks/useReadOnly';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import type { Person } from '@/types/planner';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { IconTile } from '../ui/IconTile';
import { Tag } from '../ui/Tag';
import { Txt } from '../ui/Txt';
import { BudgetSummary } from './BudgetSummary';

export function PersonCard({ person }: { person: Person }) {
  const stack = useStack();
  const { t } = useTexts();
  const isReadOnly = useReadOnly('people', person.id) !== undefined;
  return (
    <Card onPress={() => stack.navigate('PersonDetail', { personId: person.id })}>
      <Row gap="cardGap">
        <IconTile name="person-outline" />
        <Txt kind="subtitle" fill>
          {person.name}
        </Txt>
      </Row>
      <BudgetSummary person={person} />
      {isReadOnly && (
        <Row>
          <Tag tone="amber" icon="lock-closed" label={t('common.readOnlyTag')} />
        </Row>
      )}
    </Card>
  );
}
