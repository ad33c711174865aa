import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { analyse } from 'chardet';

const UNICODE = ['UTF-8', 'UTF-16LE', 'UTF-16BE'];
const SAMPLE_BYTES = 2048;

/** What is not Unicode is Windows-1252 in Brazil. A phone's own `TextDecoder` knows only UTF-8. */
export function decode(bytes: Uint8Array): string {
  // chardet runs 27 tests over all that it is given, and plain ASCII tells it nothing.
  const firstTelling = bytes.findIndex((byte) => byte === 0 || byte > 127);
  const start = firstTelling < 2 ? 0 : firstTelling;
  const guesses = analyse(bytes.subarray(start, start + SAMPLE_BYTES));
  const unicode = guesses.find(({ name }) => UNICODE.includes(name));
  return new TextDecoder(unicode?.name ?? 'windows-1252').decode(bytes);
}
