import { fail, ok, type Result } from '../../types/result';
import type { PixAccount } from '../../types/wishList';
import { stripInvisible } from '../text';
import { checksum, PIX_GUI, readFields } from './emv';
import { isCanonicalKey } from './key';
import { parsePixKey } from './parseKey';

export type PixCodeRefusal = 'notAPixCode' | 'damaged' | 'dynamic' | 'badKey';

const MAX_PASTED_LENGTH = 4000;

/** The Pix account may be in any of the fields 26 to 51, among those of card networks. */
function findAccount(fields: Map<string, string>) {
  return [...fields]
    .filter(([id]) => id >= '26' && id <= '51')
    .map(([, value]) => readFields(value).fields)
    .find((account) => account.get('00')?.toLowerCase() === PIX_GUI);
}

function canonicalKey(key: string): string | undefined {
  // In a code, eleven digits can only be a CPF.
  if (/^\d{11}$/.test(key)) return isCanonicalKey(key) ? key : undefined;
  const parsed = parsePixKey(key);
  return parsed.ok ? parsed.value.key : undefined;
}

/** The holder's details in a pasted static Pix code. Words and line breaks around it are fine. */
export function parsePixCode(text: string): Result<PixAccount, PixCodeRefusal> {
  const pasted = stripInvisible(text.slice(0, MAX_PASTED_LENGTH))
    .replace(/[\r\n]/g, '')
    .replace(/\u00a0/g, ' ');
  const start = pasted.indexOf('000201');
  if (start < 0 || !pasted.toLowerCase().includes(PIX_GUI)) return fail('notAPixCode');

  const code = pasted.slice(start);
  const { fields, end } = readFields(code);
  const account = findAccount(fields);
  const isIntact = fields.get('63')?.toUpperCase() === checksum(code.slice(0, end - 4));
  if (!isIntact || !account) return fail('damaged');
  // A dynamic code holds the address of one charge at a bank, in place of a key.
  if (!account.has('01')) return fail('dynamic');

  const key = canonicalKey(account.get('01') ?? '');
  const textOf = (id: string) => fields.get(id)?.trim() ?? '';
  return key ? ok({ key, name: textOf('59'), city: textOf('60') }) : fail('badKey');
}
