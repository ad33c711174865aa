import { times } from '../testing/records';
import { aSecretSanta, pinOf } from '../testing/santaRecords';
import { button, doubleTap, expectAccessible, field, openApp, openTab, shown } from './support/app';
import { expect, test } from './support/test';

const NAMES = ['Ana', 'Bia', 'Caio', 'Davi'];
const matchCard = (page) => shown(page, 'You give a gift to').locator('..');
const chip = (page, role, name) => page.getByRole(role, { name, exact: true });

async function openEvent(page, contents) {
  await openApp(page, contents);
  await openTab(page, 'Secret Santa');
  await button(page, /Natal/).click();
}

async function typePin(page, name, pin) {
  await button(page, new RegExp(`^${name}`)).click();
  await field(page, 'Your PIN').fill(pin);
}

async function matchOf(page, name) {
  await typePin(page, name, pinOf(NAMES.indexOf(name)));
  const text = await matchCard(page).innerText();
  await button(page, 'Hide now').click();
  return NAMES.find((candidate) => text.includes(candidate));
}

async function act(page, action, confirmation) {
  await button(page, 'More actions').click();
  await button(page, action).click();
  await button(page, confirmation).click();
}

test('an organiser sets up a group from the keyboard, and draws', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Secret Santa');
  await expectAccessible(page);
  await button(page, 'Get started').click();
  await field(page, 'Event name').fill('Natal');
  await field(page, 'Budget note').fill('Up to R$ 80');
  await doubleTap(button(page, 'Save'));
  await button(page, 'Draw').click();
  await expect(shown(page, 'A draw needs at least 3 participants.')).toBeVisible();

  await button(page, 'Add participant').click();
  for (const [place, name] of NAMES.entries()) {
    const entries = {
      Name: `${name}\n`,
      '4-digit PIN': pinOf(place),
      'Repeat the PIN': pinOf(place),
    };
    for (const [label, keys] of Object.entries(entries)) {
      await expect(field(page, label)).toBeFocused();
      await page.keyboard.type(keys);
    }
    await doubleTap(button(page, 'Save and add another'));
    await expect(shown(page, `${name} is in.`)).toBeVisible();
  }
  await expect(field(page, '4-digit PIN')).toHaveAttribute('type', 'password');
  await field(page, 'Name').fill(' ANA ');
  await field(page, '4-digit PIN').fill('1234');
  await field(page, 'Repeat the PIN').fill('1243');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([/already has this name/, /do not match/]);
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(shown(page, '4 participants')).toBeVisible();
  await expectAccessible(page);

  await chip(page, 'radio', 'Exclusions').click();
  await button(page, 'Add exclusion').click();
  await chip(page, 'radio', 'Ana').click();
  await page.getByRole('switch', { name: 'Both ways' }).click();
  await chip(page, 'checkbox', 'Bia').click();
  await chip(page, 'checkbox', 'Caio').click();
  await expectAccessible(page);
  await doubleTap(button(page, 'Save'));
  const rules = shown(page, /must not give to/);
  await expect(rules).toHaveText([/^Ana and Bia .* each other$/, /^Ana and Caio .* each other$/]);
  await button(page, /Ana and Bia/).click();
  await button(page, 'Remove exclusion').click();
  await expect(rules).toHaveCount(1);
  await button(page, 'Undo').click();
  await expect(rules).toHaveCount(2);

  await button(page, 'Draw').click();
  await expect(button(page, 'Add participant')).toBeHidden();
  expect([await matchOf(page, 'Ana'), await matchOf(page, 'Davi')]).toEqual(['Davi', 'Ana']);
  await expectAccessible(page);
});

test('acceptance 5: in 50 draws nobody draws themselves and Ana never draws Bia', async ({
  page,
}) => {
  test.slow();
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openEvent(page, await aSecretSanta(NAMES, { excluded: [['Ana', 'Bia']] }));
  await button(page, 'Draw').click();
  const outcomes = new Set();

  for (let draw = 0; draw < 50; draw++) {
    if (draw > 0) await act(page, 'Redraw', 'Draw again');
    await expect(shown(page, 'Nobody has viewed their match yet')).toBeVisible();
    const matches = [];
    for (const name of NAMES) matches.push(await matchOf(page, name));
    expect([...matches].sort()).toEqual(NAMES);
    expect(matches.filter((match, place) => match === NAMES[place])).toEqual([]);
    expect(matches[0]).not.toBe('Bia');
    outcomes.add(matches.join());
  }
  expect(outcomes.size).toBeGreaterThan(1);
});

test('acceptance 6: an impossible draw says so and stays a draft', async ({ page }) => {
  await openEvent(page, await aSecretSanta(NAMES.slice(0, 3)));
  await chip(page, 'radio', 'Exclusions').click();
  await button(page, 'Add exclusion').click();
  await chip(page, 'radio', 'Ana').click();
  await chip(page, 'checkbox', 'Bia').click();
  await chip(page, 'checkbox', 'Caio').click();
  await button(page, 'Save').click();
  await button(page, 'Draw').click();
  await expect(page.getByRole('alert')).toContainText('Restrictions make a draw impossible');
  await expect(shown(page, /^Draft$/)).toBeVisible();

  await button(page, /Ana must not give to Bia/).click();
  await button(page, 'Swap the direction').click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(button(page, /Bia must not give to Ana/)).toBeVisible();
  await button(page, /Bia must not give to Ana/).click();
  await button(page, 'Remove exclusion').click();
  await button(page, 'Draw').click();
  await expect(shown(page, /^Drawn$/)).toBeVisible();
});

