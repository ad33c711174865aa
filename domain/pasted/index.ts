export { readLines, type Line } from './readLines';
