import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
// The package's entry would add 40 KB of tables for other alphabets to the phone's bundle.
import { UTF_16BE, UTF_16LE } from 'chardet/lib/encoding/unicode';
import Utf8 from 'chardet/lib/encoding/utf8';

const RECOGNISERS = [new UTF_16LE(), new UTF_16BE(), new Utf8()];

/** What is not Unicode is Windows-1252 in Brazil. A phone's own `TextDecoder` knows only UTF-8. */
export function decode(bytes: Uint8Array): string {
  const input = {
    rawInput: bytes,
    rawLen: bytes.length,
    inputBytes: bytes,
    inputLen: bytes.length,
  };
  const [best] = RECOGNISERS.flatMap(
    (recogniser) => recogniser.match({ ...input, byteStats: [], c1Bytes: false }) ?? [],
  ).sort((a, b) => b.confidence - a.confidence);
  return new TextDecoder(best?.name ?? 'windows-1252').decode(bytes);
}
