export { parseBarcode, printedDigits } from './parse';
