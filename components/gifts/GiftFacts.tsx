import { costOf } from '@/domain/guest/gift';
import { progressOf } from '@/domain/payments/groupGift';
import { useTexts } from '@/hooks/useTexts';
import type { SharedGift } from '@/types/sharedList';
import { Column, Row } from '../ui/Flex';
import { Tag } from '../ui/Tag';
import { Txt } from '../ui/Txt';

type Props = { gift: Omit<SharedGift, 'group'>; group: SharedGift['group']; isReadOnly?: boolean };

const PRIORITY_TONES = { high: 'brand', medium: 'inkSoft', low: 'inkSoft' } as const;

/** Price, store and state, as one's own gifts and a friend's both show them. */
export function GiftFacts({ gift, group, isReadOnly }: Props) {
  const { t, money } = useTexts();
  const progress = group && progressOf(group);
  const cost = costOf({ price: gift.price, group });
  const place = [gift.store, gift.category].filter(Boolean).join(' · ');
  return (
    <Column gap="hair">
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
      <Row gap="hair" wrap>
        {gift.taken && <Tag tone="success" icon="checkmark" label={t('gifts.taken')} />}
        <Tag
          tone={PRIORITY_TONES[gift.priority]}
          label={t(`gifts.priorityTags.${gift.priority}`)}
        />
        {progress && (
          <Tag
            tone={progress.funded ? 'success' : 'amber'}
            label={t('gifts.groupGift', { percent: progress.percent })}
          />
        )}
        {isReadOnly && <Tag tone="amber" icon="lock-closed" label={t('common.readOnlyTag')} />}
      </Row>
    </Column>
  );
}
