import { encodeReplyLink, readLink } from '../domain/share';
import { expect, test } from './support/test';
import { clipboardOf, giftCard, listWith, openGift, pinned, viewerLink } from './support/viewer';

test.use({ viewport: { width: 360, height: 640 } });

const input = listWith(
  [
    {
      name: 'Liquidificador',
      price: 9990,
      link: 'https://www.amazon.com.br/dp/B01',
      notes: '220V. '.repeat(300),
    },
    { name: 'Fralda M', quantity: 20 },
    { name: 'Vaso', price: 4500 },
    ...Array.from({ length: 8 }, (_, index) => ({ name: `Xícara ${index}` })),
  ],
  { ownerName: 'Camila' },
);
const link = viewerLink(input);
const newer = (changes = {}, list = {}) =>
  viewerLink({
    ...input,
    ...changes,
    list: { ...input.list, version: input.list.version + 1, ...list },
  });

const choicesIn = (message) => readLink(message).value.choices;
const press = (area, name) => area.getByRole('button', { name }).click();

/** Gives one gift by a copied message, and returns the reply. */
async function give(page, name) {
  const sheet = await openGift(page, name);
  await sheet.getByLabel('Your name').fill('Maria');
  await press(sheet, 'Tell Camila');
  await expect(sheet).toContainText(/Message copied.*paste it in your chat with Camila/);
  await press(sheet, 'Back to the list');
  return choicesIn(await clipboardOf(page));
}

test('one gift takes 3 taps and a name, and is there on the guest’s return', async ({
  page,
  context,
}) => {
  await page.addInitScript(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++);
    navigator.share = async ({ text }) => void (window.shared = text);
  });
  await page.goto(link);
  const sheet = await openGift(page, 'Liquidificador');
  await expect(sheet).toContainText(/99\.90.*220V.*Amazon/);
  await expect(sheet.getByRole('button', { name: 'Tell Camila' })).toBeInViewport({ ratio: 1 });
  await sheet.getByLabel('Your name').click();
  await page.keyboard.type(' Tia  Cida');
  await press(sheet, 'Tell Camila');
  await expect(sheet.getByRole('heading')).toHaveText('Did you send the message?');
  expect(await page.evaluate(() => window.taps)).toBe(3);
  expect(choicesIn(await page.evaluate(() => window.shared))).toMatchObject({
    shareId: input.list.shareId,
    guest: 'Tia Cida',
    items: [{ gift: { number: 1 }, quantity: 1 }],
  });

  const later = await context.newPage();
  await later.goto(link);
  await expect(pinned(later).getByRole('link', { name: 'See at Amazon' })).toBeInViewport();
  await expect(giftCard(later, 'Liquidificador')).toContainText('You’re giving this');
  await press(pinned(later), 'Send again');
  await expect(later.getByRole('dialog')).toContainText('Message copied');
  expect(await clipboardOf(later)).toBe(await page.evaluate(() => window.shared));
});

test('several gifts go in one message, and a cancelled share counts as not sent', async ({
  page,
}) => {
  await page.addInitScript(() => {
    navigator.share = async ({ text }) => {
      window.shared = text;
      throw new DOMException('', 'AbortError');
    };
  });
  await page.goto(link);
  const sheet = await openGift(page, 'Fralda M');
  await sheet.getByLabel('How many').fill('6');
  await press(sheet, 'Choose more gifts');
  await openGift(page, 'Xícara 5');
  const place = await giftCard(page, 'Xícara 5').boundingBox();
  await press(sheet, 'Choose more gifts');
  await expect(giftCard(page, 'Xícara 5').getByRole('button')).toBeFocused();
  await expect(sheet).toHaveCount(0);
  expect((await giftCard(page, 'Xícara 5').boundingBox()).y).toBeCloseTo(place.y, -1);

  await expect(page.getByRole('button', { name: 'Tell Camila' })).toBeInViewport();
  await press(page, 'Tell Camila');
  await press(sheet, 'Tell Camila');
  await expect(sheet.getByLabel('Your name')).toHaveAccessibleDescription('Type your name.');
  await page.keyboard.type('Gil\n');
  await expect(sheet.getByRole('heading')).toHaveText('The message was not sent');
  await expect(pinned(page).getByText('You still need to tell Camila.')).toHaveCount(2);

  const message = await page.evaluate(() => window.shared);
  await page.goto(message.split('\n').at(-1));
  await expect(page.getByRole('main')).toContainText(/A reply from Gil.*6 × Fralda M.*Xícara 5/);
  const appLink = await page.getByRole('link', { name: 'Open in the app' }).getAttribute('href');
  expect(appLink).toMatch(/^giftwishlist:/);
  expect(readLink(appLink)).toEqual(readLink(message));
});

