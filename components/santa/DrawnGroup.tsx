import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import type { Participant } from '@/types/santa';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Meter } from '../ui/Meter';
import { Tag } from '../ui/Tag';
import { Txt } from '../ui/Txt';

/** Tells who has viewed their match, and never what it is. */
export function DrawnGroup({ group }: { group: readonly Participant[] }) {
  const stack = useStack();
  const { t } = useTexts();
  const viewed = group.filter((participant) => participant.viewed).length;
  const progress = t('santa.viewedCount', { count: viewed, total: group.length });

  return (
    <>
      <Column gap="tight">
        <Txt kind="strong">{progress}</Txt>
        <Meter label={progress} percent={Math.round((100 * viewed) / (group.length || 1))} />
        <Txt kind="note" tone="inkSoft">
          {t('santa.passThePhone')}
        </Txt>
      </Column>
      <Column gap="tight">
        {group.map(({ id, name, viewed: hasViewed }) => (
          <Card key={id} onPress={() => stack.navigate('SantaReveal', { participantId: id })}>
            <Row>
              <Txt fill>{name}</Txt>
              {hasViewed ? (
                <Tag tone="success" icon="checkmark-circle" label={t('santa.viewed')} />
              ) : (
                <Tag icon="lock-closed-outline" label={t('santa.notViewed')} />
              )}
            </Row>
          </Card>
        ))}
      </Column>
    </>
  );
}
