import { StyleSheet } from 'react-native';
import { useCommand } from '@/hooks/useCommand';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { patch } from '@/store/commands/commit';
import type { PlannedGift } from '@/types/planner';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Txt } from '../ui/Txt';

export function PlannedGiftCard({ gift }: { gift: PlannedGift }) {
  const stack = useStack();
  const { run } = useCommand();
  const { t, money } = useTexts();
  const { id, name, price, bought } = gift;

  return (
    <Card tight>
      <Row>
        <Tappable
          role="checkbox"
          aria-checked={bought}
          aria-label={t('planner.gift.markBought', { name })}
          onPress={() => run(patch('plannedGifts', id, { bought: !bought }))}
          style={styles.check}
        >
          <Icon
            name={bought ? 'checkmark-circle' : 'ellipse-outline'}
            tone={bought ? 'success' : 'inkHint'}
            size={28}
          />
        </Tappable>
        <Tappable
          onPress={() => stack.navigate('PlannedGiftEditor', { giftId: id })}
          style={styles.details}
        >
          <Column fill>
            <Txt>{name}</Txt>
            <Txt kind="note" tone="inkSoft">
              {money(price)} · {t(bought ? 'planner.gift.bought' : 'planner.gift.notBought')}
            </Txt>
          </Column>
          <Icon name="chevron-forward" size={18} tone="inkHint" />
        </Tappable>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  check: { alignItems: 'center', justifyContent: 'center' },
  details: { flex: 1, flexDirection: 'row', alignItems: 'center' },
});
