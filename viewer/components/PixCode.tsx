import { payeeOf } from '../../domain/guest/payee';
import { buildPixCode } from '../../domain/pix';
import type { PixAccount } from '../../types/wishList';
import { useTexts } from '../texts';
import { Copyable } from './Copyable';
import { QrCode } from './QrCode';

type Props = { account: PixAccount; amount: number | null; afterPaying?: string };

/** Whom the money goes to, then copying, then the QR code: nobody can scan their own screen. */
export function PixCode({ account, amount, afterPaying }: Props) {
  const { t } = useTexts();
  const code = buildPixCode({ ...account, amount });
  if (!code.ok) return null;
  const payee = payeeOf(account);
  return (
    <div className="pix-code">
      <p className="holder">
        <span className="hint">{t.pix.check}</span>
        <b translate={false}>{payee.name}</b>
        <span className="hint">
          {t.pix.kinds[payee.kind]}: {payee.key}
        </span>
      </p>
      <Copyable
        prominent
        text={code.value}
        label={t.pix.copy}
        next={[t.pix.paste, !amount && t.pix.open, afterPaying].filter(Boolean).join(' ')}
      />
      <figure>
        <QrCode text={code.value} label={t.pix.qr} />
        <figcaption className="hint">{t.pix.scan}</figcaption>
      </figure>
    </div>
  );
}
