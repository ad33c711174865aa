import { parsePix } from 'pix-utils';
import { readLink } from '../domain/share';
import { atGift } from '../domain/share/giftAddress';
import { expect, test } from './support/test';
import {
  clipboardOf,
  giftCard,
  listWith,
  openGift,
  pinned,
  scanPix,
  viewerLink,
} from './support/viewer';

const paid = (amount) => ({ contributor: 'Zuleide', amount, status: 'paid' });
const pledged = (contributor) => ({ contributor, amount: 5000, status: 'pledged' });

const gifts = [
  {
    name: 'Geladeira',
    groupGoal: 30000,
    contributions: [paid(10000), ...['A', 'B', 'C'].map(pledged)],
  },
  { name: 'Fogão', groupGoal: 10000, contributions: [paid(12000)] },
  { name: 'Bola', price: 4990, quantity: 3 },
  { name: 'Viagem', groupGoal: 600000, shareAmount: 20000 },
];
const input = listWith(gifts);
const link = viewerLink(input);

async function copiedAmount(page, area) {
  await area.getByRole('button', { name: 'Copy Pix code' }).click();
  await expect(area).toContainText('Copied!');
  return parsePix(await clipboardOf(page)).transactionAmount;
}

/** Tells the owner, and gives what the reply carries. */
async function tell(page, area) {
  await area.getByLabel('Your name').fill('Tia Cida');
  await area.getByRole('button', { name: 'Tell Lia' }).click();
  await expect(page.getByRole('dialog')).toContainText('The message does not pay');
  return readLink(await clipboardOf(page)).value.choices.items;
}

