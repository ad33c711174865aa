import { decodeShareLink } from '../domain/share';
import { aClaim, aContribution, aGift, aList, times } from '../testing/records';
import { aGuest } from '../testing/replies';
import {
  button,
  clipboard,
  doubleTap,
  expectAccessible,
  field,
  openApp,
  shown,
} from './support/app';
import { linkTo } from './support/share';
import { expect, test } from './support/test';

const list = aList({ name: 'Chá da Bia', sharedVersion: 1 });
const nappies = aGift(list, { name: 'Fralda M', quantity: 50 });
const pram = aGift(list, { name: 'Carrinho', groupGoal: 30_000 });
const book = aGift(list, { name: 'Livro' });
const paid = aContribution(pram, { contributor: 'Tia Lúcia', status: 'paid' });

async function openList(page, more = {}) {
  await openApp(page, { lists: [list], gifts: [nappies, pram, book], ...more });
  await button(page, /Chá da Bia/).click();
}

const copy = (page, texts) =>
  page.evaluate((text) => navigator.clipboard.writeText(text), texts.join('\n'));
const pick = (page, name) => page.getByRole('radio', { name }).click();

test('40 replies are recorded, and the new link sent, in 4 taps', async ({ page }) => {
  await openList(page);
  const replies = times(40, (index) => aGuest(`Guest ${index}`)(list, [nappies, 1]));
  await copy(page, [linkTo(list, [nappies]), ...replies]);
  const taps = ['Paste replies', 'Paste and read', 'Record 40 replies', 'Send the updated list'];
  for (const name of taps) await button(page, name).click();
  await expect
    .poll(async () => decodeShareLink(await clipboard(page)).value?.gifts[0].given)
    .toBe(40);

  await button(page, 'Undo').click();
  await doubleTap(button(page, 'Record 40 replies'));
  await expect(shown(page, '40 replies recorded')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, /10 of 50/)).toBeVisible();
});

test('doubts wait for the owner, while the rest is recorded', async ({ page }) => {
  await openList(page, { claims: [aClaim(book, { giver: 'Caio' })], contributions: [paid] });
  await copy(page, [
    aGuest('Ana')(list, [nappies, 6]),
    aGuest('Tia Lúcia')(list, [pram, 0, 10_000]),
    aGuest('Duda')(list, [book, 1]),
    aGuest('Rui')(list, [nappies, 1]).slice(0, -20),
  ]);
  await button(page, 'Paste replies').click();
  await button(page, 'Paste and read').click();
  await expect(shown(page, /incomplete.*aqui é Rui/)).toBeVisible();
  await expect(shown(page, /Tia Lúcia has already paid R\$\s?100/)).toBeVisible();
  await expect(shown(page, 'Livro is already taken by Caio.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Record 1 reply').click();
  await button(page, 'See the list').click();
  await expect(page.getByRole('dialog', { name: '2 replies are not recorded' })).toBeVisible();
  await button(page, 'Cancel').click();

  await pick(page, 'It is that one');
  await pick(page, 'Do not record');
  await button(page, 'Record 2 replies').click();
  await button(page, 'Tell Duda').click();
  await expect.poll(() => clipboard(page)).toMatch(/^Hi, Duda!.*Livro.*\nhttp.*#eN/);
  await button(page, 'See the list').click();
  await button(page, 'Who gives what').click();
  await expect(shown(page, /Paid: R\$\s?100.00 of R\$\s?100.00/)).toBeVisible();
});

test('one tap marks a gift as taken, and its giver is named, thanked and kept from the group', async ({
  page,
}) => {
  await openList(page, { claims: [aClaim(nappies, { giver: 'Ana', quantity: 6 })] });
  await button(page, /^Livro/).click();
  await page.getByRole('switch', { name: /Mark as taken/ }).click();
  await button(page, /No name/).click();
  await field(page, 'Name').fill('ana');
  await button(page, 'Save').click();

  await button(page, 'Who gives what').click();
  await page.getByRole('checkbox', { name: 'Received: 6 × Fralda M, from Ana' }).click();
  await expect(shown(page, /Gifts received: 6 of 7/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Thank Ana').click();
  await button(page, 'Send').click();
  await expect(page.getByRole('checkbox', { name: 'Thanked Ana' })).toBeChecked();
  expect(await clipboard(page)).toContain('6 × Fralda M and Livro');

  await button(page, 'Still wanted').click();
  await page
    .getByRole('dialog', { name: 'Still wanted' })
    .getByRole('button', { name: 'Send' })
    .click();
  await expect.poll(() => clipboard(page)).toMatch(/Fralda M.*44 of 50[^]*#eN/);
  expect((await clipboard(page)).split('#')[0]).not.toMatch(/Ana|Livro/);
});

test('deleting a gift that holds money asks first, and names it', async ({ page }) => {
  await openList(page, { contributions: [paid, aContribution(pram, { amount: 5000 })] });
  await button(page, /^Carrinho/).click();
  await button(page, 'Delete').click();
  const question = page.getByRole('dialog', { name: 'Delete “Carrinho”?' });
  await expect(question).toContainText(
    /100.00 already paid and .*50.00 still to be paid, from .*Tia Lúcia/,
  );
  await question.getByRole('button', { name: 'Delete' }).click();
  await expect(button(page, /^Carrinho/)).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect(button(page, /^Carrinho.*33%/)).toBeVisible();
});