test('acceptance 7: only the right PIN shows the match, for 10 s, and marks it viewed', async ({
  page,
}) => {
  await page.clock.install();
  await openEvent(page, await aSecretSanta(NAMES, { drawn: true }));
  await typePin(page, 'Ana', pinOf(1));
  await expect(page.getByRole('alert')).toContainText('Wrong PIN. 4 tries left.');
  await expect(matchCard(page)).toBeHidden();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, /^Ana/).click();
  await expect(field(page, 'Your PIN')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);

  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await field(page, 'Your PIN').fill(pinOf(0));
  await expect(matchCard(page)).toContainText('Bia');
  await page.clock.runFor(9000);
  await expect(matchCard(page)).toContainText('Bia');
  await page.clock.runFor(1100);
  await expect(matchCard(page)).toBeHidden();
  await page.clock.resume();
  await expect(button(page, /iewed$/)).toHaveText([
    /^Ana.*Viewed/,
    /Not viewed/,
    /Not viewed/,
    /Not viewed/,
  ]);
});

test('five wrong PINs block for 30 s, also after a restart', async ({ page }) => {
  await page.clock.setFixedTime('2027-03-01T12:00:00Z');
  await openEvent(page, await aSecretSanta(NAMES, { drawn: true }));
  await button(page, /^Ana/).click();
  for (const next of ['4 tries', '3 tries', '2 tries', '1 try', 'Try again in 30 s']) {
    await field(page, 'Your PIN').fill('9999');
    await expect(page.getByRole('alert')).toContainText(next);
  }
  await expectAccessible(page);

  await page.clock.setFixedTime('2027-03-01T12:00:29Z');
  await openEvent(page, undefined);
  await button(page, /^Ana/).click();
  await expect(page.getByRole('alert')).toContainText('Try again in 1 s');
  await expect(field(page, 'Your PIN')).toBeHidden();
  await page.clock.setFixedTime('2027-03-01T12:00:30Z');
  await field(page, 'Your PIN').fill(pinOf(0));
  await expect(matchCard(page)).toContainText('Bia');
});

test('a dropout is removed after going back to draft', async ({ page }) => {
  await openEvent(page, await aSecretSanta(NAMES, { drawn: true }));
  await act(page, /Back to draft/, 'Discard the draw');
  await button(page, 'Davi').click();
  await field(page, 'Name').fill('Changed');
  await button(page, 'Remove participant').click();
  await button(page, 'Remove').click();
  await button(page, 'Draw').click();
  await expect(button(page, /Not viewed/)).toHaveCount(3);

  await act(page, 'Delete event', 'Delete');
  await expect(shown(page, 'Organise a Secret Santa')).toBeVisible();
});

test('the free plan stops at one event of 8 people', async ({ page }) => {
  await openEvent(page, await aSecretSanta(times(8, (place) => `P${place}`)));
  const paywall = page.getByRole('heading', { name: 'Premium', exact: true });
  await button(page, 'Add participant').click();
  await expect(paywall).toBeVisible();
  await openApp(page);
  await openTab(page, 'Secret Santa');
  await button(page, 'New Secret Santa').click();
  await expect(paywall).toBeVisible();
});

test('adding in a row ends with Save on the blank form, and stops at the limit before any typing', async ({
  page,
}) => {
  await openEvent(page, await aSecretSanta(times(6, (place) => `P${place}`)));
  async function addAnother(name) {
    await button(page, 'Add participant').click();
    await field(page, 'Name').fill(name);
    await field(page, '4-digit PIN').fill('1234');
    await field(page, 'Repeat the PIN').fill('1234');
    await button(page, 'Save and add another').click();
    await expect(shown(page, `${name} is in.`)).toBeVisible();
  }
  await addAnother('Gabi');
  await button(page, 'Save').click();
  await addAnother('Hugo');
  await expect(shown(page, 'The free plan has up to 8 participants')).toBeVisible();
  await expect(field(page, 'Name')).toHaveCount(0);
  await button(page, 'See Premium').click();
  await button(page, 'Subscribe (test)').click();
  await button(page, 'Continue').click();
  await expect(field(page, 'Name')).toBeVisible();
  await button(page, 'Done').click();
  await expect(shown(page, '8 participants')).toBeVisible();
});

test('after a lapse, a group of 30 says why it is read-only and still reveals', async ({
  page,
}) => {
  const names = times(30, (place) => `Primo ${place + 1}.`);
  await openEvent(page, await aSecretSanta(names, { drawn: true }));
  await expect(shown(page, 'Read-only: the free plan has up to 8 participants.')).toBeVisible();
  await typePin(page, 'Primo 29', pinOf(28));
  await expect(matchCard(page)).toContainText('Primo 30.');
  await button(page, 'Hide now').click();
  await expect(button(page, /Primo 29.*Viewed/)).toBeInViewport();
});
