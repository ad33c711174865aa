import { parsePix } from 'pix-utils';
import { decodeShareLink, readLink } from '../domain/share';
import { atGift } from '../domain/share/giftAddress';
import { aClaim, aGift, aList, aSavedList, PIX } from '../testing/records';
import { button, clipboard, expectAccessible, field, openApp, openTab, shown } from './support/app';
import { linkTo, pasteLink } from './support/share';
import { expect, test } from './support/test';

const list = aList({ name: 'Chá da Lia', ...PIX });
const gifts = [
  { name: 'Fralda M', price: 4990, quantity: 20 },
  { name: 'Jogo de panelas', price: 30_000, category: 'Cozinha', notes: '220 V' },
  { name: 'Lua de mel', groupGoal: 600_000 },
  { name: 'Berço', groupGoal: 90_000, shareAmount: 3000 },
  { name: 'Manta', price: 8000 },
  { name: 'Carrinho', price: 120_000 },
  { name: 'Pomada' },
  { name: 'Toalha' },
].map((fields) => aGift(list, fields));
const [nappies, , , cot, blanket] = gifts;

async function openSaved(page, extras = {}) {
  const savedLists = [aSavedList(decodeShareLink(linkTo(list, gifts, [], extras)).value)];
  await openApp(page, { savedLists });
  await reopen(page);
}

async function reopen(page) {
  await openTab(page, 'Saved');
  await button(page, /Chá da Lia/).click();
}

const card = (page, name) => button(page, new RegExp(`^${name}`));
const replyIn = async (page) => readLink(await clipboard(page)).value.choices;

async function copiedAmount(page) {
  await button(page, 'Copy Pix code').click();
  return parsePix(await clipboard(page)).transactionAmount;
}

test('one gift takes three taps and a name', async ({ page }) => {
  await openSaved(page);
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, true);
  });
  await card(page, 'Manta').click();
  await button(page, 'I’ll give this').click();
  await field(page, 'Your name').fill('Dona Rosa');
  await expectAccessible(page);
  await button(page, 'Tell Ana').click();
  await expect(page.getByRole('heading', { name: 'Message copied' })).toBeVisible();
  expect(await page.evaluate(() => window.taps)).toBe(3);
  expect(await replyIn(page)).toMatchObject({
    guest: 'Dona Rosa',
    items: [{ gift: { name: 'Manta' }, quantity: 1 }],
  });
});

test('several gifts go in one reply, are remembered, and a newer link says how each stands', async ({
  page,
}) => {
  await openSaved(page);
  await card(page, 'Fralda M').click();
  await button(page, 'I’ll give this').click();
  await field(page, 'How many').fill('6');
  await field(page, 'Your name').fill('Rosa');
  await button(page, 'Choose more gifts').click();
  await card(page, 'Manta').click();
  await button(page, 'I’ll give this').click();
  await button(page, 'Choose more gifts').click();
  await expectAccessible(page);
  await button(page, 'Tell Ana').click();
  await button(page, 'Back to the list').click();
  const first = await replyIn(page);
  expect(first.items.map(({ quantity }) => quantity)).toEqual([6, 1]);

  await page.reload();
  await reopen(page);
  await button(page, 'Send again').click();
  await button(page, 'Back to the list').click();
  expect(await replyIn(page)).toEqual(first);

  const reply = { mark: first.mark, revision: first.revision };
  const claims = [aClaim(nappies, { quantity: 6, reply }), aClaim(blanket)];
  await button(page, 'Back').click();
  await pasteLink(page, linkTo({ ...list, version: 2 }, gifts, [], { claims }));
  await expect(shown(page, /Recorded by Ana/)).toBeVisible();
  await expect(shown(page, /someone else/)).toBeVisible();
  await expect(card(page, 'Fralda M')).toContainText('14 of 20');

  await button(page, 'Give up: Manta').click();
  await button(page, 'Tell Ana').click();
  await expect(button(page, 'Back to the list')).toBeVisible();
  const second = await replyIn(page);
  expect(second).toMatchObject({ mark: first.mark, items: [first.items[0]] });
  expect(second.revision).toBeGreaterThan(first.revision);
});

test('an amount starts empty, keeps the name when retyped, and warns above what remains', async ({
  page,
}) => {
  await openSaved(page);
  await card(page, 'Lua de mel').click();
  await button(page, 'Chip in').click();
  await expect(field(page, 'Amount')).toHaveValue('');
  await expect(button(page, 'Copy Pix code')).toBeHidden();
  await field(page, 'Your name').fill('Edu');
  await field(page, 'Amount').fill('7000');
  await expect(shown(page, /more than/)).toBeVisible();
  await field(page, 'Amount').fill('');
  await button(page, 'Tell Ana').click();
  await expect(page.getByRole('alert')).toContainText('amount');
  await page.getByRole('radio', { name: '100' }).click();
  await expectAccessible(page);
  expect(await copiedAmount(page)).toBe(100);
  await button(page, 'Tell Ana').click();
  await expect(button(page, 'Back to the list')).toBeVisible();
  expect(await replyIn(page)).toMatchObject({ guest: 'Edu', items: [{ amount: 10_000 }] });
});

