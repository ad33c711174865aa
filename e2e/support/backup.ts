import type { Page } from '@playwright/test';
import { button, openTab } from './app';

export async function openBackup(page: Page) {
  await openTab(page, 'More');
  await button(page, /^Backup/).click();
}

/** Returns the path of the downloaded file. */
export async function exportBackup(page: Page) {
  const downloading = page.waitForEvent('download');
  await button(page, 'Export a backup').click();
  return (await downloading).path();
}

export async function chooseBackup(page: Page, file: Parameters<Page['setInputFiles']>[1]) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Restore a backup').click();
  await (await choosing).setFiles(file);
}