test('a newer link says what became of each choice, and the guest can give one up', async ({
  page,
}) => {
  await page.goto(link);
  await give(page, 'Liquidificador');
  const { mark, revision } = await give(page, 'Vaso');
  await give(page, 'Fralda M');
  const claims = [
    { id: 'a', giftId: 'g0', quantity: 1, reply: { mark, revision } },
    { id: 'b', giftId: 'g2', quantity: 1 },
    { id: 'c', giftId: 'g1', quantity: 6 },
  ];
  await page.goto(newer({ claims }));
  await expect(pinned(page).getByRole('listitem')).toHaveText([
    /Liquidificador.*Recorded by Camila as yours/,
    /Vaso.*gone to someone else/,
    /Fralda M.*Not yet recorded/,
  ]);
  await expect(giftCard(page, 'Liquidificador')).not.toContainText('Taken');
  await expect(giftCard(page, 'Vaso')).toContainText('Taken');
  await expect(giftCard(page, 'Fralda M')).toContainText('14 of 20 still wanted');

  await press(page, 'Give up: Liquidificador');
  await press(page.getByRole('dialog'), 'Tell Camila');
  await expect(page.getByRole('dialog')).toContainText('Message copied');
  const message = await clipboardOf(page);
  expect(message).toContain('I’m no longer giving: Liquidificador');
  expect(choicesIn(message)).toMatchObject({ mark, revision: revision + 2 });
  expect(choicesIn(message).items.map(({ gift }) => gift.name)).not.toContain('Liquidificador');
});

test('an older link offers the newer one, unless its Pix key differs', async ({ page }) => {
  const offer = page.getByRole('link', { name: 'Open the newer list' });
  const warning = page.getByText('The Pix key here differs');
  await page.goto(link);
  await expect(page.getByText('Keep this list')).toBeVisible();
  await page.goto(newer({}, { pixKey: 'outra@example.com', version: input.list.version + 9 }));
  await page.reload();
  await expect(warning).toHaveCount(2);
  await page.goto(link);
  await expect(page.getByText('This link is older')).toContainText('another Pix key');
  await expect(offer.or(warning)).toHaveCount(0);

  await page.goto(newer({}, { name: 'Nova' }));
  await expect(page).toHaveTitle('Nova');
  await page.goto(link);
  await offer.click();
  await expect(page).toHaveTitle('Nova');
});

test('an old link defers to the newer one, also inside a gift’s sheet', async ({ page }) => {
  await page.goto(link);
  const { mark, revision } = await give(page, 'Liquidificador');
  const claims = [
    { id: 'a', giftId: 'g0', quantity: 1, reply: { mark, revision } },
    { id: 'b', giftId: 'g2', quantity: 1 },
  ];
  await page.goto(newer({ claims }));
  await expect(pinned(page)).toContainText('Recorded by Camila');
  await expect(pinned(page)).not.toContainText('Send again');

  await page.goto(link);
  await expect(pinned(page)).toContainText('open the newer list');
  const sheet = await openGift(page, 'Vaso');
  await sheet.getByRole('link', { name: 'Open the newer list' }).click();
  await expect(sheet).toContainText(/Vaso.*Taken/);
  await press(sheet, 'Back to the list');
  await expect(sheet).toHaveCount(0);
  await expect(pinned(page)).toContainText('Recorded by Camila');
});

test('one control forgets everything, and leaves what is not the viewer’s', async ({ page }) => {
  await page.goto(link);
  await page.evaluate(() => localStorage.setItem('other', '1'));
  await give(page, 'Vaso');
  await press(page, 'Forget me on this browser');
  await press(page, 'Forget everything');
  await expect(pinned(page)).toHaveCount(0);
  await expect(giftCard(page, 'Vaso')).toContainText('I’ll give this');
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual(['other']);
});

test('works where storage is blocked, and says that it will forget', async ({ page }) => {
  await page.addInitScript(() =>
    Object.defineProperty(window, 'localStorage', {
      get() {
        throw new DOMException('', 'SecurityError');
      },
    }),
  );
  await page.goto(link);
  await give(page, 'Vaso');
  expect((await give(page, 'Fralda M')).items).toHaveLength(2);
  await expect(pinned(page)).toContainText('won’t keep your choices');
});

test('what it did not write in storage counts as nothing', async ({ page }) => {
  await page.goto(link);
  await give(page, 'Vaso');
  for (const junk of [
    '{',
    'null',
    '[{}]',
    '{"mark":"m","version":1,"items":[{"gift":{}}],"replies":[]}',
  ]) {
    await page.evaluate(
      (text) => Object.keys(localStorage).forEach((key) => (localStorage[key] = text)),
      junk,
    );
    await page.reload();
    await expect(page.getByText('Keep this list')).toBeVisible();
    await expect(pinned(page)).toHaveCount(0);
  }
});

test('a sheet survives a double tap, and closes on its backdrop, Escape and Back', async ({
  page,
}) => {
  await page.goto(link);
  await expect(page.getByText('Keep this list')).toBeVisible();
  const sheet = page.getByRole('dialog');
  await giftCard(page, 'Vaso').getByRole('button').dblclick();
  await expect(sheet.getByRole('heading')).toHaveText('Vaso');
  await expect(sheet).not.toContainText('Type your name');
  await expect(async () => {
    await page.mouse.click(10, 10);
    await expect(sheet).toHaveCount(0, { timeout: 500 });
  }).toPass();
  for (const close of [() => page.keyboard.press('Escape'), () => page.goBack()]) {
    await expect(await openGift(page, 'Vaso')).toBeVisible();
    await close();
    await expect(sheet).toHaveCount(0);
    await expect(giftCard(page, 'Vaso').getByRole('button')).toBeFocused();
  }
  await expect(pinned(page)).toHaveCount(0);
});

test('a first release’s reply explains itself too', async ({ page }) => {
  const { shareId } = input.list;
  await page.goto(
    encodeReplyLink(
      { shareId, giftNumber: 1, giftName: 'TV', guest: 'Edu', amount: 8000 },
      'viewer/',
    ),
  );
  await expect(page.getByRole('main')).toContainText(
    /A reply from Edu.*80\.00 towards TV.*not proof/,
  );
});
