import { createStaticPix, parsePix } from 'pix-utils';
import { parseNames } from '../domain/names';
import { aContribution, aGift, aList, PIX } from '../testing/records';
import {
  button,
  clipboard,
  doubleTap,
  expectAccessible,
  field,
  openApp,
  openTab,
  settle,
  shown,
} from './support/app';
import { readQr } from './support/qr';
import { expect, test } from './support/test';

const list = aList({ name: 'Casamento', ...PIX });
const fridge = aGift(list, { name: 'Geladeira', groupGoal: 30_000 });
const book = aGift(list, { name: 'Livro' });
const paid = aContribution(fridge, { contributor: 'Tia Lúcia', status: 'paid' });
const wedding = { lists: [list], gifts: [fridge, book], contributions: [paid] };

async function openPayments(page, contents = wedding) {
  await openApp(page, contents);
  await button(page, /Casamento/).click();
  await button(page, /^Group payments/).click();
}

/** pix-utils checks the CRC, and gives an error in place of these fields if it is wrong. */
async function scanPix(page) {
  await settle(page);
  return parsePix(readQr(await page.getByRole('img', { name: 'Pix QR code' }).screenshot()));
}

for (const colorScheme of ['light', 'dark']) {
  test(`acceptance 8: progress reads 33% and the Pix code passes its CRC, in ${colorScheme}`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await openPayments(page);
    await expect(shown(page, '33%')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Pix code').click();
    expect(await scanPix(page)).toMatchObject({
      pixKey: 'ana@example.com',
      transactionAmount: 200,
    });
    await expectAccessible(page);
    await field(page, 'Amount').fill('49,9');
    expect(await scanPix(page)).toMatchObject({ transactionAmount: 49.9 });
    await field(page, 'Amount').fill('4x');
    await expect(button(page, 'Copy Pix code')).toBeHidden();
  });
}

test('a split is pledged, ticked off, corrected and funded', async ({ page }) => {
  await openPayments(page);
  await button(page, 'Split').click();
  await field(page, 'Names').fill('Vaquinha 🎁\n1. Bia\n2. Caio\n3. Duda\n4.');
  await expect(button(page, /^Duda/)).toContainText('66.66');
  await expect(button(page, 'Include Vaquinha 🎁')).toBeVisible();
  await expectAccessible(page);
  await doubleTap(button(page, 'Save'));
  await expect(button(page, /^Mark .* as paid/)).toHaveCount(3);
  await expect(shown(page, /Share of R\$.66.67/)).toBeVisible();

  await button(page, 'Remind Duda').click();
  await expect(shown(page, /Hi, Duda! Your share of “Geladeira” is R\$.66.66/)).toBeVisible();
  await button(page, 'Copy only the code').click();
  expect(parsePix(await clipboard(page))).toMatchObject({ transactionAmount: 66.66 });
  await button(page, 'Close').click();

  await button(page, 'Mark Bia as paid').click();
  await button(page, 'Correct').click();
  await field(page, 'Amount').fill('99,99');
  await button(page, 'Save').click();
  await button(page, 'Pix code').click();
  await expect(field(page, 'Amount')).toHaveValue('50.01');
  await button(page, 'Close').click();

  await button(page, 'Mark Caio as paid').click();
  await button(page, 'Mark Duda as paid').click();
  await expect(shown(page, /Goal reached, with R\$.33.32 extra/)).toBeVisible();
  await expect(shown(page, '100%')).toBeVisible();
  await expect(button(page, 'Pix code')).toBeDisabled();
});

test('a pledge that is set to paid in its form moves to today', async ({ page }) => {
  const pledge = aContribution(fridge, { contributor: 'Bia', date: '2026-11-02' });
  await openPayments(page, { ...wedding, contributions: [pledge] });
  await button(page, /^Bia.*November 2/).click();
  await page.getByRole('radio', { name: 'Paid', exact: true }).click();
  await button(page, 'Save').click();
  await expect(button(page, /^Bia.*Paid/)).not.toContainText('2026');
});

const office = aGift(list, { name: 'Cafeteira', groupGoal: 9000, shareAmount: 3000 });
const colleagues = ['Ana', 'Bia', 'Edu'].map((contributor, at) =>
  aContribution(office, { contributor, amount: 3000, status: at ? 'pledged' : 'paid' }),
);
const collection = { lists: [list], gifts: [office, book], contributions: colleagues };

test('splitting again keeps what was paid, and each row can be corrected', async ({ page }) => {
  await openPayments(page, collection);
  await button(page, 'Split').click();
  await field(page, 'Names').fill('ana, Eduardo, Fê, Gil, Zé');
  await expect(shown(page, /Leaves the split · was R\$.30.00/)).toBeVisible();
  await page.getByRole('checkbox', { name: 'Include Zé' }).click();
  await button(page, /^Gil/).click();
  await field(page, 'Amount').fill('10');
  await button(page, 'Done').click();
  await expect(button(page, /^Eduardo/)).toContainText(/25.00.*was R\$.30.00/);
  await expectAccessible(page);
  await button(page, 'Save').click();
  await openTab(page, 'Who paid');
  await expect(shown(page, /4 contributions · R\$.90.00/)).toBeVisible();
  await button(page, 'Undo').click();
  await expect(shown(page, /3 contributions · R\$.90.00/)).toBeVisible();
});

test('a double tap among the pending pays one person', async ({ page }) => {
  await openPayments(page, collection);
  await openTab(page, 'Who paid');
  await page.getByRole('radio', { name: 'Pending' }).click();
  await button(page, 'Mark Bia as paid').dblclick({ delay: 80 });
  await expect(shown(page, /1 pending/)).toBeVisible();
  await expect(button(page, /^Bia/)).toContainText('Paid');
  await page.getByRole('radio', { name: 'All' }).click();
  await page.getByRole('radio', { name: 'Pending' }).click();
  await expect(button(page, /^Bia/)).toBeHidden();
});

