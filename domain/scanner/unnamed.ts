import type { Gift } from '../../types/gift';

/** The same word in both languages, so the stored name alone tells a placeholder. */
export const PLACEHOLDER_PREFIX = 'Item ';

/** A product's digits or a site's name. The gift's code or link may have changed since. */
const CODE_OR_HOST = /^(\d{8}|\d{12,14}|[a-z0-9.-]+\.[a-z]{2,})$/;

/** Whether a gift, own or shared, still has the placeholder that scanning gave it. */
export function isUnnamed({ name, barcode }: Pick<Gift, 'name' | 'barcode'>): boolean {
  if (!name.startsWith(PLACEHOLDER_PREFIX)) return false;
  const rest = name.slice(PLACEHOLDER_PREFIX.length);
  return rest === barcode || CODE_OR_HOST.test(rest);
}
