import { buildPixCode, formatPixKey, kindOfPixKey } from '../../domain/pix';
import type { SharedList } from '../../types/sharedList';
import { useTexts } from '../texts';
import { Copyable } from './Copyable';
import { QrCode } from './QrCode';

export type Holder = NonNullable<SharedList['pix']>;

/** Whom the money goes to, then copying, then the QR code: nobody can scan their own screen. */
export function PixCode({ holder, amount }: { holder: Holder; amount: number | null }) {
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
        next={amount ? t.pix.paste : `${t.pix.paste} ${t.pix.open}`}
      />
      <figure>
        <QrCode text={code.value} label={t.pix.qr} />
        <figcaption className="hint">{t.pix.scan}</figcaption>
      </figure>
    </div>
  );
}
