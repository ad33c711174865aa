import { useState } from 'react';
import { quantityOf } from '@/domain/givers/quantity';
import { useCommand } from '@/hooks/useCommand';
import { useDialogs } from '@/hooks/useDialogs';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { patch } from '@/store/commands/commit';
import { MAX_QUANTITY } from '@/types/fields';
import type { Gift } from '@/types/gift';
import { Row } from '../ui/Flex';
import { Notice } from '../ui/Notice';
import { PillButton } from '../ui/PillButton';

/** What to do about a product that the list has, while scanning goes on. */
export function AlreadyListed({ gift }: { gift: Gift }) {
  const stack = useStack();
  const { run } = useCommand();
  const { absorbSecondTap } = useDialogs();
  const { t } = useTexts();
  const [before] = useState(gift);
  const { id, listId, name } = gift;
  const count = quantityOf(gift);
  const isRaised = count > quantityOf(before);

  function want(quantity: number | undefined) {
    absorbSecondTap();
    run(patch('gifts', id, { quantity }));
  }

  return (
    <>
      {isRaised ? (
        <Notice
          kind="success"
          text={t('scanner.nowWanted', { name, quantity: count })}
          action={{ label: t('common.undo'), onPress: () => want(before.quantity) }}
        />
      ) : (
        <Notice text={t('scanner.duplicate', { name: count > 1 ? `${count} × ${name}` : name })} />
      )}
      <Row wrap>
        <PillButton
          grow
          small
          look="soft"
          label={t('scanner.openGift')}
          onPress={() => stack.isFocused() && stack.push('GiftEditor', { listId, giftId: id })}
        />
        {count < MAX_QUANTITY && (
          <PillButton grow small label={t('scanner.wantMore')} onPress={() => want(count + 1)} />
        )}
      </Row>
    </>
  );
}
