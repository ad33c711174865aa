import type { Gift } from '../../types/gift';

/** What a code gives a gift. */
export type Finding = Pick<Gift, 'barcode' | 'link'>;
