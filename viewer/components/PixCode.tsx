import { buildPixCode, formatPixKey, kindOfPixKey } from '../../domain/pix';
import type { SharedList } from '../../types/sharedList';
import { useTexts } from '../texts';
import { Copyable } from './Copyable';
import { QrCode } from './QrCode';

export type Holder = NonNullable<SharedList['pix']>;

type Props = { holder: Holder; amount: number | null; afterPaying?: string };

/** Whom the money goes to, then copying, then the QR code: nobody can scan their own screen. */
export function PixCode({ holder, amount, afterPaying }: Props) {
  const { t } = useTexts();
  const code = buildPixCode({ ...holder, amount });
  if (!code.ok) return null;
  return (
    <div className="pix-code">
      <p className="holder">
        <span className="hint">{t.pix.check}</span>
        <b translate={false}>{holder.name}</b>
        <span className="hint">
          {t.pix.kinds[kindOfPixKey(holder.key)]}: {formatPixKey(holder.key)}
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
