import { randomUUID } from 'node:crypto';
import { byId, perCollection } from '../domain/records/tables';
import { EMPTY_STATE } from '../store/persistence/format';

let made = 0;
/** Each record is a second younger than the one before. */
export const nextInstant = () => new Date(Date.UTC(2027, 0, 1) + 1000 * made++).toISOString();

export const aList = (fields = {}) => ({
  id: randomUUID(),
  name: 'Aniversário',
  occasion: 'birthday',
  archived: false,
  shareId: randomUUID(),
  version: 1,
  lastGiftNumber: 0,
  createdAt: nextInstant(),
  updatedAt: nextInstant(),
  ...fields,
});

export const PIX = { pixKey: 'ana@example.com', pixName: 'Ana Lima', pixCity: 'Recife' };

/** Takes the list's next gift number, so make a list's gifts before storing it. */
export const aGift = (list, fields = {}) => ({
  id: randomUUID(),
  listId: list.id,
  number: ++list.lastGiftNumber,
  name: `Presente ${list.lastGiftNumber}`,
  currency: 'BRL',
  priority: 'medium',
  createdAt: nextInstant(),
  ...fields,
});

export const aClaim = (gift, fields = {}) => ({
  id: randomUUID(),
  giftId: gift.id,
  quantity: 1,
  received: false,
  thanked: false,
  createdAt: nextInstant(),
  ...fields,
});

export const aContribution = (gift, fields = {}) => ({
  id: randomUUID(),
  giftId: gift.id,
  contributor: 'Bia',
  amount: 10_000,
  status: 'pledged',
  date: '2027-01-05',
  ...fields,
});

export const aSavedList = (payload) => ({
  id: randomUUID(),
  payload,
  importedAt: nextInstant(),
  createdAt: nextInstant(),
});

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** A saved state from arrays of records: `stateOf({ lists: [list], isPremium: true })`. */
export const stateOf = ({ preferences = {}, isPremium = false, ...tables } = {}) => ({
  records: perCollection((name) => byId(tables[name] ?? [])),
  preferences: { ...EMPTY_STATE.preferences, ...preferences },
  device: { ...EMPTY_STATE.device, isPremium },
});
