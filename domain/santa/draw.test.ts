import fc from 'fast-check';
import { families, groupOf, seededWords } from '@/testing/santaGroups';
import { makeDice } from './dice';
import { drawMatches } from '.';

const permutations = (items) =>
  items.length === 0
    ? [[]]
    : items.flatMap((first) =>
        permutations(items.filter((item) => item !== first)).map((rest) => [first, ...rest]),
      );

const isValid = ({ ids, exclusions }, matches) =>
  ids.every((id) => matches[id] !== id && ids.includes(matches[id])) &&
  new Set(Object.values(matches)).size === ids.length &&
  exclusions.every(({ giverId, receiverId }) => matches[giverId] !== receiverId);

const allValidDraws = (group) =>
  permutations(group.ids)
    .map((order) => Object.fromEntries(group.ids.map((id, place) => [id, order[place]])))
    .filter((matches) => isValid(group, matches));

const outcome = (matches) => Object.entries(matches).sort().join(' ');

function tally({ ids, exclusions }, draws, seed, options) {
  const random = seededWords(seed);
  const counts = {};
  for (let draw = 0; draw < draws; draw++) {
    const key = outcome(drawMatches(ids, exclusions, random, options).value);
    counts[key] = (counts[key] ?? 0) + 1;
  }
  return counts;
}

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const FALLBACK_ONLY = { shuffles: 0 };

test('fewer than three different people cannot draw', () => {
  for (const ids of [[], ['a', 'b'], ['a', 'b', 'b']]) {
    expect(drawMatches(ids, [], seededWords(1))).toEqual({ ok: false, reason: 'tooFew' });
  }
});

test('exclusions that name strangers are ignored', () => {
  const exclusions = [{ giverId: 'x', receiverId: 'a' }];
  expect(drawMatches(['a', 'b', 'c'], exclusions, seededWords(1)).ok).toBe(true);
});

test.each([
  ['shuffles first', undefined],
  ['the fallback alone', FALLBACK_ONLY],
])('%s: a valid draw exactly when brute force finds one', (_, options) => {
  const bits = fc.array(fc.nat(9), { minLength: 36, maxLength: 36 });
  const sizes = fc.integer({ min: 3, max: 6 });
  fc.assert(
    fc.property(sizes, bits, fc.nat(7), fc.integer(), (size, rolls, density, seed) => {
      const group = groupOf(size, (giver, receiver) => rolls[giver * 6 + receiver] < density);
      const result = drawMatches(group.ids, group.exclusions, seededWords(seed), options);
      if (allValidDraws(group).length > 0) expect(isValid(group, result.value)).toBe(true);
      else expect(result).toEqual({ ok: false, reason: 'impossible' });
    }),
    { numRuns: 300 },
  );
});

test('the nine outcomes of four people are equally likely', () => {
  const counts = Object.values(tally(families(1, 1, 1, 1), 9000, 1));
  expect(counts).toHaveLength(9);
  // Chi-squared with 8 degrees of freedom passes 26.1 once in a thousand.
  expect(sum(counts.map((count) => (count - 1000) ** 2 / 1000))).toBeLessThan(26.1);
});

test('the fallback reaches every valid draw, whatever the order of entry', () => {
  const group = groupOf(4, (giver, receiver) => giver === 0 && receiver === 1);
  const forwards = tally(group, 6000, 1, FALLBACK_ONLY);
  const backwards = tally({ ...group, ids: [...group.ids].reverse() }, 6000, 2, FALLBACK_ONLY);

  expect(Object.keys(forwards).sort()).toEqual(allValidDraws(group).map(outcome).sort());
  const gaps = Object.entries(forwards).map(
    ([key, a]) => (a - backwards[key]) ** 2 / (a + backwards[key]),
  );
  // Chi-squared with 5 degrees of freedom passes 20.5 once in a thousand.
  expect(sum(gaps)).toBeLessThan(20.5);
});

test('families of 26 and 24 cannot draw', () => {
  const { ids, exclusions } = families(26, 24);
  expect(drawMatches(ids, exclusions, seededWords(1))).toEqual({ ok: false, reason: 'impossible' });
});

test.each([
  ['families of 12, 13 and 25', families(12, 13, 25)],
  ['families of 25 and 25', families(25, 25)],
  ['a ring of 50 with one valid draw', groupOf(50, (giver, to) => to !== (giver + 1) % 50)],
])('%s can draw', (_, group) => {
  expect(isValid(group, drawMatches(group.ids, group.exclusions, seededWords(1)).value)).toBe(true);
});

test('the dice skip the words that would favour low numbers', () => {
  const dice = makeDice((words) => words.set([2 ** 32 - 1, 2 ** 32 - 2]));
  expect(dice(3)).toBe((2 ** 32 - 2) % 3);
});