for (const colorScheme of ['light', 'dark']) {
  test(`the list's QR code and copied code pay its key, in ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await page.goto(link);
    await page.getByRole('button', { name: 'Give by Pix' }).click();
    await expect(page.getByRole('button', { name: 'Copy Pix code' })).toBeInViewport();
    const code = await scanPix(page);
    expect(parsePix(code)).toMatchObject({ pixKey: 'lia@example.com', merchantCity: 'Sao Paulo' });
    await page.getByRole('button', { name: 'Copy Pix code' }).click();
    await expect(page.getByText('Copied!')).toBeVisible();
    expect(await clipboardOf(page)).toBe(code);
    expect(page.url()).toContain(link);
  });
}

test('a group gift opens with no amount, and keeps the guest’s own through a trip to the bank', async ({
  page,
  context,
}) => {
  await page.goto(link);
  await expect(giftCard(page, 'Geladeira')).toContainText(/R\$\s100 of R\$\s300\s*33%/);
  const sheet = await openGift(page, 'Geladeira');
  await expect(sheet).toContainText('Lia Monteiro');
  await expect(sheet.getByLabel('Amount')).toHaveValue('');
  expect(await copiedAmount(page, sheet)).toBeFalsy();
  await sheet.getByRole('button', { name: 'Tell Lia' }).click();
  await expect(sheet.getByLabel('Amount')).toHaveAccessibleDescription('Choose or type an amount.');

  await sheet.getByLabel('Amount').fill('250');
  await expect(sheet).not.toContainText('Copied!');
  await expect(sheet).toContainText('more than what was missing');
  await page.reload();
  await expect(sheet.getByLabel('Amount')).toHaveValue('250.00');
  await sheet.getByRole('button', { name: 'R$ 50' }).click();
  await sheet.getByText('Show the QR code').click();
  expect(parsePix(await scanPix(sheet)).transactionAmount).toBe(50);
  expect(await copiedAmount(page, sheet)).toBe(50);

  const reopened = await context.newPage();
  await reopened.goto(link);
  await expect(pinned(reopened)).toContainText(/50\.00 towards Geladeira.*need to tell Lia/);
});

test('a mistyped amount shows its error and no code', async ({ page }) => {
  await page.goto(link);
  const sheet = await openGift(page, 'Geladeira');
  await sheet.getByLabel('Amount').fill('1o0');
  await expect(sheet.getByLabel('Amount')).toHaveAccessibleDescription(/Type an amount/);
  await expect(sheet).not.toContainText('000201');
  await expect(sheet.getByRole('button', { name: 'Copy Pix code' })).toBeDisabled();
  await sheet.getByRole('button', { name: 'All that’s missing' }).click();
  expect(await copiedAmount(page, sheet)).toBe(200);
});

test('a link opens one gift’s shares, and Back stays on the list', async ({ page }) => {
  await page.goto(atGift(link, 4));
  const sheet = page.getByRole('dialog', { name: 'Viagem' });
  await expect(sheet).toContainText(/30 shares of R\$\s200/);
  await sheet.getByRole('button', { name: 'One more' }).click();
  expect(await copiedAmount(page, sheet)).toBe(400);
  expect(await tell(page, sheet)).toEqual([{ gift: { number: 4, name: 'Viagem' }, amount: 40000 }]);
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(pinned(page)).toContainText('Viagem');

  await page.goto(atGift(link, 2));
  await expect(page.getByRole('dialog', { name: 'Fogão' })).toContainText('Goal reached');
  await expect(page.getByRole('dialog')).not.toContainText(/Pix|000201/);
  await page.goto(atGift(link, 99));
  await expect(page.getByRole('dialog')).toContainText('That gift is not in this link');
});

test('a priced gift’s value can go by Pix, and follows how many', async ({ page }) => {
  await page.goto(link);
  const sheet = await openGift(page, 'Bola');
  await expect(sheet).not.toContainText('000201');
  await sheet.getByRole('button', { name: 'Send its value by Pix' }).click();
  await sheet.getByLabel('How many').fill('9');
  await expect(sheet.getByLabel('How many')).toHaveValue('3');
  expect(await copiedAmount(page, sheet)).toBe(149.7);
  expect(await tell(page, sheet)).toMatchObject([{ quantity: 3, amount: 14970 }]);
});

for (const pixKey of [undefined, '12345678900']) {
  test(`a list whose key is ${pixKey} shows no code, and says whom to ask`, async ({ page }) => {
    await page.goto(viewerLink(listWith(gifts, { list: { pixKey } })));
    await expect(await openGift(page, 'Geladeira')).toContainText('This list has no Pix key');
    await expect(page.locator('body > div')).not.toContainText(/000201|by Pix/);
  });
}

test('only a Premium list has the backdrop, takes any amount, and tells the owner of it', async ({
  page,
}) => {
  const panel = page.getByRole('region', { name: 'Give by Pix' });
  await page.goto(link);
  await expect(panel).toHaveCSS('background-image', 'none');
  await expect(panel.getByLabel('Amount')).toHaveCount(0);

  await page.goto(viewerLink({ ...input, premium: true }));
  await expect(panel).toHaveCSS('background-image', /gradient/);
  await panel.getByLabel('Amount').fill('123.45');
  expect(parsePix(await scanPix(panel)).transactionAmount).toBe(123.45);
  expect(await tell(page, panel)).toEqual([{ amount: 12345 }]);
});

test.describe('when the browser refuses the Clipboard API', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto(link);
    await page.evaluate(() => {
      navigator.clipboard.writeText = () => Promise.reject(new Error('refused'));
    });
  });

  test('the code is copied the older way', async ({ page }) => {
    await page.getByRole('button', { name: 'Copy Pix code' }).click();
    await expect(page.getByText('Copied!')).toBeVisible();
    expect(await clipboardOf(page)).toBe(await scanPix(page));
  });

  test('and that too, the code is left selected', async ({ page }) => {
    await page.evaluate(() => void (document.execCommand = () => false));
    await page.getByRole('button', { name: 'Copy Pix code' }).click();
    await expect(page.getByText('Couldn’t copy')).toBeVisible();
    const code = await scanPix(page);
    await expect.poll(() => page.evaluate(() => String(getSelection()))).toBe(code);
  });
});
