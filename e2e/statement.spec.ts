import { aContribution, aGift, aList, PIX } from '../testing/records';
import { button, doubleTap, expectAccessible, openApp, shown } from './support/app';
import { chooseStatement, nameOf, statementOf } from './support/statement';
import { expect, test } from './support/test';

const list = aList({ name: 'Despedida', ...PIX });
const gift = aGift(list, { name: 'Cafeteira', groupGoal: 75_000 });
const owes = (contributor) =>
  aContribution(gift, { contributor, amount: 3000, date: '2027-01-02' });

test('25 payments are ticked off in 5 taps, with one undo, and never twice', async ({ page }) => {
  const names = Array.from({ length: 25 }, (_, index) => nameOf(index));
  const file = statementOf(names.map((name) => ({ name, amount: 3000 })));
  await openApp(page, { lists: [list], gifts: [gift], contributions: names.map(owes) });
  await button(page, /Despedida/).click();

  await page.evaluate(() =>
    addEventListener('pointerup', () => (window.taps = (window.taps ?? 0) + 1), true),
  );
  await button(page, /^Group payments/).click();
  await button(page, 'Check the bank statement').click();
  await chooseStatement(page, file);
  await button(page, 'Mark 25 as paid').click();
  const tapInThePicker = 1;
  expect((await page.evaluate(() => window.taps)) + tapInThePicker).toBe(5);
  await expect(shown(page, '100%').first()).toBeVisible();

  await button(page, 'Undo').click();
  await button(page, 'Check the bank statement').click();
  await chooseStatement(page, file);
  await doubleTap(button(page, 'Mark 25 as paid'));
  await button(page, 'Check the bank statement').click();
  await chooseStatement(page, file);
  await expect(
    shown(page, '25 payments in this statement are marked as paid already.'),
  ).toBeVisible();
});

test('a doubtful match says why, and a credit with no pledge goes to a gift', async ({ page }) => {
  await openApp(page, {
    lists: [list],
    gifts: [gift],
    contributions: ['Ana', 'Ana Paula'].map(owes),
  });
  await button(page, /Despedida/).click();
  await button(page, /^Group payments/).click();
  await button(page, 'Check the bank statement').click();
  await chooseStatement(page, '%PDF-1.7');
  await expect(shown(page, /This is a PDF/)).toBeVisible();
  await expectAccessible(page);

  await chooseStatement(
    page,
    statementOf([
      { name: 'ANA PAULA REIS', amount: 3000 },
      { name: 'JOÃO DA SILVA', amount: 4500 },
    ]),
  );
  const doubtful = page.getByRole('checkbox', { name: /Ana Paula.*also fits another person/ });
  await expect(doubtful).not.toBeChecked();
  await doubtful.click();
  await expectAccessible(page);
  await button(page, /João da Silva/).click();
  await expectAccessible(page);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^\W*Cafeteira/ })
    .click();
  await button(page, 'Mark 2 as paid').click();
  await expect(shown(page, 'João da Silva')).toBeVisible();
  await expect(shown(page, '10%').first()).toBeVisible();
});
