import { MAX_LENGTH } from '../../types/fields';
import type { Gift } from '../../types/gift';
import { hostOf } from '../storeLink';
import { PLACEHOLDER_PREFIX } from './unnamed';

/** What a code gives a gift. */
export type Finding = Pick<Gift, 'barcode' | 'link'>;

/** The name of a gift that has none yet. Absent without a code or a link to make it from. */
export function placeholderName({ barcode, link }: Finding): string | undefined {
  const mark = barcode ?? (link && hostOf(link)?.slice(-MAX_LENGTH.label));
  return mark ? PLACEHOLDER_PREFIX + mark : undefined;
}
