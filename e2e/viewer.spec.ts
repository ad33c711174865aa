import { cpSync, readFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { deflateSync, gzipSync } from 'node:zlib';
import { sampleList } from '../bench/sampleList';
import { encodeQrLink, encodeShareLink } from '../domain/share';
import { serve } from './support/server';
import { expect, test } from './support/test';
import {
  clipboardOf,
  giftCard,
  giftNames,
  listWith,
  openGift,
  scanPix,
  viewerLink,
} from './support/viewer';

const wishes = listWith([
  { name: 'Bola', price: 4990, category: 'Lazer', store: 'Feira', notes: 'Tamanho 5' },
  { name: 'Água de colônia', price: 124990, link: 'https://www.loja.example/p?cor=azul' },
  { name: 'Chá 👶🏽', priority: 'low', category: 'Casa', barcode: '7891000100103' },
  { name: `TV 50" d'água`, price: 0, priority: 'high', category: 'casa' },
  { name: 'Abajur', price: 9900, priority: 'high', taken: true },
]);
const link = viewerLink(wishes);

test('shows the list and every detail of its gifts', async ({ page }) => {
  await page.clock.setFixedTime('2027-09-15T23:30:00-03:00');
  await page.goto(link);
  await expect(page).toHaveTitle('Casamento Lia e Téo');
  await expect(page.getByRole('banner')).toContainText('Wedding · Lia’s list');
  await expect(page.getByRole('banner')).toContainText('3 days to go 18 September 2027');
  await expect(page.getByText('As of 3 January 2027')).toBeVisible();
  await expect(giftCard(page, 'Bola')).toContainText(/49\.90Lazer · FeiraTamanho 5/);
  await expect(giftCard(page, 'Chá')).toContainText('Low priority');
  await expect(giftCard(page, 'TV')).toContainText('R$ 0.00');
  await expect(giftCard(page, 'Chá')).not.toContainText('R$');
  await expect(giftCard(page, 'Abajur')).toContainText('Taken');
  await expect(giftCard(page, 'Abajur').getByRole('button')).toHaveCount(0);
  await expect(page.getByRole('link', { name: 'See at loja.example' })).toHaveAttribute(
    'href',
    'https://www.loja.example/p?cor=azul',
  );
  await expect(
    page.getByRole('link', { name: 'Search for this product 7891000100103' }),
  ).toHaveAttribute('href', /q=7891000100103$/);
});

test('the countdown says today on the day, and stops after it', async ({ page }) => {
  await page.clock.setFixedTime('2027-09-18T23:30:00-03:00');
  await page.goto(link);
  await expect(page.getByRole('banner')).toContainText('Today!');
  await page.clock.setFixedTime('2027-09-19T00:30:00-03:00');
  await page.reload();
  await expect(page.getByRole('banner')).toContainText('18 September 2027');
  await expect(page.getByRole('banner')).not.toContainText(/Today|to go/);
});

test('sorts by priority or price, and filters by budget and category', async ({ page }) => {
  await page.goto(link);
  await expect(giftNames(page)).toHaveText([/TV/, /Água/, /Bola/, /Chá/, /Abajur/]);
  await page.getByLabel('Sort').selectOption('Lowest price');
  await expect(giftNames(page)).toHaveText([/TV/, /Bola/, /Água/, /Chá/, /Abajur/]);
  await page.getByLabel('Sort').selectOption('Highest price');
  await expect(giftNames(page)).toHaveText([/Água/, /Bola/, /TV/, /Chá/, /Abajur/]);
  await page.getByRole('button', { name: 'Up to R$ 100' }).click();
  await expect(giftNames(page)).toHaveText([/Bola/, /TV/, /Abajur/]);
  await page.getByRole('button', { name: 'Up to R$ 100' }).click();
  await page.getByRole('button', { name: 'Casa', exact: true }).click();
  await expect(giftNames(page)).toHaveText([/TV/, /Chá/]);
});

test('on a small phone, three gifts fit past the header, and the drawing is clear of the title', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  const input = sampleList(30);
  input.list.description = 'Venham comemorar com a gente! '.repeat(30);
  await page.goto(viewerLink(input));
  await expect(page.locator('body')).toHaveClass(/with-fonts/);
  const boxes = await page
    .locator('.gift')
    .evaluateAll((rows) => rows.map((row) => row.getBoundingClientRect()));
  expect(Math.max(...boxes.slice(2).map(({ bottom }, at) => bottom - boxes[at].top))).toBeLessThan(
    640,
  );

  const art = await page.locator('.art').boundingBox();
  const titleEnd = await page.locator('h1').evaluate((title) => {
    const range = document.createRange();
    range.selectNodeContents(title);
    return range.getBoundingClientRect().right;
  });
  expect(titleEnd).toBeLessThanOrEqual(art.x);

  const heroHeight = async () => (await page.getByRole('banner').boundingBox()).height;
  expect(await heroHeight()).toBeLessThan(340);
  await page.getByRole('button', { name: 'Read more' }).click();
  expect(await heroHeight()).toBeGreaterThan(600);
});

