export { drawMatches } from './draw';
