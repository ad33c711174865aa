import {
  zlibDeflate,
  zlibDeflateInit,
  Z_BUF_ERROR,
  Z_FINISH,
  Z_STREAM_END,
  zlibInflate,
  zlibInflateInit,
  ZStream,
} from 'pako';
import { fail, ok, type Result } from '../../types/result';
import { hash } from './hash';

/** Rises only with a change that older readers would misread. See docs/link-format.md. */
const FORMAT = 1;

/** Every format that a release has written. Each keeps its readers, in readLink.ts. */
const FORMATS = [FORMAT] as const satisfies [1, ...number[]];
export type Format = (typeof FORMATS)[number];

const MAX_JSON_BYTES = 4_000_000;
const DEFLATE_BEST_RATIO = 1032;
const ZLIB_OVERHEAD = 16;
/** As short as level 9 on lists, and faster. From 7 up, the fragment starts with `eN`. */
const LEVEL = 7;

export type EnvelopeRefusal = 'incomplete' | 'damaged' | 'newer' | 'tooLarge';

function toBase64Url(bytes: Uint8Array): string {
  const binary = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
  return btoa(binary).replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
}

function fromBase64Url(text: string): Uint8Array {
  // One character over a multiple of four holds no whole byte: the link was cut there.
  const whole = text.length % 4 === 1 ? text.slice(0, -1) : text;
  const padded = whole.padEnd(Math.ceil(whole.length / 4) * 4, '=');
  const binary = atob(padded.replace(/-/g, '+').replace(/_/g, '/'));
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < bytes.length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
}

/** pako's low-level calls take a fixed buffer, which caps the output, and weigh less in the viewer. */
const streamOf = (input: Uint8Array, room: number) =>
  Object.assign(new ZStream(), {
    input,
    avail_in: input.length,
    output: new Uint8Array(room),
    avail_out: room,
  });

function deflate(json: string): Uint8Array {
  const bytes = new TextEncoder().encode(json);
  const stream = streamOf(bytes, 2 * bytes.length + ZLIB_OVERHEAD);
  zlibDeflateInit(stream, LEVEL);
  zlibDeflate(stream, Z_FINISH);
  return stream.output.subarray(0, stream.next_out);
}

function inflateCapped(bytes: Uint8Array): Result<Uint8Array, EnvelopeRefusal> {
  const stream = streamOf(bytes, Math.min(bytes.length * DEFLATE_BEST_RATIO, MAX_JSON_BYTES));
  zlibInflateInit(stream);
  const status = zlibInflate(stream, Z_FINISH);
  if (status === Z_STREAM_END) return ok(stream.output.subarray(0, stream.next_out));
  if (status !== Z_BUF_ERROR) return fail('damaged');
  return fail(stream.avail_out === 0 ? 'tooLarge' : 'incomplete');
}

/** The fragment that carries `message`. */
export function pack(message: readonly unknown[]): string {
  const body = JSON.stringify(message);
  for (let json = `[${FORMAT},${hash(body)},${body}]`; ; json += ' ') {
    const fragment = toBase64Url(deflate(json));
    // Chat apps take a final - or _ for punctuation, and leave it out of the link.
    if (!/[-_]/.test(fragment.slice(-1))) return fragment;
  }
}

/** The message in a fragment, and its format. Whatever follows the end of the zlib stream is ignored. */
export function unpack(
  fragment: string,
): Result<{ format: Format; message: unknown[] }, EnvelopeRefusal> {
  const inflated = inflateCapped(fromBase64Url(fragment));
  if (!inflated.ok) return inflated;
  try {
    const [written, check, message]: unknown[] = JSON.parse(
      new TextDecoder().decode(inflated.value),
    );
    if (typeof written === 'number' && written > FORMAT) return fail('newer');
    const format = FORMATS.find((known) => known === written);
    // zlib's own Adler-32 is too weak on rows of digits: to it, 121 and 202 are the same.
    const isIntact = format && Array.isArray(message) && check === hash(JSON.stringify(message));
    return isIntact ? ok({ format, message }) : fail('damaged');
  } catch {
    return fail('damaged');
  }
}

export const withFragment = (address: string, fragment: string) =>
  `${address.replace(/#.*/, '')}#${fragment}`;
