import { parsePix } from 'pix-utils';
import { readLink } from '../domain/share';
import { expect, test } from './support/test';
import { clipboardOf, giftCard, listWith, scanPix, viewerLink } from './support/viewer';

const paid = (amount) => ({ contributor: 'Zuleide', amount, status: 'paid' });
const pledged = (contributor) => ({ contributor, amount: 5000, status: 'pledged' });

const gifts = [
  {
    name: 'Geladeira',
    groupGoal: 30000,
    contributions: [paid(10000), ...['A', 'B', 'C'].map(pledged)],
  },
  { name: 'Fogão', groupGoal: 10000, contributions: [paid(12000)] },
  { name: 'Bola', price: 4990 },
];
const input = listWith(gifts);
const link = viewerLink(input);

async function open(page, action) {
  await page.getByRole('button', { name: action }).click();
  return page.getByRole('dialog');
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

  test(`a guest takes the suggested share or types one, in ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await page.goto(link);
    await expect(giftCard(page, 'Geladeira')).toContainText(/R\$\s100\.00 of R\$\s300\.00\s*33%/);
    const sheet = await open(page, 'Chip in: Geladeira');
    await expect(sheet).toContainText('Lia Monteiro');
    expect(parsePix(await scanPix(sheet)).transactionAmount).toBe(66.67);

    await sheet.getByRole('button', { name: 'Copy Pix code' }).click();
    await expect(sheet).toContainText('Copied!');
    await sheet.getByLabel('Amount').fill('250');
    await expect(sheet).not.toContainText('Copied!');
    await expect(sheet).toContainText('more than what was missing');
    expect(parsePix(await scanPix(sheet)).transactionAmount).toBe(250);
  });
}

test('a mistyped amount shows its error and no code', async ({ page }) => {
  await page.goto(link);
  const sheet = await open(page, 'Chip in: Geladeira');
  await sheet.getByLabel('Amount').fill('1o0');
  await expect(sheet.getByLabel('Amount')).toHaveAccessibleDescription(/Type an amount/);
  await expect(sheet).not.toContainText('000201');
  await sheet.getByRole('button', { name: 'All that’s missing' }).click();
  expect(parsePix(await scanPix(sheet)).transactionAmount).toBe(200);
});

test('a funded gift offers no code', async ({ page }) => {
  await page.goto(link);
  await expect(giftCard(page, 'Fogão')).toContainText(/Goal reached.*100%/);
  await expect(giftCard(page, 'Fogão').getByRole('button')).toHaveCount(0);
});

for (const pixKey of [undefined, '12345678900']) {
  test(`a list whose key is ${pixKey} shows no code, and says whom to ask`, async ({ page }) => {
    await page.goto(viewerLink(listWith(gifts, { list: { pixKey } })));
    await expect(await open(page, 'Chip in: Geladeira')).toContainText('This list has no Pix key');
    await expect(page.locator('body > div')).not.toContainText(/000201|Give by Pix/);
  });
}

test('only a Premium list has the backdrop, and takes any amount', async ({ page }) => {
  const panel = page.getByRole('region', { name: 'Give by Pix' });
  await page.goto(link);
  await expect(panel).toHaveCSS('background-image', 'none');
  await expect(panel.getByLabel('Amount')).toHaveCount(0);

  await page.goto(viewerLink({ ...input, premium: true }));
  await expect(panel).toHaveCSS('background-image', /gradient/);
  await panel.getByLabel('Amount').fill('123.45');
  expect(parsePix(await scanPix(panel)).transactionAmount).toBe(123.45);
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

test('a pledge becomes a message, whose link explains itself in a browser', async ({ page }) => {
  await page.goto(link);
  const sheet = await open(page, 'Chip in: Geladeira');
  await sheet.getByLabel('Amount').fill('');
  await sheet.getByRole('button', { name: 'Tell the owner' }).click();
  await expect(sheet).toContainText(/Type your name.*Type the amount above/);

  await sheet.getByLabel('Amount').fill('80');
  await sheet.getByLabel('Your name').fill(' Tia  Cida ');
  await sheet.getByRole('button', { name: 'Tell the owner' }).click();
  await sheet.getByRole('button', { name: 'Copy message' }).click();
  await expect(sheet).toContainText('Copied!');
  const message = await clipboardOf(page);
  const { shareId } = input.list;
  expect(readLink(message).value.reply).toMatchObject({
    shareId,
    giftNumber: 1,
    guest: 'Tia Cida',
    amount: 8000,
  });

  await page.goto(message.split('\n').at(-1));
  await expect(page.getByText('Tia Cida is chipping in R$ 80.00 for Geladeira')).toBeVisible();
  const appLink = await page.getByRole('link', { name: 'Open in the app' }).getAttribute('href');
  expect(appLink).toMatch(/^giftwishlist:/);
  expect(readLink(appLink)).toEqual(readLink(message));
});

test('"I’ll give this" goes to the share menu, and the name is kept for the next gift', async ({
  page,
}) => {
  await page.addInitScript(() => {
    navigator.share = async ({ text }) => void (window.shared = text);
  });
  await page.goto(link);
  const sheet = await open(page, 'I’ll give this: Bola');
  await sheet.getByLabel('Your name').fill('Gil');
  await page.keyboard.press('Enter');
  await sheet.getByRole('button', { name: 'Send message' }).click();
  const { reply } = readLink(await page.evaluate(() => window.shared)).value;
  expect(reply).toMatchObject({ giftNumber: 3, guest: 'Gil', amount: undefined });

  await page.keyboard.press('Escape');
  await expect(page.getByRole('button', { name: 'I’ll give this: Bola' })).toBeFocused();
  await open(page, 'Chip in: Geladeira');
  await expect(sheet.getByLabel('Your name')).toHaveValue('Gil');
});

test('the sheet survives a double tap, and closes on its backdrop', async ({ page }) => {
  await page.goto(viewerLink(listWith([{ name: 'Bola' }], { list: { pixKey: undefined } })));
  await page.setViewportSize({ width: 390, height: 1200 });
  await page.getByRole('button', { name: 'I’ll give this' }).dblclick();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.mouse.click(10, 10);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
