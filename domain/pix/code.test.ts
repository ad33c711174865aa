import fc from 'fast-check';
import { createDynamicPix, createStaticPix, parsePix } from 'pix-utils';
import { cases } from '../../testing/cases/pix-codes.json';
import { anyPixKey } from '../../testing/pixKeys';
import { MAX_CENTAVOS } from '../../types/fields';
import { buildPixCode, parsePixCode, toBankCity, toBankName } from '.';
import { checksum, field } from './emv';

const ana = { key: 'ana@example.com', name: 'Ana Lima', city: 'Recife' };
const anasCode = buildPixCode(ana).value;

describe('building', () => {
  test.each(cases)('$id', ({ input, expect: code }) => {
    expect(buildPixCode(input)).toMatchObject(code ? { ok: true, value: code } : { ok: false });
  });

  test.each([
    [{ key: '11987654321' }, 'badKey'],
    [{ key: 'ANA@EXAMPLE.COM' }, 'badKey'],
    [{ name: '🎁' }, 'nameRequired'],
    [{ city: ' - ' }, 'cityRequired'],
    [{ amount: 10.5 }, 'badAmount'],
    [{ amount: NaN }, 'badAmount'],
  ])('refuses %j', (change, reason) => {
    expect(buildPixCode({ ...ana, ...change })).toEqual({ ok: false, reason });
  });

  test('pix-utils reads back every code, and so do we', () => {
    const text = fc
      .string({
        unit: fc.oneof(
          fc.constantFrom(...'aÉç &’ß'),
          fc.string({ unit: 'grapheme', maxLength: 1 }),
        ),
        maxLength: 40,
      })
      .map((rest) => `Z${rest}`);
    const amount = fc.oneof(fc.nat(50_000), fc.integer({ min: 0, max: MAX_CENTAVOS }));
    fc.assert(
      fc.property(anyPixKey, text, text, amount, ({ key }, typedName, typedCity, amount) => {
        const code = buildPixCode({ key, name: typedName, city: typedCity, amount }).value;
        const [name, city] = [toBankName(typedName), toBankCity(typedCity)];
        const read = parsePix(code);
        expect(code).toMatch(/^[ -~]+$/);
        expect(read).toMatchObject({ pixKey: key, merchantName: name, merchantCity: city });
        expect(Math.round((read.transactionAmount || 0) * 100)).toBe(amount);
        expect(parsePixCode(code)).toEqual({ ok: true, value: { key, name, city } });
        expect(toBankName(name)).toBe(name);
      }),
      { numRuns: 1000 },
    );
  });
});

describe('reading a pasted code', () => {
  const sealed = (key, name = 'Ana') => {
    const account = field('27', field('00', 'BR.GOV.BCB.PIX') + field('01', key));
    const body = `000201${account}5802BR${field('59', name)}6006Recife6304`;
    return body + checksum(body).toLowerCase();
  };

  test('finds it in a message, across line breaks', () => {
    const message = `Meu Pix:\n${anasCode.slice(0, 50)}\n${anasCode.slice(50)} obrigada!`;
    expect(parsePixCode(message)).toEqual({ ok: true, value: ana });
  });

  test('reads codes made elsewhere', () => {
    const details = { merchantName: 'ANA', merchantCity: 'RECIFE', transactionAmount: 5 };
    const code = createStaticPix({ ...details, pixKey: '11987654374', infoAdicional: 'Oi' });
    expect(parsePixCode(code.toBRCode()).value.key).toBe('11987654374');
    expect(parsePixCode(sealed('ANA@EXAMPLE.COM', 'João')).value).toEqual({ ...ana, name: 'João' });
  });

  test('names what it refuses', () => {
    const url = 'pix.example.com/qr/9d36b84f';
    const dynamic = createDynamicPix({ merchantName: 'Loja', merchantCity: 'Recife', url });
    expect(parsePixCode(dynamic.toBRCode()).reason).toBe('dynamic');
    expect(parsePixCode(sealed('11987654321')).reason).toBe('badKey');
    expect(parsePixCode(anasCode.slice(0, -1)).reason).toBe('damaged');
    expect(parsePixCode('11222333000201').reason).toBe('notAPixCode');
  });

  test('an altered code never gives other details', () => {
    fc.assert(
      fc.property(
        fc.nat(anasCode.length),
        fc.nat(3),
        fc.string({ maxLength: 2 }),
        (at, cut, put) => {
          const read = parsePixCode(anasCode.slice(0, at) + put + anasCode.slice(at + cut));
          if (read.ok) expect(read.value).toEqual(ana);
        },
      ),
      { numRuns: 3000 },
    );
  });
});
