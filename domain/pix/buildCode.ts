import { MAX_CENTAVOS } from '../../types/fields';
import { fail, ok, type Result } from '../../types/result';
import { toBankCity, toBankName } from './bankText';
import { checksum, field, PIX_GUI } from './emv';
import { isCanonicalKey } from './key';

type Payment = {
  /** As `parsePixKey` gave it. */
  key: string;
  name: string;
  city: string;
  /** Centavos. With none, or zero, the payer types the amount at the bank. */
  amount?: number | null | undefined;
};

type Refusal = 'badKey' | 'nameRequired' | 'cityRequired' | 'badAmount';

const FORMAT = field('00', '01');
const SCHEME = field('00', PIX_GUI);
const NO_CATEGORY_IN_REAIS = field('52', '0000') + field('53', '986');
const COUNTRY = field('58', 'BR');
const NO_TRANSACTION_ID = field('62', field('05', '***'));
const CHECKSUM_HEADER = '6304';

const inReais = (centavos: number) =>
  `${Math.floor(centavos / 100)}.${String(centavos % 100).padStart(2, '0')}`;

/** The static BR Code ("Pix copia e cola") that pays this key. */
export function buildPixCode(payment: Payment): Result<string, Refusal> {
  const name = toBankName(payment.name);
  const city = toBankCity(payment.city);
  const amount = payment.amount ?? 0;
  if (!isCanonicalKey(payment.key)) return fail('badKey');
  if (!name) return fail('nameRequired');
  if (!city) return fail('cityRequired');
  if (!Number.isInteger(amount) || amount < 0 || amount > MAX_CENTAVOS) return fail('badAmount');

  const unchecked =
    FORMAT +
    field('26', SCHEME + field('01', payment.key)) +
    NO_CATEGORY_IN_REAIS +
    (amount > 0 ? field('54', inReais(amount)) : '') +
    COUNTRY +
    field('59', name) +
    field('60', city) +
    NO_TRANSACTION_ID +
    CHECKSUM_HEADER;
  return ok(unchecked + checksum(unchecked));
}