test('a long list arrives whole, and can be searched', async ({ page }) => {
  const input = sampleList(1000);
  input.gifts[500].name = 'Xilofone elétrico';
  await page.goto(viewerLink(input));
  await expect(page.locator('li')).toHaveCount(1000);
  await page.getByLabel('Search gifts').fill('ele XILOFONE');
  await expect(giftNames(page)).toHaveText(['Xilofone elétrico']);
  await page.getByLabel('Search gifts').fill('zzz');
  await page.getByRole('button', { name: 'Show all gifts' }).click();
  await expect(page.locator('li')).toHaveCount(1000);
});

test('says what a lighter link left out, and when a list is empty', async ({ page }) => {
  const { url, omitted } = encodeQrLink(sampleList(300), 'viewer/');
  await page.goto(url);
  await expect(page.getByText(`${omitted.gifts} more gifts, store links, notes`)).toBeVisible();
  await page.goto(viewerLink(listWith([])));
  await expect(page.getByText('No gifts on this list yet')).toBeVisible();
  await expect(page.getByText('shortened')).toHaveCount(0);
});

test.describe('for a Brazilian reader', () => {
  test.use({ locale: 'pt-BR' });

  test('is in Portuguese, and remembers a switch', async ({ page }) => {
    await page.goto(link);
    await expect(page.locator('html')).toHaveAttribute('lang', 'pt-BR');
    await expect(giftCard(page, 'colônia')).toContainText(/R\$\s1\.249,90.*Vou dar este/);
    await page.getByRole('button', { name: 'English' }).click();
    await expect(page.locator('html')).toHaveAttribute('lang', 'en');
    await page.reload();
    await expect(giftCard(page, 'colônia')).toContainText('R$ 1,249.90');
  });
});

test('offers the list to the app, by deep link and by copying', async ({ page }) => {
  await page.goto(link);
  await expect(page.getByRole('link', { name: 'Open in the app' })).toHaveAttribute(
    'href',
    link.replace('viewer/', 'giftwishlist://open'),
  );
  await page.getByRole('button', { name: 'Copy link' }).click();
  await expect.poll(() => clipboardOf(page)).toBe(page.url());
});

test('prints the gifts and the Pix code in dark ink, without controls', async ({ page }) => {
  await page.emulateMedia({ media: 'print', colorScheme: 'dark' });
  await page.goto(link);
  await expect(giftNames(page)).toHaveCount(5);
  await expect(page.getByRole('heading', { level: 1 })).toHaveCSS('color', 'rgb(26, 26, 46)');
  await expect(page.getByRole('button')).toHaveCount(0);
  expect(await scanPix(page)).toContain('lia@example.com');
});

const deflated = (json) => `viewer/#${deflateSync(json, { level: 9 }).toString('base64url')}`;

for (const [problem, address, message] of [
  ['an empty', 'viewer/#', 'There is no list in this link'],
  ['a cut', link.slice(0, -20), 'This link is incomplete'],
  ['a nearly all cut', 'viewer/#eN', 'This link is incomplete'],
  [
    'an altered',
    link.replace(/.(?=..$)/, (inChecksum) => (inChecksum === 'A' ? 'B' : 'A')),
    'This link is damaged',
  ],
  ['a foreign', 'viewer/#something-else', 'This link is damaged'],
  ['a newer', deflated('[2]'), 'This link is from a newer version'],
  ['an enormous', deflated(' '.repeat(20_000_000)), 'This list is too large to open'],
]) {
  test(`explains ${problem} link, and then opens a good one in the same tab`, async ({ page }) => {
    await page.goto(address);
    await expect(page.getByRole('heading')).toHaveText(message);
    await page.goto(link);
    await expect(giftNames(page)).toHaveCount(5);
  });
}

