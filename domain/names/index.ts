export { MAX_NAMES_LENGTH, MAX_PEOPLE, parseNames, repeatedIn } from './parseNames';
export type { Person } from './readPerson';
