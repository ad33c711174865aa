import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import { stateOf } from '../../testing/records';
import { putRows, seedState } from './seed';

/** Stores records (see `stateOf`) and `photos` (base64 by name). */
export async function seed(page: Page, { photos = {}, ...contents }) {
  await seedState(page, stateOf(contents));
  await putRows(page, 'gift-photos', Object.entries(photos));
}

/** Opens the app, fresh or on stored records. */
export async function openApp(page: Page, contents?: object) {
  if (contents) await seed(page, contents);
  await page.goto('./');
  await expect(page.getByRole('tablist')).toBeVisible();
}

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
/** Visible text only: the screens below the top one stay in the page. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
export const clipboard = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

/** Waits until nothing on the page has moved for a few frames. */
export const settle = (page: Page) =>
  page.evaluate(async () => {
    for (let before = '', still = 0; still < 8;) {
      await new Promise(requestAnimationFrame);
      const now = document.body.innerHTML + document.getAnimations().length;
      still = now === before ? still + 1 : 0;
      before = now;
    }
  });

// They fade while axe reads their contrast. Their colours are those of any card.
const NO_TOASTS = '[data-testid=toast] { opacity: 0 !important }';

/** No axe violation, no control under 44 points, and nothing past the screen's sides. */
export async function expectAccessible(page: Page) {
  await settle(page);
  // An adopted sheet, since the viewer's policy refuses a style tag.
  await page.evaluate((rules) => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(rules);
    document.adoptedStyleSheets.push(sheet);
  }, NO_TOASTS);
  const { violations } = await new AxeBuilder({ page }).analyze();
  await page.evaluate(() => void document.adoptedStyleSheets.pop());
  expect(
    violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`)),
  ).toEqual([]);
  const misfits = await page.evaluate(() => {
    const controls =
      'a, button, input, select, textarea, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox]';
    const overflowing = [...document.querySelectorAll('html, li, dialog, h1:not([dir])')].filter(
      (box) => box.scrollWidth > box.clientWidth,
    );
    return [...document.querySelectorAll(`${controls}, [dir=auto]`)]
      .filter((element) => {
        const { width, height, left, right } = element.getBoundingClientRect();
        if (
          width === 0 ||
          element.closest(
            '[aria-hidden=true], [data-testid=chip-line] *, [role=radiogroup] *, .chips *',
          )
        )
          return false;
        const isSmall = element.matches(controls) && Math.min(width, height) < 43.5;
        return isSmall || left < -0.5 || right > innerWidth + 0.5;
      })
      .concat(overflowing)
      .map((element) => element.getAttribute('aria-label') ?? element.textContent);
  });
  expect(misfits).toEqual([]);
}

/** Two taps that both reach the control, before the screen can change. */
export const doubleTap = (control: Locator) =>
  control.evaluate((element: HTMLElement) => [element.click(), element.click()]);
