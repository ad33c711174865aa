import fc from 'fast-check';
import { contributionSchema } from '../../types/contribution';
import { parseNames, splitEvenly } from './split';

test.each([
  ['Ana\r\nBia\n\n  Caio  ', ['Ana', 'Bia', 'Caio']],
  ['Ana, Bia e Caio.', ['Ana', 'Bia', 'Caio']],
  ['Ana e Leo\nTia Lúcia', ['Ana e Leo', 'Tia Lúcia']],
  ['1. Ana\n2) Bia\n3 - Caio\n4º Duda\n5 Edu\n6.', ['Ana', 'Bia', 'Caio', 'Duda', 'Edu']],
  ["- Ana\n• Bia\n✅ D'Ávila\n@Caio\n\u200eDuda\u200e", ['Ana', 'Bia', "D'Ávila", 'Caio', 'Duda']],
  ['Ana;Bia\tCaio,', ['Ana', 'Bia', 'Caio']],
])('reads %j', (text, names) => {
  expect(parseNames(text)).toEqual({ ok: true, value: names });
});

test.each([
  [' \n, ', { reason: 'noNames' }],
  ['João\nBia\njoao', { reason: 'repeated', name: 'joao' }],
  ['a'.repeat(81), { reason: 'nameTooLong' }],
  [Array.from({ length: 1001 }, (_, index) => `P${index}`).join(), { reason: 'tooMany' }],
])('refuses case %#', (text, refusal) => {
  expect(parseNames(text)).toMatchObject(refusal);
});

test('any text gives storable names or a refusal', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'grapheme' })), (lines) => {
      const { value = [] } = parseNames(lines.join('\n'));
      value.forEach((name) => contributionSchema.shape.contributor.parse(name));
      expect(new Set(value).size).toBe(value.length);
    }),
    { numRuns: 500 },
  );
});

test('shares sum exactly and differ by at most a centavo', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1e9 }),
      fc.integer({ min: 1, max: 300 }),
      (total, people) => {
        const shares = splitEvenly(total, people);
        expect(shares).toHaveLength(people);
        expect(shares.reduce((sum, share) => sum + share)).toBe(total);
        expect(Math.max(...shares) - Math.min(...shares)).toBeLessThanOrEqual(1);
      },
    ),
  );
});
