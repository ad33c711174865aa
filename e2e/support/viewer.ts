import type { Locator, Page } from '@playwright/test';
import { sampleList } from '../../bench/sampleList';
import { encodeShareLink } from '../../domain/share';
import { readQr } from './qr';

/** A list with exactly these gifts. Each may be `taken` or have `contributions`; `list` overrides its fields. */
export function listWith(gifts, { list = {}, ...rest } = {}) {
  const sample = sampleList(0);
  return {
    ...sample,
    ...rest,
    list: { ...sample.list, ...list },
    gifts: gifts.map((gift, index) => ({ id: `g${index}`, priority: 'medium', ...gift })),
    claims: gifts.flatMap(({ taken }, index) =>
      taken ? { id: `c${index}`, giftId: `g${index}`, quantity: 1 } : [],
    ),
    contributions: gifts.flatMap(({ contributions = [] }, index) =>
      contributions.map((contribution, at) => ({
        ...contribution,
        id: `${index}.${at}`,
        giftId: `g${index}`,
      })),
    ),
  };
}

export const viewerLink = (input) => encodeShareLink(input, 'viewer/').url;

export const giftNames = (page: Page) => page.getByRole('listitem').getByRole('heading');

export const giftCard = (page: Page, name: string) =>
  page.locator('.gift').filter({ hasText: name });

export const clipboardOf = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

export const scanPix = async (area: Locator | Page) =>
  readQr(await area.getByRole('img', { name: 'Pix QR code' }).screenshot());

/** Opens a gift's sheet by its row's button. */
export async function openGift(page: Page, name: string) {
  await giftCard(page, name).getByRole('button').click();
  return page.getByRole('dialog');
}

export const pinned = (page: Page) => page.getByRole('region', { name: 'You’re giving' });
