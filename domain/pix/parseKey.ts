import { fail, ok, type Failure, type Result } from '../../types/result';
import { stripInvisible, tidy } from '../text';
import { AREA_CODE, isCanonicalKey, MAX_EMAIL_LENGTH, type PixKey, type PixKeyKind } from './key';

type Mistake =
  | 'empty'
  | 'unrecognized'
  | 'cpfCheckDigits'
  | 'cnpjCheckDigits'
  | 'phoneNotBrazilian'
  | 'phoneMissingAreaCode'
  | 'phoneBadAreaCode'
  | 'phoneNotMobile'
  | 'emailFormat'
  | 'emailTooLong';

type Reading = Result<PixKey, Mistake>;
type Ambiguous = Failure<'ambiguous'> & { candidates: PixKey[] };

const MAX_TYPED_LENGTH = 200;

/** What people and banks write before a key: "Chave Pix (CPF): ". */
const LABEL =
  /^(?:chave|pix|cpf|cnpj|celular|telefone|tel|e-?mail|mailto|aleat[oó]ria|[ ()])+[: ] ?/i;
const PHONE_LABEL = /cel|tel/i;
const CPF = /^\d{3}[. ]?\d{3}[. ]?\d{3}[-./ ]?\d{2}$/;
const CNPJ = /^[0-9A-Z]{2}[. ]?[0-9A-Z]{3}[. ]?[0-9A-Z]{3}[./ ]?[0-9A-Z]{4}[-. ]?\d{2}$/i;
const RANDOM_KEY = /^([0-9a-f]{8})-?([0-9a-f]{4})-?([0-9a-f]{4})-?([0-9a-f]{4})-?([0-9a-f]{12})$/i;
/** It ends in four digits together, so that a CPF with a slip in its mask is never one. */
const PHONE = /^[+(\d][-+(). \d]*\d{4}$/;

const checked = (kind: PixKeyKind, key: string, mistake: Mistake): Reading =>
  isCanonicalKey(key, kind) ? ok({ kind, key }) : fail(mistake);

const digitsOf = (text: string) => text.replace(/\D/g, '');

const readCpf = (text: string) => checked('cpf', digitsOf(text), 'cpfCheckDigits');

function readPhone(text: string): Reading {
  const digits = digitsOf(text);
  const isInternational = text.includes('+');
  if (isInternational && !digits.startsWith('55')) return fail('phoneNotBrazilian');
  // 55 is also an area code, so without a plus it is the country only in a long enough number.
  const prefix = isInternational ? /^550?/ : /^(?:(?:00)?55(?=\d{10}))?0?/;
  const national = digits.replace(prefix, '');
  if (national.length < 8 || national.length > 11) return fail('unrecognized');
  if (national.length < 10) return fail('phoneMissingAreaCode');
  if (!AREA_CODE.test(national.slice(0, 2))) return fail('phoneBadAreaCode');
  return checked('phone', `+55${national}`, 'phoneNotMobile');
}

function readElevenDigits(digits: string, label: string): Reading | Ambiguous {
  const cpf = readCpf(digits);
  const phone = readPhone(digits);
  if (/cpf/i.test(label)) return cpf;
  if (PHONE_LABEL.test(label)) return phone;
  if (cpf.ok && phone.ok) return { ...fail('ambiguous'), candidates: [cpf.value, phone.value] };
  return phone.ok ? phone : cpf;
}

function labelled(text: string) {
  const pasted = tidy(stripInvisible(text)).replace(/[\u2010-\u2015\u2212]/g, '-');
  const label = LABEL.exec(pasted)?.[0] ?? '';
  return { label, typed: pasted.slice(label.length) };
}

/** Recognises a key as typed or pasted, and gives it in the form that banks look up. */
export function parsePixKey(text: string): Reading | Ambiguous {
  if (text.length > MAX_TYPED_LENGTH) return fail('unrecognized');
  const { label, typed } = labelled(text);
  if (!label && !typed) return fail('empty');

  if (typed.includes('@')) {
    const mistake = typed.length > MAX_EMAIL_LENGTH ? 'emailTooLong' : 'emailFormat';
    return checked('email', typed.toLowerCase(), mistake);
  }
  if (RANDOM_KEY.test(typed)) {
    return ok({ kind: 'evp', key: typed.replace(RANDOM_KEY, '$1-$2-$3-$4-$5').toLowerCase() });
  }
  if (/^\d{11}$/.test(typed)) return readElevenDigits(typed, label);
  if (CPF.test(typed)) return readCpf(typed);
  if (CNPJ.test(typed)) {
    return checked('cnpj', typed.replace(/\W/g, '').toUpperCase(), 'cnpjCheckDigits');
  }
  const beginsLikeCpf = /^\d{3}\.\d{3}/.test(typed);
  return PHONE.test(typed) && !beginsLikeCpf ? readPhone(typed) : fail('unrecognized');
}

/**
 * The phone that eleven bare digits were read as. They may just as well be a CPF with one wrong
 * digit, and the money would then go to a stranger, so a form asks before it saves them.
 */
export function unconfirmedPhoneIn(text: string): string | undefined {
  const reading = parsePixKey(text);
  if (!reading.ok || reading.value.kind !== 'phone') return undefined;
  const { label, typed } = labelled(text);
  return /^\d{11}$/.test(typed) && !PHONE_LABEL.test(label) ? reading.value.key : undefined;
}
