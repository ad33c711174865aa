import { isValidMobilePhone } from '@brazilian-utils/brazilian-utils';
import fc from 'fast-check';
import { cases } from '../../testing/cases/pix-keys.json';
import { anyPixKey } from '../../testing/pixKeys';
import { buildPixCode, formatPixKey, kindOfPixKey, parsePixKey, unconfirmedPhoneIn } from '.';

const REASONS = {
  cpf_repeated: 'cpfCheckDigits',
  cnpj_repeated: 'cnpjCheckDigits',
  phone_missing_ddd: 'phoneMissingAreaCode',
  phone_bad_ddd: 'phoneBadAreaCode',
};
const reasonOf = (label) => REASONS[label] ?? label.replace(/_(.)/g, (_, c) => c.toUpperCase());

test.each(cases)('reads $input', ({ input, expect: wanted }) => {
  expect(parsePixKey(input)).toEqual(
    wanted.ambiguous
      ? { ok: false, reason: 'ambiguous', candidates: wanted.ambiguous }
      : wanted.error
        ? { ok: false, reason: reasonOf(wanted.error) }
        : { ok: true, value: wanted },
  );
});

test.each([
  ['Chave Pix: ana@example.com', 'ana@example.com'],
  ['mailto:ana@example.com', 'ana@example.com'],
  ['pix@example.com', 'pix@example.com'],
  ['CPF 11987654374', '11987654374'],
  ['Pix (celular): 11987654374', '+5511987654374'],
  ['Pix (11) 98765-4374', '+5511987654374'],
  ['119876543-74', '11987654374'],
  ['11 9 8765 4374', '+5511987654374'],
  ['1198765-4374', '+5511987654374'],
  ['5511987654321', '+5511987654321'],
  ['55998765432', '+5555998765432'],
  ['12.abc.345/01de-35', '12ABC34501DE35'],
  ['0F8E2C1A-7B3D-4C59-9A60-5D4E3F2A1B0C', '0f8e2c1a-7b3d-4c59-9a60-5d4e3f2a1b0c'],
])('reads %s as %s', (input, key) => {
  expect(parsePixKey(input)).toMatchObject({ ok: true, value: { key } });
});

test.each(['119876543-21', '119 876 543 21', '119.876.54321', '119.8765.43-21', 'CPF 11987654321'])(
  'the mistyped CPF %s does not become a phone',
  (input) => expect(parsePixKey(input).ok).toBe(false),
);

test.each([
  ['11987654375', '+5511987654375'],
  [' Pix: 11987654375', '+5511987654375'],
  ['Celular: 11987654375', undefined],
  ['(11) 98765-4375', undefined],
  ['5511987654375', undefined],
  ['12345678909', undefined],
])('%s needs confirming as %s', (input, phone) => {
  expect(unconfirmedPhoneIn(input)).toBe(phone);
});

test('accepts the same area codes as brazilian-utils', () => {
  for (let area = 10; area < 100; area++) {
    const phone = `(${area}) 98765-4321`;
    expect([area, parsePixKey(phone).ok]).toEqual([area, isValidMobilePhone(phone)]);
  }
});

test('a displayed key reads back as the same key of the same kind', () => {
  fc.assert(
    fc.property(anyPixKey, ({ kind, key }) => {
      expect(kindOfPixKey(key)).toBe(kind);
      expect(parsePixKey(formatPixKey(key))).toEqual({ ok: true, value: { kind, key } });
    }),
    { numRuns: 500 },
  );
});

test('whatever is accepted can be paid', () => {
  const keyLike = fc.string({ unit: fc.constantFrom(...'0123456789995511 ()+-./@aF'), size: '+1' });
  fc.assert(
    fc.property(fc.oneof(keyLike, fc.stringMatching(/^[+(]?[0-9]{9,14}$/), fc.string()), (text) => {
      const parsed = parsePixKey(text);
      return !parsed.ok || buildPixCode({ key: parsed.value.key, name: 'A', city: 'B' }).ok;
    }),
    { numRuns: 3000 },
  );
});
