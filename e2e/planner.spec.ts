import { decodeShareLink } from '../domain/share';
import { aPerson, aPlannedGift, aSpecialDate } from '../testing/plannerRecords';
import { aClaim, aGift, aList, aSavedList, times } from '../testing/records';
import { button, doubleTap, expectAccessible, field, openApp, openTab, shown } from './support/app';
import { linkTo } from './support/share';
import { expect, test } from './support/test';

const RED = 'rgb(186, 38, 23)';

test('acceptance 9: two bought gifts of 60 on a budget of 100 leave −20.00 in red', async ({
  page,
}) => {
  await openApp(page);
  await openTab(page, 'Planner');
  await expectAccessible(page);
  await button(page, 'Add person').click();
  await field(page, 'Name').fill('Ana');
  await field(page, 'Budget').fill('100');
  await doubleTap(button(page, 'Save'));
  for (const name of ['Book', 'Scarf']) {
    await button(page, 'Plan a gift').click();
    await field(page, 'Gift name').fill(name);
    await field(page, 'Price').fill('60');
    await doubleTap(button(page, 'Save'));
  }
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await page.getByRole('checkbox', { name: 'Book' }).click();
  await expect(shown(page, 'R$ 40.00')).not.toHaveCSS('color', RED);
  await page.getByRole('checkbox', { name: 'Scarf' }).click();

  await button(page, 'Back').click();
  await expect(button(page, /Ana/)).toContainText(/100\.00.*120\.00.*−20\.00/);
  await button(page, /Ana/).click();
  await expect(shown(page, 'R$ −20.00')).toHaveCSS('color', RED);
  await expectAccessible(page);
});

test('a negative remainder reads R$ −20,00 in Portuguese', async ({ page }) => {
  const person = aPerson();
  const plannedGifts = times(2, () => aPlannedGift(person, { bought: true }));
  await openApp(page, { people: [person], plannedGifts, preferences: { language: 'pt-BR' } });
  await openTab(page, 'Planejador');
  await expect(shown(page, 'R$ −20,00')).toHaveCSS('color', RED);
});

test('a deleted gift comes back with Undo', async ({ page }) => {
  const person = aPerson();
  await openApp(page, { people: [person], plannedGifts: [aPlannedGift(person)] });
  await openTab(page, 'Planner');
  await button(page, /Ana/).click();
  await button(page, /Livro/).click();
  await expectAccessible(page);
  await doubleTap(button(page, 'Delete'));
  await expect(shown(page, 'No gifts planned yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(page.getByRole('checkbox', { name: 'Livro' })).toBeVisible();
});

test("a gift planned from a friend's list outlives that list", async ({ page }) => {
  const list = aList({ name: 'Natal' });
  const link = linkTo(list, [aGift(list, { name: 'Patins', price: 24_990 })]);
  const payload = { ...decodeShareLink(link).value, ownerName: 'Bia' };
  await openApp(page, { savedLists: [aSavedList(payload)] });
  await openTab(page, 'Saved');
  await button(page, /Natal/).click();
  await button(page, /Patins/).click();
  await button(page, 'Plan this gift').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Choose or add a person.');
  await expectAccessible(page);

  await button(page, 'Add person').click();
  await expect(field(page, 'Name')).toHaveValue('Bia');
  await field(page, 'Budget').fill('300');
  await button(page, 'Save').click();
  await expect(page.getByRole('radio', { name: 'Bia' })).toBeChecked();
  await doubleTap(button(page, 'Save'));

  await button(page, /^.?Patins/).click();
  await button(page, 'See it in the planner').click();
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await button(page, 'Back').click();
  await button(page, 'Delete list').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'Keep your friends’ lists here')).toBeVisible();
  await openTab(page, 'Planner');
  await button(page, /Bia/).click();
  await expect(button(page, /Patins/)).toContainText('R$ 249.90 · Not bought');
});

test('the free plan stops at three people', async ({ page }) => {
  await openApp(page, { people: times(3, () => aPerson()) });
  await openTab(page, 'Planner');
  await button(page, 'Add person').click();
  await expect(page.getByRole('heading', { name: 'Premium', exact: true })).toBeVisible();
});

test('dates come soonest first, say when they remind, and outlive a linked person', async ({
  page,
}) => {
  await page.clock.setFixedTime('2027-03-01T15:00:00-03:00');
  const specialDates = [aSpecialDate({ title: 'Over', date: '2027-02-01', yearly: false })];
  await openApp(page, { lists: [aList({ name: 'Casa nova' })], people: [aPerson()], specialDates });
  await openTab(page, 'Planner');
  await button(page, /Special dates/).click();
  await expect(shown(page, 'Reminders need the phone app')).toBeVisible();

  await button(page, 'New date').click();
  await field(page, 'Days of notice').fill('61');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([/Fill this in/, /valid date/, /0 to 60/]);
  await field(page, 'Title').fill('Leap birthday');
  await page.getByLabel('Date', { exact: true }).fill('2000-02-29');
  await field(page, 'Days of notice').fill('60');
  await button(page, 'Link a person or a list').click();
  await page.getByRole('radio', { name: 'Ana' }).click();
  await page.getByRole('radio', { name: 'Casa nova' }).click();
  await expectAccessible(page);
  await doubleTap(button(page, 'Save'));
  const coming = button(page, /Leap birthday.*29 February 2028.*Ana.*Casa nova/);
  await expect(coming).toContainText('31 December 2027 at 09:00');
  // Recycled cards keep their place in the document, so the order is read from the screen.
  const topOf = async (card) => (await card.boundingBox()).y;
  const over = button(page, /Over.*No reminder/);
  await expect.poll(async () => (await topOf(over)) - (await topOf(coming))).toBeGreaterThan(0);
  await expectAccessible(page);

  await button(page, 'Back').click();
  await button(page, /Ana/).click();
  await button(page, 'Delete person').click();
  await button(page, 'Delete').click();
  await button(page, /Special dates/).click();
  await expect(button(page, /Leap birthday.*Casa nova/)).not.toContainText('Ana');
});

test('a planned gift shows its shop and a newer link’s news, and moves to another person', async ({
  page,
}) => {
  const list = aList();
  const skates = aGift(list, { name: 'Patins', link: 'https://loja.example/patins' });
  const payload = decodeShareLink(linkTo(list, [skates], [], { claims: [aClaim(skates)] })).value;
  const people = ['Ana', 'Bia', 'Caio', 'Davi'].map((name) => aPerson({ name }));
  await openApp(page, {
    savedLists: [aSavedList(payload)],
    people,
    plannedGifts: [
      aPlannedGift(people[0], { name: 'Patins', savedListGiftRef: `${list.shareId}:1` }),
    ],
    specialDates: [aSpecialDate({ title: 'Niver', personId: people[0].id })],
  });
  await openTab(page, 'Planner');
  await button(page, /Ana/).click();
  await expect(button(page, /Niver/)).toBeVisible();
  await expect(button(page, /See at loja.example/)).toBeVisible();
  await expect(shown(page, 'marks this as taken')).toBeVisible();
  await expectAccessible(page);

  await button(page, /Patins/).click();
  // Davi is past the free limit.
  await expect(page.getByRole('radio')).toHaveText([/Ana/, /Bia/, /Caio/]);
  await page.getByRole('radio', { name: 'Bia' }).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'No gifts planned yet')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /Bia/).click();
  await expect(button(page, /Patins/)).toBeVisible();
});
