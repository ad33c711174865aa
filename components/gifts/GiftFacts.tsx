import { StyleSheet } from 'react-native';
import { quantityOf, stillWanted } from '@/domain/givers/quantity';
import { costOf } from '@/domain/guest/gift';
import { progressOf } from '@/domain/payments/groupGift';
import { isUnnamed } from '@/domain/scanner/unnamed';
import { useTexts } from '@/hooks/useTexts';
import { space } from '@/theme/metrics';
import type { SharedGift } from '@/types/sharedList';
import { Row } from '../ui/Flex';
import { Tag } from '../ui/Tag';
import { Txt } from '../ui/Txt';

type Props = {
  gift: Omit<SharedGift, 'group'>;
  group: SharedGift['group'];
  isReadOnly?: boolean;
  /** Only the owner can name a scanned gift, so only the owner is asked to. */
  isOwn?: boolean;
};

/** Price, store and state, as one's own gifts and a friend's both show them. */
export function GiftFacts({ gift, group, isReadOnly, isOwn }: Props) {
  const { t, guest, money } = useTexts();
  const progress = group && progressOf(group);
  const cost = costOf({ price: gift.price, group });
  const place = [gift.store, gift.category].filter(Boolean).join(' · ');
  const quantity = quantityOf(gift);
  return (
    <Row wrap style={styles.facts}>
      {cost !== undefined && (
        <Txt kind="strong" tone="brand">
          {money(cost)}
        </Txt>
      )}
      {place !== '' && (
        <Txt kind="caption" tone="inkHint">
          {place}
        </Txt>
      )}
      {gift.taken && <Tag tone="success" icon="checkmark" label={guest.gift.taken} />}
      {!gift.taken && quantity > 1 && (
        <Tag tone="ink" label={guest.gift.stillWanted(stillWanted(gift), quantity)} />
      )}
      {gift.priority !== 'medium' && (
        <Tag
          tone={gift.priority === 'high' ? 'brand' : 'inkSoft'}
          label={guest.gift.priorities[gift.priority]}
        />
      )}
      {progress && (
        <Tag
          tone={progress.funded ? 'success' : 'amber'}
          label={t('gifts.groupGift', { percent: progress.percent })}
        />
      )}
      {isOwn && isUnnamed(gift) && (
        <Tag tone="amber" icon="pencil" label={t('scanner.unnamed.tag')} />
      )}
      {isReadOnly && <Tag tone="amber" icon="lock-closed" label={t('common.readOnlyTag')} />}
    </Row>
  );
}

const styles = StyleSheet.create({ facts: { rowGap: space.hair } });
