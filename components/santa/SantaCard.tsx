import { useReadOnly } from '@/hooks/useReadOnly';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import { participantsOf } from '@/store/selectors/santa';
import type { Santa } from '@/types/santa';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { IconTile } from '../ui/IconTile';
import { Tag } from '../ui/Tag';
import { Txt } from '../ui/Txt';

export function SantaCard({ santa }: { santa: Santa }) {
  const stack = useStack();
  const { t, date } = useTexts();
  const count = useAppSelector((state) => participantsOf(state, santa.id).length);
  const isReadOnly = useReadOnly('santas', santa.id) !== undefined;
  const isDrawn = santa.state === 'drawn';

  return (
    <Card onPress={() => stack.navigate('SantaDetail', { santaId: santa.id })}>
      <Row gap="cardGap">
        <IconTile name="shuffle" large />
        <Column fill>
          <Txt kind="subtitle">{santa.name}</Txt>
          {santa.date && (
            <Txt kind="note" tone="inkSoft">
              {date(santa.date)}
            </Txt>
          )}
        </Column>
      </Row>
      <Row wrap>
        <Tag
          icon={isDrawn ? 'checkmark-circle' : 'create-outline'}
          tone={isDrawn ? 'success' : 'inkSoft'}
          label={t(`santa.states.${santa.state}`)}
        />
        <Tag icon="people-outline" label={t('santa.peopleCount', { count })} />
        {isReadOnly && <Tag tone="amber" icon="lock-closed" label={t('common.readOnlyTag')} />}
      </Row>
    </Card>
  );
}
