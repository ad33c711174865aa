import type { Gift } from '@/types/gift';

/** What a code gives a gift. */
export type Finding = Pick<Gift, 'barcode' | 'link'>;

type Request = { onFound(finding: Finding): void; beforePick(): void };

/** The gift form that opened the scanner. Routes carry only plain data, so its callbacks wait here. */
export const formRequest: { current?: Request } = {};