test('markup in any text stays text, and only plain web links are links', async ({ page }) => {
  const markup = '</script><img src=x onerror="document.title=1"><u>x</u>';
  const texts = { name: markup, store: markup, category: markup, notes: markup, barcode: markup };
  const list = { name: markup, description: markup, pixName: markup };
  const links = [
    'javascript:document.title=1',
    'data:text/html,x',
    'https://loja.example@b.example/',
  ];
  const gifts = links.map((link) => ({ ...texts, link }));
  await page.goto(viewerLink(listWith(gifts, { list, ownerName: markup })));
  await expect(giftNames(page)).toHaveText([markup, markup, markup]);
  await expect(page).toHaveTitle(markup);
  await expect(page.locator('img, u')).toHaveCount(0);
  await expect(page.getByRole('link', { name: 'See at' })).toHaveCount(0);
});

test('its policy allows the page itself, and no added script or request', async ({ page }) => {
  await page.addInitScript(() => {
    window.refused = [];
    addEventListener('securitypolicyviolation', (event) => refused.push(event.effectiveDirective));
  });
  await page.goto(link);
  await scanPix(page);
  expect(await page.evaluate(() => refused)).toEqual([]);
  await page.evaluate(async () => {
    await fetch('index.html').catch(() => {});
    new Image().src = 'index.html';
    const script = document.createElement('script');
    script.append('document.title = "ran"');
    document.head.append(script);
  });
  await expect
    .poll(() => page.evaluate(() => refused))
    .toEqual(expect.arrayContaining(['connect-src', 'img-src', 'require-trusted-types-for']));
  await expect(page).toHaveTitle('Casamento Lia e Téo');
});

test('a shop is not told where its visitor came from', async ({ page, context, site }) => {
  await page.goto(viewerLink(listWith([{ name: 'Bola', link: 'https://loja.example/bola' }])));
  const shopLink = page.getByRole('link', { name: 'See at' });
  await shopLink.evaluate(
    (anchor, href) => (anchor.href = href),
    `${site}viewer/FONT-LICENSES.txt`,
  );
  const [shop] = await Promise.all([context.waitForEvent('page'), shopLink.click()]);
  await shop.waitForURL(/LICENSES/);
  expect(await shop.evaluate(() => [document.referrer, window.opener])).toEqual(['', null]);
});

test('needs one request of at most 28 KB gzipped before the gifts show, and a tap waits for the rest', async ({
  page,
}) => {
  expect(gzipSync(readFileSync('dist/viewer/index.html')).length).toBeLessThanOrEqual(28_000);
  const held = [];
  await page.route(
    (url) => url.pathname !== '/viewer/',
    (route) => void held.push(route),
  );
  await page.goto(link, { waitUntil: 'commit' });
  const sheet = await openGift(page, 'Bola');
  await expect(page.getByRole('status')).toHaveText('Loading…');
  await expect
    .poll(() => held.map((route) => route.request().resourceType()).sort())
    .toEqual(['font', 'font', 'font', 'script']);
  await Promise.all(held.map((route) => route.continue()));
  await expect(sheet.getByRole('heading')).toHaveText('Bola');
});

test('a later script that was altered does not run, and the page offers to try again', async ({
  page,
}) => {
  await page.route(/later-/, (route) =>
    route.fulfill({ contentType: 'text/javascript', body: 'document.title = "ran"' }),
  );
  await page.goto(link);
  const sheet = await openGift(page, 'Bola');
  await expect(page.getByRole('status')).toContainText('Couldn’t load');
  await expect(page).toHaveTitle('Casamento Lia e Téo');
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(sheet.getByRole('heading')).toHaveText('Bola');
});

test('works from a sub-folder of a plain file server, and from a file', async ({ page }, info) => {
  cpSync('dist/viewer', info.outputPath('a/b c'), { recursive: true });
  const server = await serve(info.outputPath());
  await page.goto(encodeShareLink(wishes, `${server.url}a/b%20c/index.html?from=chat`).url);
  await expect(giftNames(page)).toHaveCount(5);
  await expect
    .poll(() => page.evaluate(() => [...document.fonts].map((font) => font.status)))
    .toEqual(['loaded', 'loaded', 'loaded']);
  server.close();

  await page.goto(encodeShareLink(wishes, pathToFileURL('dist/viewer/index.html').href).url);
  await expect(giftNames(page)).toHaveCount(5);
  expect(await scanPix(page)).toContain('lia@example.com');
});
