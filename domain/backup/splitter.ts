import { JSONParser, TokenType } from '@streamparser/json';

const TOP_LEVEL = ['format', 'schemaVersion', 'exportedAt', 'preferences', 'records'] as const;
const MAX_DEPTH = 32;

/** Splits a backup into its top-level values and its photos, in any order and layout. */
export function createSplitter() {
  const paths = [...TOP_LEVEL.map((key) => `$.${key}`), '$.photos.*'];
  const parser = new JSONParser({ paths, keepStack: false });
  const values: Partial<Record<(typeof TOP_LEVEL)[number], unknown>> = {};
  const photos: unknown[] = [];
  let depth = 0;
  let bytesInPart = 0;

  parser.onToken = ({ token }) => {
    if (depth === 0 && token !== TokenType.LEFT_BRACE) throw new Error('Not an object');
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) depth++;
    if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) depth--;
    if (depth > MAX_DEPTH) throw new Error('Nested too deeply');
  };
  parser.onValue = ({ key, value, stack }) => {
    bytesInPart = 0;
    if (stack.length > 1) photos.push(value);
    else Object.assign(values, { [String(key)]: value });
  };

  return {
    values,
    /** False if these bytes are not the next part of a JSON object in UTF-8. */
    feed(bytes: Uint8Array): boolean {
      bytesInPart += bytes.length;
      try {
        parser.write(bytes);
        return true;
      } catch {
        return false;
      }
    },
    /** The photos completed since the last call. */
    takePhotos: () => photos.splice(0),
    bytesInPart: () => bytesInPart,
    isComplete: () => parser.isEnded,
  };
}
