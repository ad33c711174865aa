import { createStaticPix, parsePix } from 'pix-utils';
import { decodeShareLink } from '../domain/share';
import { aContribution, aGift, aList, aSavedList, PIX } from '../testing/records';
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
import { linkTo, pasteLink } from './support/share';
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
  await field(page, 'Names').fill('1. Bia\n2. Caio\n3. Duda');
  await expect(shown(page, /Bia: R\$.66.67\s+Caio: R\$.66.67\s+Duda: R\$.66.66/)).toBeVisible();
  await expectAccessible(page);
  await doubleTap(button(page, 'Save'));
  await expect(button(page, /^Mark .* as paid/)).toHaveCount(3);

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
  await expect(button(page, 'Pix code')).toBeHidden();
});

test('contributions are added, searched, deleted and brought back', async ({ page }) => {
  await openPayments(page);
  await button(page, 'Add').click();
  await field(page, 'Contributor').fill('Caio');
  await field(page, 'Amount').fill('75,50');
  await expectAccessible(page);
  await doubleTap(button(page, 'Save'));
  await openTab(page, 'Ledger');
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
  await expect(page.getByRole('alert')).toContainText([/needs the holder’s name/]);
  await field(page, 'Holder’s name').fill('Mariana Albuquerque Reis Lima');
  await expect(shown(page, /The bank will show: Mariana Albuquerque Reis$/)).toBeVisible();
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
  await expect(field(page, 'Holder’s name')).toHaveValue(/Bia Souza/i);
  await expect(field(page, 'City')).toHaveValue(/Natal/i);
});

test('a guest pays from a saved list and tells the owner, who records it once', async ({
  page,
}) => {
  const savedLists = [aSavedList(decodeShareLink(linkTo(list, [fridge, book], [paid])).value)];
  await openApp(page, { ...wedding, savedLists });
  await openTab(page, 'Saved');
  await button(page, /Casamento/).click();
  await button(page, /Geladeira/).click();
  await button(page, 'Chip in').click();
  await field(page, 'Amount').fill('50');
  expect(await scanPix(page)).toMatchObject({ transactionAmount: 50, merchantName: 'Ana Lima' });
  await field(page, 'Your name').fill('Caio');
  await expectAccessible(page);
  await button(page, 'Tell the owner').click();
  await expect.poll(() => clipboard(page)).toContain('Geladeira');
  const pledge = await clipboard(page);
  await button(page, 'Close').click();
  await button(page, /Livro/).click();
  await button(page, 'I’ll give this').click();
  await button(page, 'Tell the owner').click();
  await expect.poll(() => clipboard(page)).toContain('Livro');
  const claim = await clipboard(page);
  await button(page, 'Close').click();
  await button(page, 'Back').click();

  await pasteLink(page, pledge);
  await expectAccessible(page);
  await doubleTap(button(page, 'Record the pledge'));
  await expect(button(page, 'Mark Caio as paid')).toHaveCount(1);
  await expect(shown(page, '33%')).toBeVisible();
  await button(page, 'Back').click();
  await pasteLink(page, pledge);
  await expect(shown(page, 'This reply is already recorded.')).toBeVisible();
  await button(page, 'Back').click();
  await pasteLink(page, claim);
  await button(page, 'Mark as taken').click();
  await expect(button(page, /Livro/)).toContainText('Taken');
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
