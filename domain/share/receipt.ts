import { hash } from './hash';
import { ensure } from './wire';

const LENGTH = 4;

/**
 * What a link shows of a recorded reply. Only the guest who holds the mark can recognise it, and
 * nobody can work the mark out of it. `quantity` is how many were recorded, and 0 for money.
 */
export const receiptOf = ({ mark, revision }: { mark: string; revision: number }, quantity = 0) =>
  (hash(`${quantity} ${revision} ${mark}`) % 36 ** LENGTH).toString(36).padStart(LENGTH, '0');

export const writeReceipts = (receipts: readonly string[] = []) => receipts.join('');

export function readReceipts(value: unknown = ''): string[] | undefined {
  ensure(typeof value === 'string' && !/[^0-9a-z]/.test(value) && value.length % LENGTH === 0);
  return value.match(new RegExp(`.{${LENGTH}}`, 'g')) ?? undefined;
}