test('a link to one gift opens its shares; a gift’s value and money for the list go by Pix', async ({
  page,
}) => {
  await openApp(page, { preferences: { guestName: 'Edu' } });
  await pasteLink(page, atGift(linkTo(list, gifts, [], { premium: true }), cot.number));
  await button(page, 'One more').click();
  expect(await copiedAmount(page)).toBe(60);
  await button(page, 'Choose more gifts').click();

  await card(page, 'Manta').click();
  await button(page, 'I’ll give this').click();
  await page.getByRole('radio', { name: /by Pix/ }).click();
  expect(await copiedAmount(page)).toBe(80);
  await button(page, 'Choose more gifts').click();

  await button(page, 'Get the code').click();
  await field(page, 'Amount').fill('25');
  await button(page, 'Tell Ana').click();
  await expect(button(page, 'Back to the list')).toBeVisible();
  expect((await replyIn(page)).items).toEqual([
    { gift: { number: cot.number, name: 'Berço' }, amount: 6000 },
    { gift: { number: blanket.number, name: 'Manta' }, quantity: 1, amount: 8000 },
    { amount: 2500 },
  ]);
});

test('a copied share is still there when the app was closed during the Pix', async ({ page }) => {
  await openSaved(page);
  await card(page, 'Berço').click();
  await button(page, 'Chip in').click();
  expect(await copiedAmount(page)).toBe(30);
  await expect(shown(page, /come back and tell Ana/)).toBeVisible();
  await button(page, 'Close').click();
  await expect(button(page, 'Tell Ana')).toHaveCount(1);
  await page.reload();
  await reopen(page);
  await expect(shown(page, /30\.00 towards Berço/)).toBeVisible();
  await expect(shown(page, 'You still need to tell Ana.')).toBeVisible();
});

test('a link to a gift that is gone says so', async ({ page }) => {
  await openApp(page);
  await pasteLink(page, atGift(linkTo(list, gifts), 99_999));
  await expect(shown(page, /gift that is not on this list/)).toBeVisible();
});

test('price chips and search narrow the list', async ({ page }) => {
  await openSaved(page);
  await page.getByRole('checkbox', { name: /Up to R\$\s100/ }).click();
  await expect(card(page, 'Carrinho')).toBeHidden();
  await expect(card(page, 'Manta')).toBeVisible();
  await page.getByLabel('Search gifts').fill('panelas 220v cozinha');
  await button(page, 'Show all gifts').click();
  await page.getByLabel('Search gifts').fill('panelas 220v cozinha');
  await expect(card(page, 'Manta')).toBeHidden();
  await expect(card(page, 'Jogo de panelas')).toBeVisible();
});

test('gifts sort by price, and stay sorted under a chip', async ({ page }) => {
  await openSaved(page);
  // Cards are recycled, so their order is where they lie.
  const topOf = async (name) => (await card(page, name).boundingBox()).y;
  const isAbove = async (first, second) => (await topOf(first)) < (await topOf(second));
  const sortBy = async (name) => {
    await button(page, 'Sort').click();
    await page.getByRole('radio', { name }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
  };
  expect(await isAbove('Carrinho', 'Fralda M')).toBe(true);
  await sortBy('Lowest price');
  await expect.poll(() => isAbove('Fralda M', 'Carrinho')).toBe(true);
  await sortBy('Highest price');
  await page.getByRole('checkbox', { name: /Up to R\$\s100/ }).click();
  await expect(card(page, 'Carrinho')).toBeHidden();
  await expect.poll(() => isAbove('Manta', 'Fralda M')).toBe(true);
  await button(page, 'Sort').click();
  await expect(page.getByRole('radio', { name: 'Highest price' })).toBeChecked();
});

test.describe('on a small phone', () => {
  // As little room as large text leaves.
  test.use({ viewport: { width: 320, height: 480 } });
  const whole = { ratio: 1 };

  test('copying the Pix code brings the next step into view, each time', async ({ page }) => {
    await openSaved(page);
    await card(page, 'Berço').click();
    await button(page, 'Chip in').click();
    for (const shares of ['1', '2']) {
      await page.getByRole('heading', { name: 'Berço' }).scrollIntoViewIfNeeded();
      await field(page, /shares/i).fill(shares);
      await expect(button(page, 'Tell Ana')).not.toBeInViewport();
      await button(page, 'Copy Pix code').click();
      await expect(button(page, 'Tell Ana')).toBeInViewport(whole);
    }
  });

  test('long notes do not push the button off the screen, and the outcome shows from its top', async ({
    page,
  }) => {
    const long = aGift(list, {
      name: `Manta ${'de tricô feita à mão '.repeat(5)}`.trim(),
      notes: 'Azul ou verde, de algodão. '.repeat(15),
    });
    const { value } = decodeShareLink(linkTo(list, [long, cot]));
    await openApp(page, { savedLists: [aSavedList(value)] });
    await reopen(page);
    await card(page, 'Berço').click();
    await button(page, 'Chip in').click();
    await button(page, 'Choose more gifts').click();
    await card(page, 'Manta').click();
    await button(page, 'I’ll give this').click();
    await expect(button(page, 'Tell Ana')).toBeInViewport(whole);
    await field(page, 'Your name').fill('Rosa');
    await button(page, 'Tell Ana').click();
    await expect(page.getByRole('heading', { name: 'Message copied' })).toBeInViewport(whole);
    await expect(button(page, 'Send again').last()).not.toBeInViewport(whole);
  });
});
