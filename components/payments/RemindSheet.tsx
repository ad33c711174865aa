import type { Entry } from '@/domain/payments/ledger';
import { buildPixCode } from '@/domain/pix';
import { useHandOff } from '@/hooks/useHandOff';
import { useTexts } from '@/hooks/useTexts';
import type { PixAccount } from '@/types/wishList';
import { NoKeyNotice } from './NoKeyNotice';
import { PillButton } from '../ui/PillButton';
import { Quote } from '../ui/Quote';
import { Sheet } from '../ui/Sheet';
import { Txt } from '../ui/Txt';

type Props = { entry: Entry; account: PixAccount | undefined; onClose(): void };

/** A ready message for someone who has pledged, with the code for their amount. */
export function RemindSheet({ entry: { contribution, gift }, account, onClose }: Props) {
  const { t, money } = useTexts();
  const { send, copy } = useHandOff();
  const { contributor: name, amount } = contribution;
  const code = account && buildPixCode({ ...account, amount });
  const greeting = t('payments.remind.message', {
    name,
    amount: money(amount),
    gift: gift.name,
    holder: account?.name ?? '',
  });
  return (
    <Sheet title={t('payments.remind.title', { name })} onClose={onClose}>
      {code?.ok ? (
        <>
          <Quote>{`${greeting}\n\n${code.value}`}</Quote>
          <PillButton
            icon="paper-plane-outline"
            label={t('payments.remind.send')}
            onPress={() => send(`${greeting}\n\n${code.value}`)}
          />
          <PillButton
            look="soft"
            icon="copy-outline"
            label={t('payments.remind.copyCode')}
            onPress={() => copy(code.value, t('payments.code.copied'))}
          />
          <Txt kind="caption" tone="inkHint" center>
            {t('payments.remind.tip')}
          </Txt>
        </>
      ) : (
        <NoKeyNotice listId={gift.listId} />
      )}
    </Sheet>
  );
}
