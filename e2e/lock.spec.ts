import { aList } from '../testing/records';
import { button, doubleTap, expectAccessible, field, openApp, openTab, shown } from './support/app';
import { chooseBackup } from './support/backup';
import { putRows } from './support/seed';
import { expect, test } from './support/test';
import { leaveFor } from './support/visibility';

const lists = [aList({ name: 'Festa surpresa' })];

async function enter(page, pin) {
  for (const digit of pin) await button(page, digit).click();
  await button(page, 'Confirm').click();
}

async function setPin(page, pin) {
  await openTab(page, 'More');
  await button(page, /PIN lock/).click();
  await button(page, 'Set a PIN').click();
  await enter(page, pin);
  await enter(page, pin);
  await expect(shown(page, 'PIN saved')).toBeVisible();
}

test('acceptance 11: five wrong PINs lock the input for 30 s', async ({ page }) => {
  await openApp(page, { lists });
  await setPin(page, '2468');
  const start = Date.now();
  await page.clock.setFixedTime(start);
  await page.setViewportSize({ width: 320, height: 568 });
  await page.reload();
  await expect(shown(page, 'Enter your PIN')).toBeVisible();
  await expect(button(page, 'I forgot my PIN')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Festa surpresa')).toHaveCount(0);
  await expectAccessible(page);

  for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await enter(page, '1111');
    await expect(shown(page, `Wrong PIN. ${left} left.`)).toBeVisible();
  }
  await page.reload();
  await enter(page, '1111');
  await expect(shown(page, 'Too many tries. Wait 30 s.')).toBeVisible();
  await expect(button(page, '2')).toBeDisabled();

  await page.clock.setFixedTime(start + 29_000);
  await page.reload();
  await expect(shown(page, 'Wait 1 s.')).toBeVisible();
  await page.keyboard.type('2468\n');
  await expect(button(page, '2')).toBeDisabled();

  await page.clock.setFixedTime(start + 30_000);
  await enter(page, '2468');
  await expect(shown(page, 'Festa surpresa')).toBeVisible();
});

test('a minute away locks over a form and a sheet, which are there afterwards', async ({
  page,
}) => {
  await page.clock.install();
  await openApp(page, { lists });
  await setPin(page, '024680');
  await button(page, 'Back').click();
  await openTab(page, 'Lists');
  await button(page, 'New list').click();
  await field(page, 'List name').fill('Rascunho');
  await leaveFor(page, 30_000);
  await button(page, 'Back').click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await leaveFor(page, 60_000);
  await expect(shown(page, 'Enter your PIN')).toBeVisible();
  await expect(shown(page, /List name|Discard|Festa/)).toHaveCount(0);
  await expectAccessible(page);
  await page.keyboard.type('024680\n');
  await button(page, 'Close').click();
  await expect(field(page, 'List name')).toHaveValue('Rascunho');
});

test('a PIN set on a first run holds; changing or removing it asks for it', async ({ page }) => {
  await openApp(page);
  await setPin(page, '2468');
  await page.reload();
  await enter(page, '2468');
  await openTab(page, 'More');
  await button(page, /PIN lock/).click();
  await expectAccessible(page);
  await button(page, 'Change the PIN').click();
  await enter(page, '1357');
  await expect(shown(page, 'Wrong PIN')).toBeVisible();
  await enter(page, '2468');
  await expect(shown(page, 'Choose 4 to 6 digits')).toBeVisible();
  await enter(page, '13579');
  await enter(page, '13570');
  await expect(shown(page, 'The PINs were different')).toBeVisible();
  await enter(page, '13579');
  await enter(page, '13579');

  await button(page, 'Turn off the lock').click();
  await enter(page, '2468');
  await expect(shown(page, 'Wrong PIN')).toBeVisible();
  await enter(page, '13579');
  await expect(button(page, 'Set a PIN')).toBeVisible();
  await openApp(page);
});

test('the way out of a forgotten PIN erases everything, open forms too', async ({ page }) => {
  await page.clock.install();
  await openApp(page, { lists, isPremium: true });
  await setPin(page, '2468');
  await button(page, 'Back').click();
  await openTab(page, 'Lists');
  await button(page, 'New list').click();
  await field(page, 'List name').fill('Rascunho');
  await leaveFor(page, 60_000);

  await button(page, 'I forgot my PIN').click();
  await expectAccessible(page);
  await button(page, 'Erase everything').click();
  await doubleTap(button(page, 'Yes, erase everything'));
  await expect(shown(page, 'Create your first list')).toBeVisible();
  await openApp(page);
  await expect(shown(page, 'Create your first list')).toBeVisible();
  await expect(button(page, 'Remove ads')).toHaveCount(0);
});

test('the lock also guards the recovery screen', async ({ page }) => {
  await openApp(page, { lists });
  await setPin(page, '2468');
  await page.goto('metadata.json');
  await putRows(page, 'gift-records', [['head', '{']]);
  await page.goto('./');
  await expect(shown(page, 'Enter your PIN')).toBeVisible();
  await expect(page.getByText('Export the raw data')).toHaveCount(0);
  await enter(page, '2468');

  await chooseBackup(page, 'testing/released/backup-1.json');
  await button(page, 'Replace all').click();
  await expect(shown(page, 'Casa nova')).toBeVisible();
});
