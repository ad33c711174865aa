import { writeSnapshot } from '../store/persistence/format';
import { aList, stateOf } from '../testing/records';
import { button, expectAccessible, field, openApp, seed, shown } from './support/app';
import { putRows } from './support/seed';
import { downloadFrom } from './support/share';
import { expect, test } from './support/test';

async function addList(page, name) {
  await button(page, 'New list').click();
  await field(page, 'List name').fill(name);
  await page.getByLabel('Event date').fill('2031-05-09');
  await button(page, 'Save').click();
  await expect(shown(page, '9 May 2031').last()).toBeVisible();
}

test('damaged data is left alone, can be exported, and the last good copy opens', async ({
  page,
}) => {
  await seed(page, { lists: [aList()] });
  await putRows(page, 'gift-records', [
    ['1/part/0', '{"format":1,"records":{"lists":[{"name":"Aniv'],
  ]);
  await putRows(page, 'gift-spare', [
    [
      'copy',
      writeSnapshot(stateOf({ lists: [aList({ name: 'Natal' })] }), new Date('2027-01-04T15:00Z')),
    ],
  ]);
  await page.goto('./');
  await expect(shown(page, 'The saved data is damaged')).toBeVisible();
  await expect(shown(page, 'That copy is from 4 January 2027.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Try again').click();
  const raw = JSON.parse(String(await downloadFrom(page, 'Export the raw data')));
  expect(raw.rows['1/part/0']).toMatch(/"Aniv$/);
  await button(page, 'Use the last good copy').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Use the last good copy' }).click();
  await expect(button(page, /Natal/)).toBeVisible();
});

test('data from a newer version cannot be overwritten', async ({ page }) => {
  await seed(page, {});
  await putRows(page, 'gift-records', [['head', '{"format":99}']]);
  await page.goto('./');
  await expect(shown(page, 'saved by a newer version')).toBeVisible();
  await expect(page.getByRole('button')).toHaveText([/Try again/, /Export the raw data/]);
});

test('a failed save shows until a retry works', async ({ page }) => {
  await openApp(page, {});
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.freeSpace = () => (IDBObjectStore.prototype.put = put);
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('full', 'QuotaExceededError');
    };
  });
  await addList(page, 'Natal');
  await expect(page.getByRole('alert')).toContainText('not saved yet');
  await page.evaluate(() => window.freeSpace());
  await button(page, 'Try again').click();
  await expect(page.getByRole('alert')).toBeHidden();
  await page.reload();
  await expect(button(page, /Natal/)).toBeVisible();
});

test('a second tab takes over, so neither overwrites the other', async ({ page, context }) => {
  await openApp(page, { lists: [aList()] });
  const second = await context.newPage();
  await openApp(second);
  await addList(second, 'Natal');
  await button(page, 'Use it here').click();
  await expect(button(page, /Natal/)).toBeVisible();
  await expect(shown(second, 'Open in another tab')).toBeVisible();
});

test('a second tab waits for the first one’s slow writes, and keeps its own edits', async ({
  page,
  context,
}) => {
  await openApp(page, {});
  await page.evaluate(() => {
    // idb-keyval learns from `oncomplete` that a write has ended.
    Object.defineProperty(IDBTransaction.prototype, 'oncomplete', {
      set(done) {
        this.addEventListener('complete', () => window.drained.then(done));
      },
    });
    window.drained = new Promise((resolve) => (window.drain = resolve));
  });
  await addList(page, 'Natal');
  await button(page, 'Back').click();
  await addList(page, 'Páscoa');

  const second = await context.newPage();
  await second.goto('./');
  await expect(shown(page, 'Open in another tab')).toBeVisible();
  await expect(second.getByRole('tablist')).toBeHidden();
  await page.evaluate(() => window.drain());
  await addList(second, 'Casamento');
  await button(page, 'Use it here').click();
  await expect(button(page, /Natal|Páscoa|Casamento/)).toHaveCount(3);
});

for (const timezoneId of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test('9 May stays 9 May, and the countdown counts local days', async ({ page }) => {
      await openApp(page);
      await addList(page, 'Natal');
      const lateOnTheEve = await page.evaluate(() => new Date(2031, 4, 8, 23, 30).getTime());
      await page.clock.setFixedTime(lateOnTheEve);
      await page.reload();
      await expect(button(page, /Natal/)).toContainText(/9 May 2031.*Tomorrow/);
    });
  });
}
