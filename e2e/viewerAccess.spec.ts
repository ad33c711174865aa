import { sampleList } from '../bench/sampleList';
import { encodeReplyLink } from '../domain/share';
import { expectAccessible } from './support/app';
import { expect, test } from './support/test';
import { viewerLink } from './support/viewer';

const input = sampleList(14, 3);
const longWord = 'Inconstitucionalissimamente'.repeat(2);
input.list.name = longWord;
Object.assign(input.gifts[0], { name: longWord, category: longWord, notes: longWord });
for (const gift of input.gifts) gift.quantity = 3;
input.claims = [{ id: 'c', giftId: input.gifts[0].id, quantity: 3 }];
input.gifts[1].link = `https://${longWord}.example/`;

async function expectAccessibleWithFonts(page) {
  await expect(page.locator('body')).toHaveClass(/with-fonts/);
  await expectAccessible(page);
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
      await expectAccessibleWithFonts(page);
    }

    const sheet = page.getByRole('dialog');
    await page.getByRole('button', { name: 'I’ll give this' }).first().click();
    await sheet.getByLabel('Your name').fill(longWord);
    await expectAccessibleWithFonts(page);
    await page.keyboard.press('Enter');
    await sheet.getByText('Show the message').click();
    await expectAccessibleWithFonts(page);

    await page.goBack();
    await page.getByRole('button', { name: 'Chip in' }).first().click();
    await sheet.getByLabel('Amount').fill('999999');
    await sheet.getByRole('button', { name: 'Copy Pix code' }).click();
    await expectAccessibleWithFonts(page);

    await page.goto(
      viewerLink({ ...input, list: { ...input.list, version: 0, pixKey: 'b@example.com' } }),
    );
    await expect(page.getByText('Anyone can forge').first()).toBeVisible();
    await expectAccessibleWithFonts(page);

    const reply = { shareId: input.list.shareId, giftNumber: 1, giftName: 'Bola', guest: longWord };
    await page.goto(encodeReplyLink(reply, 'viewer/'));
    await expect(page.getByText('Will give')).toBeVisible();
    await expectAccessibleWithFonts(page);

    await page.goto('viewer/');
    await expectAccessibleWithFonts(page);
  });
}
