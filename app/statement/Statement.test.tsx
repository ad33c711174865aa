import { readFileSync } from 'node:fs';
import { act, screen, waitFor } from '@testing-library/react-native';
import { contents } from 'expo-file-system';
import { Platform } from 'react-native';
import { otherApps } from '@/testing/otherApps';
import { aContribution, aGift, aList, PIX } from '@/testing/records';
import { renderApp, storedState, tap } from '@/testing/renderApp';

const list = aList(PIX);
const gift = aGift(list, { groupGoal: 20_000 });
const marta = aContribution(gift, { contributor: 'Marta', amount: 6667, date: '2026-12-01' });
const records = { lists: [list], gifts: [gift], contributions: [marta] };
// In Windows-1252, which a phone's own `TextDecoder` refuses.
const file = readFileSync('testing/statements/bb.csv');

afterEach(() => {
  Platform.OS = 'ios';
  contents.clear();
});

test('a statement shared on Android pays a pledge, and is neither copied nor stored', async () => {
  await renderApp(records);
  Platform.OS = 'android';
  await act(async () => otherApps.share({ type: 'text/csv', file }));
  await tap('Mark 1 as paid');
  await waitFor(async () =>
    expect((await storedState()).records.contributions[marta.id].status).toBe('paid'),
  );
  expect(JSON.stringify(await storedState())).not.toMatch(/quint|bruna|11122233300/i);
  expect([...contents.keys()].filter((uri) => uri.includes('cache'))).toEqual([]);
  expect(contents.get('content://bank.files/statement')).toBe(file);
});

test("on iOS the picker's copy is deleted, whether or not it was a statement", async () => {
  await renderApp(records);
  await tap(/Aniversário/);
  await tap(/^Group payments/);
  await tap('Check the bank statement');
  for (const [bytes, outcome] of [
    [Buffer.from('%PDF-1.7'), /This is a PDF/],
    [file, 'Mark 1 as paid'],
  ]) {
    otherApps.willPick(bytes);
    await tap('Choose the file');
    await screen.findByText(outcome);
    expect([...contents.keys()].filter((uri) => !uri.includes('///documents'))).toEqual([]);
  }
});
