import { button, expectAccessible, field, openApp, openTab, shown } from './support/app';
import { expect, test } from './support/test';

test('name, appearance and language apply at once and survive a restart', async ({ page }) => {
  const title = () => page.getByRole('heading', { name: /^(More|Mais)$/ });
  await openApp(page);
  await openTab(page, 'More');
  await expectAccessible(page);
  await button(page, /^Your name/).click();
  await field(page, 'Name on shared lists').fill('  Júlia  ');
  await button(page, 'Save').click();

  await button(page, /^Appearance/).click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(title()).toHaveCSS('color', 'rgb(241, 238, 233)');
  await button(page, /^Language/).click();
  await page.getByRole('radio', { name: 'Português' }).click();
  await expect(title()).toHaveText('Mais');
  await expectAccessible(page);

  await page.reload();
  await openTab(page, 'Mais');
  await expect(title()).toHaveCSS('color', 'rgb(241, 238, 233)');
  await expect(button(page, /^Seu nome/)).toContainText('Júlia');
  await button(page, /^Idioma/).click();
  await page.getByRole('radio', { name: 'Igual ao celular' }).click();
  await expect(title()).toHaveText('More');
});

test('the privacy page and the terms open from the paywall', async ({ page }) => {
  await openApp(page);
  await button(page, 'Remove ads').click();
  await button(page, 'Privacy').click();
  await expect(shown(page, 'ML Kit')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Terms of use').click();
  await expect(shown(page, 'It renews until you cancel it')).toBeVisible();
});
