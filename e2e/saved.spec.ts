import { decodeShareLink } from '../domain/share';
import { aGift, aList, aSavedList, PIX, times } from '../testing/records';
import { button, expectAccessible, openApp, openTab, shown } from './support/app';
import { linkTo, pasteLink } from './support/share';
import { expect, test } from './support/test';

const list = aList({ name: 'Natal da Ana', ...PIX });
const ball = aGift(list, { name: 'Bola', link: 'https://loja.example/bola' });
const kite = aGift(list, { name: 'Pipa' });
const saved = (link) => aSavedList(decodeShareLink(link).value);
const fiveSaved = () => [saved(linkTo(list, [ball])), ...times(4, () => saved(linkTo(aList())))];
const cards = (page) => button(page, /Imported on/);

test('a whole chat message imports, opens and can be deleted', async ({ page }) => {
  await openApp(page);
  await pasteLink(page, `[10:32] Ana: olha! ${linkTo(list, [ball])}. Beijos`);
  await expect(shown(page, 'List saved.')).toBeVisible();
  await expectAccessible(page);
  await button(page, /Bola/).click();
  await expect(button(page, /See in the store/)).toContainText('loja.example');
  await expectAccessible(page);
  await button(page, 'Close').click();
  await button(page, 'Back').click();
  await expect(cards(page)).toContainText('Ana’s list');
  await expectAccessible(page);
  await cards(page).click();
  await button(page, 'Delete list').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'Keep your friends’ lists here')).toBeVisible();
});

test('acceptance 4: version 2 updates the saved entry, even at 5 of 5', async ({ page }) => {
  await openApp(page, { savedLists: fiveSaved() });
  const second = linkTo({ ...list, version: 2 }, [ball, kite]);
  await pasteLink(page, second);
  await expect(shown(page, /List updated.\s+New: Pipa/)).toBeVisible();
  for (const [link, notice] of [
    [second, 'already up to date'],
    [linkTo(list, [ball]), 'older than your saved copy'],
  ]) {
    await button(page, 'Back').click();
    await pasteLink(page, link);
    await expect(shown(page, notice)).toBeVisible();
    await expect(button(page, /Pipa/)).toBeVisible();
  }
  await button(page, 'Back').click();
  await expect(cards(page)).toHaveCount(5);
});

test('an update’s notice names five gifts, and all of them on request', async ({ page }) => {
  await openApp(page, { savedLists: [saved(linkTo(list, [ball]))] });
  const added = [...'ABCDEFG'].map((name) => aGift(list, { name }));
  await pasteLink(page, linkTo({ ...list, version: 2 }, [ball, ...added]));
  await expect(shown(page, 'New: A, B, C, D, E (+2)')).toBeVisible();
  await button(page, 'Show all changes').click();
  await expect(shown(page, 'New: A, B, C, D, E, F, G')).toBeVisible();
});

test('a sixth list opens the paywall, and is saved once another is deleted', async ({ page }) => {
  await openApp(page, { savedLists: fiveSaved() });
  await pasteLink(page, linkTo(aList({ name: 'Sexta' })));
  await expect(page.getByRole('heading', { name: 'Premium' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, '“Sexta” is not saved yet')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Delete “Natal da Ana”').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'List saved.')).toBeVisible();
});

test('a sixth list is saved as soon as Premium is bought', async ({ page }) => {
  await openApp(page, { savedLists: fiveSaved() });
  await pasteLink(page, linkTo(aList({ name: 'Sexta' })));
  await button(page, /^Subscribe/).click();
  await button(page, 'Continue').click();
  await expect(shown(page, 'List saved.')).toBeVisible();
});

test('the owner’s own link opens their list, and saves nothing', async ({ page }) => {
  await openApp(page, { lists: [list], gifts: [ball, kite] });
  await pasteLink(page, linkTo(list, [ball]));
  await expect(shown(page, 'your own list')).toBeVisible();
  await expect(button(page, 'Add gift')).toBeVisible();
  await button(page, 'Back').click();
  await expect(cards(page)).toHaveCount(0);
});

test('an update that changes the Pix key shows both keys and waits for consent', async ({
  page,
}) => {
  await openApp(page, { savedLists: [saved(linkTo(list, [ball]))] });
  const forged = linkTo({ ...list, version: 9, pixKey: '12345678909' }, [ball, kite]);
  await pasteLink(page, forged);
  await expect(shown(page, 'ana@example.com')).toBeVisible();
  await expect(shown(page, '123.456.789-09')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Keep my saved copy').click();
  await expect(cards(page)).toContainText('1 gift');
  await pasteLink(page, forged);
  await button(page, 'Accept the update').click();
  await expect(button(page, /Pipa/)).toBeVisible();
});

test('a cut link says so, pasted or opened, and changes nothing', async ({ page }) => {
  const cut = linkTo(list, [ball]).slice(0, -20);
  await openApp(page);
  await pasteLink(page, cut);
  await expect(page.getByRole('alert')).toContainText('This link is incomplete');
  await expectAccessible(page);
  await button(page, 'Close').click();
  await page.goto(`./${new URL(cut).hash}`);
  await expect(shown(page, 'Nothing was imported')).toBeVisible();
  await button(page, 'Back').click();
  await expect(cards(page)).toHaveCount(0);
});

test('a link that starts the app imports once', async ({ page }) => {
  await page.goto(`./${new URL(linkTo(list, [ball])).hash}`);
  await expect(shown(page, 'List saved.')).toBeVisible();
  await button(page, 'Back').click();
  await page.reload();
  await openTab(page, 'Saved');
  await expect(cards(page)).toHaveCount(1);
});
