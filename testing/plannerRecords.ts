import { randomUUID } from 'node:crypto';
import { nextInstant } from './records';

export const aPerson = (fields = {}) => ({
  id: randomUUID(),
  name: 'Ana',
  budget: 10_000,
  createdAt: nextInstant(),
  ...fields,
});

export const aPlannedGift = (person, fields = {}) => ({
  id: randomUUID(),
  personId: person.id,
  name: 'Livro',
  price: 6000,
  bought: false,
  createdAt: nextInstant(),
  ...fields,
});

export const aSpecialDate = (fields = {}) => ({
  id: randomUUID(),
  title: 'Aniversário da Ana',
  date: '1990-05-09',
  yearly: true,
  noticeDays: 7,
  ...fields,
});
