import fc from 'fast-check';
import { cases } from '../testing/cases/money.json';
import { LANGUAGES, MAX_CENTAVOS } from '../types/fields';
import { formatAmount, formatMoney, parseMoney } from './money';

test.each(cases)('reads "$input" in $language as $expect', ({ input, language, expect: want }) => {
  const result = parseMoney(input, language);
  expect(result.ok ? result.value : 'refuse').toBe(want);
});

test.each([
  ['1 249,90', 124990],
  ['50 reais', 5000],
  ['r$49,', 4900],
  ['\u202aR$ 1.000.000\u202c', 100000000],
  ['1,000,000', 100000000],
  ['Por: R$ 89,90 (à vista no Pix)', 8990],
  ['R$ 12,50 cada', 1250],
  ['R$ 849,90 no Pix ou 10x de R$ 89,90', 'notAnAmount'],
  ['R$ 29,90 em 10x', 'notAnAmount'],
  ['de R$ 199 por R$ 149', 'notAnAmount'],
  ['no Pix', 'notAnAmount'],
  ['0,500', 'notAnAmount'],
  ['1.249.90', 'notAnAmount'],
  ['12,345', 'ambiguous'],
  ['R$', 'notAnAmount'],
  [',', 'notAnAmount'],
  ['R$ -5,00', 'negative'],
  ['10000000000', 'tooLarge'],
])('reads "%s" as %s', (input, want) => {
  const result = parseMoney(input, 'pt-BR');
  expect(result.ok ? result.value : result.reason).toBe(want);
});

test('an amount shown in either language reads back unchanged in both', () => {
  const language = fc.constantFrom(...LANGUAGES);
  fc.assert(
    fc.property(fc.integer({ min: 0, max: MAX_CENTAVOS }), language, language, (value, a, b) => {
      expect(parseMoney(formatAmount(value, a), b)).toEqual({ ok: true, value });
      expect(parseMoney(formatMoney(value, a), b)).toEqual({ ok: true, value });
    }),
  );
});

test('any text gives a storable amount or a refusal', () => {
  const keys = fc.string({ unit: fc.constantFrom(...'0123456789.,- R$e') });
  fc.assert(
    fc.property(fc.oneof(keys, fc.string({ unit: 'binary' })), (text) => {
      const result = parseMoney(text, 'pt-BR');
      const amount = (result.ok && result.value) || 0;
      expect(Number.isInteger(amount) && amount >= 0 && amount <= MAX_CENTAVOS).toBe(true);
    }),
    { numRuns: 2000 },
  );
});

test('a negative amount carries a true minus sign', () => {
  expect(formatMoney(-2000, 'en')).toBe('R$\u00a0−20.00');
  expect(formatMoney(-2000, 'pt-BR')).toBe('R$\u00a0−20,00');
});