test('two taps give one message for the group, whose link opens that gift', async ({ page }) => {
  await openPayments(page, collection);
  await button(page, 'Message the group').click();
  await expectAccessible(page);
  await button(page, 'Send message').click();
  await expect.poll(() => clipboard(page)).toContain('Cafeteira');
  const message = await clipboard(page);
  expect(parseNames(message).value.people).toEqual([
    { name: 'Ana', paid: true },
    { name: 'Bia' },
    { name: 'Edu' },
  ]);
  await page.goto(message.split('\n').at(-1));
  await expect(page.getByRole('dialog', { name: 'Cafeteira' })).toContainText(/R\$.30.00/);
});

test('money gifts are added by hand, reminded of together, and lead from the list', async ({
  page,
}) => {
  const contributions = [aContribution({}, { listId: list.id, amount: 5000 })];
  await openPayments(page, { lists: [list], gifts: [{ ...book, price: 4000 }], contributions });
  await button(page, 'Add a money gift').click();
  await button(page, /^Whole list/).click();
  await button(page, /^Livro/).click();
  await field(page, 'Contributor').fill('bia');
  await button(page, 'Save').click();
  await button(page, 'Remind Bia').click();
  await expect(shown(page, /Your shares come to R\$.90.00/)).toBeVisible();
  await button(page, 'Copy only the code').click();
  expect(parsePix(await clipboard(page))).toMatchObject({ transactionAmount: 90 });
  await button(page, 'Close').click();
  await button(page, 'Back').click();
  await expect(button(page, /Livro/)).toContainText('Taken');
});

test('contributions are added, searched, deleted and brought back', async ({ page }) => {
  await openPayments(page);
  await button(page, 'Add').click();
  await field(page, 'Contributor').fill('Caio');
  await field(page, 'Amount').fill('75,50');
  await expectAccessible(page);
  await doubleTap(button(page, 'Save'));
  await openTab(page, 'Who paid');
  await expect(shown(page, /2 contributions/)).toBeVisible();
  await field(page, 'Search by name or amount').pressSequentially('75.50');
  await expect(button(page, /^Tia Lúcia/)).toBeHidden();
  await expectAccessible(page);
  await field(page, 'Search by name or amount').fill('LUCIA');
  await button(page, /^Tia Lúcia/).click();
  await button(page, 'Delete contribution').click();
  await expect(shown(page, 'Nothing matches')).toBeVisible();
  await page.getByRole('status').filter({ hasText: 'deleted' }).getByRole('button').click();
  await expect(button(page, /^Tia Lúcia/)).toBeVisible();
});

test('a list without a key leads to the form, which asks about an ambiguous one', async ({
  page,
}) => {
  await openPayments(page, {
    ...wedding,
    lists: [{ ...list, pixKey: undefined, pixName: undefined }],
  });
  await button(page, 'Add a Pix key').click();
  await field(page, 'Pix key').fill('11987654374');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText([/CPF or mobile/]);
  await expectAccessible(page);
  await button(page, 'CPF: 119.876.543-74').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText([/needs the key owner’s name/]);
  await field(page, 'Key owner’s name').fill('Ana & Léo');
  await expect(page.getByRole('alert')).toContainText([/shows one person/]);
  await field(page, 'Key owner’s name').fill('Mariana Albuquerque Reis Lima');
  await button(page, 'Save').click();

  // Saving again must not ask again, nor turn the CPF into a phone.
  await button(page, 'Back').click();
  await button(page, 'More actions').click();
  await button(page, 'Edit list').click();
  await button(page, 'Save').click();
  await button(page, /^Group payments/).click();
  await button(page, 'Pix code').click();
  expect(await scanPix(page)).toMatchObject({ pixKey: '11987654374' });
});

test('eleven bare digits are a phone only once confirmed, and errors go with the key', async ({
  page,
}) => {
  await openApp(page);
  await button(page, 'New list').click();
  await field(page, 'List name').fill('Um');
  await field(page, 'Pix key').fill('11987654375');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText([/Correct the CPF/]);
  await button(page, 'It is the mobile +55 (11) 98765-4375').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText([/owner’s name/, /city/]);
  await field(page, 'Pix key').fill('');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a pasted Pix code fills the form, and the next list offers those details', async ({
  page,
}) => {
  const code = createStaticPix({
    pixKey: '+5511987654321',
    merchantName: 'Bia Souza',
    merchantCity: 'Natal',
    transactionAmount: 5,
  }).toBRCode();
  await openApp(page);
  await button(page, 'New list').click();
  await field(page, 'List name').fill('Um');
  await field(page, 'Pix key').fill(code);
  await expect(field(page, 'Pix key')).toHaveValue('+55 (11) 98765-4321');
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await button(page, 'New list').click();
  await button(page, 'Use +55 (11) 98765-4321').click();
  await expect(field(page, 'Key owner’s name')).toHaveValue(/Bia Souza/i);
  await expect(field(page, 'City')).toHaveValue(/Natal/i);
});

for (const isPremium of [true, false]) {
  test(`the list-wide Pix panel ${isPremium ? 'shows with' : 'needs'} Premium`, async ({
    page,
  }) => {
    await openApp(page, { ...wedding, isPremium });
    await button(page, /Casamento/).click();
    await expect(button(page, /Livro/)).toBeVisible();
    await expect(shown(page, 'Give by Pix')).toHaveCount(Number(isPremium));
    await expectAccessible(page);
  });
}
