import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { newsOfWish } from '@/domain/planner/wish';
import { shopNameOf } from '@/domain/shops';
import { hostOf } from '@/domain/storeLink';
import { useCommand } from '@/hooks/useCommand';
import { useHandOff } from '@/hooks/useHandOff';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { patch } from '@/store/commands/commit';
import { useAppSelector } from '@/store/hooks';
import type { PlannedGift } from '@/types/planner';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { PillButton } from '../ui/PillButton';
import { Tappable } from '../ui/Tappable';
import { Txt } from '../ui/Txt';

export function PlannedGiftCard({ gift }: { gift: PlannedGift }) {
  const stack = useStack();
  const { run } = useCommand();
  const { t, money } = useTexts();
  const { openLink } = useHandOff();
  const { id, name, price, bought } = gift;
  const wish = useAppSelector(
    (state) => newsOfWish(gift.savedListGiftRef, state.records.savedLists),
    shallowEqual,
  );
  const link = wish?.link ?? gift.link;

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
      {!bought && wish?.isTaken && <Notice kind="warning" text={t('planner.gift.takenSince')} />}
      {link && (
        <PillButton
          small
          look="plain"
          icon="open-outline"
          label={t('planner.gift.seeAt', { shop: shopNameOf(link) ?? hostOf(link) ?? '' })}
          onPress={() => openLink(link)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  check: { alignItems: 'center', justifyContent: 'center' },
  details: { flex: 1, flexDirection: 'row', alignItems: 'center' },
});
