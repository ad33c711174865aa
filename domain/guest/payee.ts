import type { SharedList } from '../../types/sharedList';
import type { PixAccount } from '../../types/wishList';
import { buildPixCode, formatPixKey, kindOfPixKey } from '../pix';

/** Anyone can make a link, so details that give no valid code count as no key at all. */
export const payableAccount = ({ pix }: Pick<SharedList, 'pix'>) =>
  pix && buildPixCode(pix).ok ? pix : undefined;

/** Whom a payer should see at the bank. The name is as the owner typed it, not as the code cuts it. */
export const payeeOf = ({ name, key }: PixAccount) => ({
  name,
  kind: kindOfPixKey(key),
  key: formatPixKey(key),
});
