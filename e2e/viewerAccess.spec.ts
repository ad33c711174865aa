import AxeBuilder from '@axe-core/playwright';
import { sampleList } from '../bench/sampleList';
import { encodeReplyLink } from '../domain/share';
import { expect, test } from './support/test';
import { viewerLink } from './support/viewer';

const input = sampleList(14, 3);
const longWord = 'Inconstitucionalissimamente'.repeat(2);
input.list.name = longWord;
Object.assign(input.gifts[0], { name: longWord, category: longWord, notes: longWord, taken: true });
input.gifts[1].link = `https://${longWord}.example/`;

async function expectAccessible(page) {
  await expect(page.locator('body')).toHaveClass(/with-fonts/);
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  const faults = await page.evaluate(() => {
    const small = [...document.querySelectorAll('a, button, input, select')].filter((control) => {
      const { width, height } = control.getBoundingClientRect();
      return width > 0 && Math.min(width, height) < 44;
    });
    const overflowing = [...document.querySelectorAll('html, li, dialog, h1')].filter(
      (box) => box.scrollWidth > box.clientWidth,
    );
    return [...small, ...overflowing].map((element) => element.outerHTML.slice(0, 120));
  });
  expect(faults).toEqual([]);
}

for (const [colorScheme, width] of [
  ['light', 320],
  ['dark', 320],
  ['light', 1280],
]) {
  test(`every page passes axe, fits and has 44-point targets: ${colorScheme}, ${width} wide`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await page.setViewportSize({ width, height: 800 });
    for (const premium of [false, true]) {
      await page.goto(viewerLink({ ...input, premium }));
      await expect(page.getByLabel('Amount')).toHaveCount(Number(premium));
      await expectAccessible(page);
    }

    await page.getByRole('button', { name: 'Chip in' }).first().click();
    await page.getByLabel('Your name').fill(longWord);
    await page.keyboard.press('Enter');
    await expect(page.getByRole('button', { name: 'Copy message' })).toBeVisible();
    await expectAccessible(page);

    const reply = { shareId: input.list.shareId, giftNumber: 1, giftName: 'Bola', guest: longWord };
    await page.goto(encodeReplyLink(reply, 'viewer/'));
    await expect(page.getByText('will give')).toBeVisible();
    await expectAccessible(page);

    await page.goto('viewer/');
    await expectAccessible(page);
  });
}
