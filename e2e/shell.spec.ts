import { aGift, aList } from '../testing/records';
import { button, openApp, openTab } from './support/app';
import { expect, test } from './support/test';

async function drag(page, target, right, down) {
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + right, y + height / 2 + down, { steps: 12 });
  await page.mouse.up();
}

test('a sheet closes by a drag and opens again, and a toast goes by a swipe', async ({ page }) => {
  const list = aList({ name: 'Natal' });
  await openApp(page, { lists: [list], gifts: [aGift(list, { name: 'Panela' })] });
  await button(page, /^Natal/).click();
  await button(page, /Panela/).click();
  const sheet = page.getByRole('dialog');
  await drag(page, sheet.getByRole('heading'), 0, 250);
  await expect(sheet).toBeHidden();

  await button(page, /Panela/).click();
  await sheet.getByRole('button', { name: 'Delete' }).click();
  await drag(page, page.getByText(/deleted/i), -150, 0);
  // Left alone, it would stay for six seconds.
  await expect(button(page, 'Undo')).toBeHidden({ timeout: 3000 });
});

test('Home keeps its lists as they pass from recycled to drawn whole, and back', async ({
  page,
}) => {
  const lists = Array.from({ length: 9 }, (_, index) =>
    aList({ name: `Festa ${index + 1}`, eventDate: `2040-01-0${index + 1}` }),
  );
  await page.setViewportSize({ width: 390, height: 2000 });
  await openApp(page, { lists, isPremium: true });
  await button(page, /^Festa 1/).click();
  await button(page, 'More actions').click();
  await button(page, 'Archive').click();
  await expect(button(page, /^Festa/)).toHaveCount(8);
  await button(page, 'Undo').click();
  await expect(button(page, /^Festa/)).toHaveCount(9);
});

for (const [reducedMotion, fades] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`a tab ${fades ? 'fades in' : 'shows at once under reduced motion'}`, async ({ page }) => {
    await page.emulateMedia({ reducedMotion });
    await openApp(page);
    await page.evaluate(() => {
      window.opacities = [];
      new MutationObserver((changes) => {
        for (const { target } of changes)
          if (target.textContent.includes('Saved lists'))
            window.opacities.push(Number(target.style.opacity));
      }).observe(document.body, { subtree: true, attributeFilter: ['style'] });
    });
    await openTab(page, 'Saved');
    await page.waitForFunction(() => window.opacities.includes(1));
    const opacities = await page.evaluate(() => window.opacities);
    expect(opacities.some((opacity) => opacity > 0.2 && opacity < 1)).toBe(fades);
  });
}
