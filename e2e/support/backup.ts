import type { Page } from '@playwright/test';

// The benchmark uses these too, and is type-checked, so they do without ./app.

export async function openBackup(page: Page) {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Backup/ }).click();
}

/** Returns the path of the downloaded file. */
export async function exportBackup(page: Page) {
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export a backup' }).click();
  return (await downloading).path();
}

export async function chooseBackup(page: Page, file: Parameters<Page['setInputFiles']>[1]) {
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Restore a backup' }).click();
  await (await choosing).setFiles(file);
}
