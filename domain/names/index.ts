export { MAX_PEOPLE, parseNames, repeatedIn } from './parseNames';
export type { Person } from './readPerson';
