import { LIMITS } from '@/domain/limits';
import { useTexts } from '@/hooks/useTexts';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Txt } from '../ui/Txt';

const BENEFITS = ['lists', 'santa', 'planner', 'pix', 'ads'] as const;

export function Benefits() {
  const { t } = useTexts();
  return (
    <Card>
      {BENEFITS.map((benefit) => (
        <Row key={benefit}>
          <Icon name="checkmark-circle" tone="success" />
          <Txt kind="note" fill>
            {t(`premium.benefits.${benefit}`, { max: LIMITS.participants.premium })}
          </Txt>
        </Row>
      ))}
    </Card>
  );
}
