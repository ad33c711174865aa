// One path for each function: the package's index would put all its data tables in the app.
import { isValidCnpj } from '@brazilian-utils/brazilian-utils/is-valid-cnpj';
import { isValidCpf } from '@brazilian-utils/brazilian-utils/is-valid-cpf';

export type PixKeyKind = 'cpf' | 'cnpj' | 'phone' | 'email' | 'evp';
export type PixKey = { kind: PixKeyKind; key: string };

/** Field 26 holds 99 characters, and 22 of them are not the key's. */
export const MAX_EMAIL_LENGTH = 77;

const EMAIL =
  /^[a-z0-9.!#$&'*+/=?^_`{|}~-]+@(?:[a-z0-9](?:[a-z0-9-]*[a-z0-9])?\.)+[a-z][a-z0-9-]*[a-z0-9]$/;

export const AREA_CODE = /^(?:[14689][1-9]|2[12478]|3[1-578]|5[1345]|7[134579])$/;

const IS_CANONICAL: Record<PixKeyKind, (key: string) => boolean> = {
  cpf: (key) => /^\d{11}$/.test(key) && isValidCpf(key),
  cnpj: (key) => /^[0-9A-Z]{14}$/.test(key) && isValidCnpj(key, { version: 2 }),
  phone: (key) => /^\+55\d\d9\d{8}$/.test(key) && AREA_CODE.test(key.slice(3, 5)),
  email: (key) => key.length <= MAX_EMAIL_LENGTH && EMAIL.test(key),
  evp: (key) => /^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/.test(key),
};

/** The kind of a stored key. A phone always has its +55, so eleven digits are always a CPF. */
export function kindOfPixKey(key: string): PixKeyKind {
  if (key.includes('@')) return 'email';
  if (key.startsWith('+')) return 'phone';
  return key.length === 11 ? 'cpf' : key.length === 14 ? 'cnpj' : 'evp';
}

/** Whether `key` is valid and in the one form that banks look up. */
export const isCanonicalKey = (key: string, kind = kindOfPixKey(key)) => IS_CANONICAL[kind](key);

/** A stored key as people write it. The mask is such that it reads back as the same key. */
export function formatPixKey(key: string): string {
  switch (kindOfPixKey(key)) {
    case 'cpf':
      return key.replace(/^(...)(...)(...)/, '$1.$2.$3-');
    case 'cnpj':
      return key.replace(/^(..)(...)(...)(....)/, '$1.$2.$3/$4-');
    case 'phone':
      return key.replace(/^\+55(..)(.....)/, '+55 ($1) $2-');
    default:
      return key;
  }
}
