import { useReadOnly } from '@/hooks/useReadOnly';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { Card } from '../ui/Card';
import { Column } from '../ui/Flex';
import { PillButton } from '../ui/PillButton';
import { ReadOnlyNotice } from '../ui/ReadOnlyNotice';
import { Txt } from '../ui/Txt';

/** Heads the money that no goal awaits. */
export function MoneyGiftsCard({ listId, giftId }: { listId: string; giftId?: string }) {
  const stack = useStack();
  const { t } = useTexts();
  const limit = useReadOnly('lists', listId);
  return (
    <Card>
      <Column gap="hair">
        <Txt kind="subtitle">{t('payments.moneyGifts.title')}</Txt>
        <Txt kind="note" tone="inkSoft">
          {t('payments.moneyGifts.body')}
        </Txt>
      </Column>
      <ReadOnlyNotice limit={limit} />
      {!limit && (
        <PillButton
          small
          look="soft"
          label={t('payments.moneyGifts.add')}
          onPress={() => stack.navigate('ContributionEditor', { listId, giftId })}
        />
      )}
    </Card>
  );
}
