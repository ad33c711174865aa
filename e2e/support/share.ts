import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { encodeShareLink } from '../../domain/share';
import { button, field, openTab } from './app';

export const OWNER = { ownerName: 'Ana', ownerNameAsked: true };

export const linkTo = (list, gifts = [], contributions = [], extras = {}) =>
  encodeShareLink(
    { list, gifts, contributions, ownerName: 'Ana', ...extras },
    'https://lista.example/',
  ).url;

/** From any tab, pastes a link or a message into the Saved tab. */
export async function pasteLink(page: Page, text: string) {
  await openTab(page, 'Saved');
  await button(page, 'Import a list').click();
  await field(page, 'Link or message').fill(text);
  await button(page, 'Import').click();
}

export async function downloadFrom(page: Page, name: string | RegExp) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return readFileSync(await download.path());
}
