import { fold, isBlank, tidy } from './text';

test.each([
  '\u200b',
  '\u200d',
  '\u3164',
  '\u2800 ',
  '\ufe0f',
  '\u0301',
  '\u{e0020}',
  '\u2060\u00a0',
])('%j shows nothing', (text) => expect([isBlank(text), tidy(text)]).toEqual([true, '']));

test('emoji and accents survive tidying', () => {
  expect(tidy(' 👩‍🍳 \t Cafe\u0301 ')).toBe('👩‍🍳 Café');
});

test('a pile of accents is cut short before it is normalised', () => {
  const piled = `a${'\u0316\u0301'.repeat(100_000)}`;
  expect(tidy(piled).length).toBeLessThan(32);
  expect(fold(piled)).toBe('a');
});
