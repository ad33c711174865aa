export { matchPayments } from './match/matchPayments';
export { readStatement } from './read/readStatement';
