import type { Page } from '@playwright/test';

const setVisibility = (page: Page, value: string) =>
  page.evaluate((state) => {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

/** Leaves the app in the background for a while. Needs `page.clock.install()`. */
export async function leaveFor(page: Page, milliseconds: number) {
  await setVisibility(page, 'hidden');
  await page.clock.fastForward(milliseconds);
  await setVisibility(page, 'visible');
}
