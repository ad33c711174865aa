import { payeeOf } from '@/domain/guest/payee';
import { buildPixCode } from '@/domain/pix';
import { useHandOff } from '@/hooks/useHandOff';
import { useTexts } from '@/hooks/useTexts';
import type { PixAccount } from '@/types/wishList';
import { Fold } from '../form/Fold';
import { Notice } from '../ui/Notice';
import { PillButton } from '../ui/PillButton';
import { QrCode } from '../ui/QrCode';
import { Quote } from '../ui/Quote';
import { Txt } from '../ui/Txt';

type Props = {
  account: PixAccount;
  amount?: number | undefined;
  /** Puts the QR code and the raw code behind a tap. */
  folded?: boolean;
  onCopied?(): void;
};

/** Copying comes first, since nobody can scan their own screen. */
export function PixCode({ account, amount, folded, onCopied }: Props) {
  const { t, guest } = useTexts();
  const { copy } = useHandOff();
  const code = buildPixCode({ ...account, amount });
  if (!code.ok) return <Notice kind="error" text={t('payments.code.unusable')} />;
  const payee = payeeOf(account);
  return (
    <>
      <PillButton
        icon="copy-outline"
        label={t('payments.code.copy')}
        onPress={async () => (await copy(code.value, t('payments.code.copied'))) && onCopied?.()}
      />
      <Txt kind="note" tone="inkSoft" center>
        {t('payments.code.check')}
        <Txt kind="strong">{`\n${payee.name}\n`}</Txt>
        {`${t(`payments.kinds.${payee.kind}`)}: ${payee.key}`}
      </Txt>
      <Fold label={guest.pix.show} startsOpen={!folded}>
        <QrCode text={code.value} label={t('payments.code.qr')} maxWidth={220} />
        <Quote kind="caption">{code.value}</Quote>
      </Fold>
    </>
  );
}
