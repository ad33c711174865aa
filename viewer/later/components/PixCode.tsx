import { payeeOf } from '../../../domain/guest/payee';
import { buildPixCode } from '../../../domain/pix';
import type { SharedList } from '../../../types/sharedList';
import type { PixAccount } from '../../../types/wishList';
import { useTexts } from '../texts';
import { Copyable, type CopyOptions } from './Copyable';
import { KeyWarning } from './LinkNotices';
import { QrCode } from './QrCode';

/** `account` is one that `payableAccount` gave. With no amount, the guest types it at the bank. */
type Payment = { account: PixAccount; amount?: number | undefined };

function codeOf({ account, amount }: Payment) {
  const code = buildPixCode({ ...account, amount });
  return code.ok ? code.value : '';
}

/** Whom the money goes to, as the guest should find it at the bank. */
export function Payee({ list, account }: { list: SharedList; account: PixAccount }) {
  const { t } = useTexts();
  const payee = payeeOf(account);
  return (
    <>
      <KeyWarning list={list} />
      <p className="holder">
        <span className="hint">{t.pix.check}</span>
        <b translate={false}>{payee.name}</b>
        <span className="hint">
          {t.pix.kinds[payee.kind]}: {payee.key}
        </span>
      </p>
    </>
  );
}

/** The code itself. It comes after copying, or folded: nobody can scan their own screen. */
export function RawPix(payment: Payment) {
  const { t, money } = useTexts();
  const code = codeOf(payment);
  return (
    <div className="raw-pix">
      <figure>
        <QrCode text={code} label={t.pix.qr} />
        {payment.amount && <b className="print-only">{money(payment.amount)}</b>}
        <figcaption className="hint">{t.pix.scan}</figcaption>
      </figure>
      <p className="selectable" translate={false}>
        {code}
      </p>
    </div>
  );
}

type CopyProps = Payment & CopyOptions & { afterPaying?: string };

export function CopyPix({ account, amount, afterPaying, ...options }: CopyProps) {
  const { t, roundMoney } = useTexts();
  return (
    <Copyable
      {...options}
      text={codeOf({ account, amount })}
      label={amount ? t.pix.copyFor(roundMoney(amount)) : t.pix.copy}
      next={[t.pix.paste, !amount && t.pix.open, afterPaying].filter(Boolean).join(' ')}
    />
  );
}
