export const PIX_GUI = 'br.gov.bcb.pix';

/** One field of a BR Code: two digits of id, two of length, then the value. */
export const field = (id: string, value: string) =>
  id + (value.length < 10 ? '0' : '') + value.length + value;

const CRC_OF_BYTE = Uint16Array.from({ length: 256 }, (_, byte) => {
  let crc = byte << 8;
  for (let bit = 0; bit < 8; bit++) crc = crc & 0x8000 ? (crc << 1) ^ 0x1021 : crc << 1;
  return crc;
});

/** CRC-16/CCITT-FALSE (polynomial 0x1021, from 0xFFFF) of the UTF-8 bytes, as four hex digits. */
export function checksum(text: string): string {
  // One character for each byte. Our own codes are ASCII, and encoding would cost more than the sum.
  const bytes = /^[ -~]*$/.test(text)
    ? text
    : String.fromCharCode(...new TextEncoder().encode(text));
  let crc = 0xffff;
  for (let index = 0; index < bytes.length; index++) {
    crc = ((crc << 8) & 0xffff) ^ (CRC_OF_BYTE[(crc >> 8) ^ bytes.charCodeAt(index)] ?? 0);
  }
  return crc.toString(16).toUpperCase().padStart(4, '0');
}

/** The fields at the start of `text`, up to the checksum or to the first that is malformed. */
export function readFields(text: string) {
  const fields = new Map<string, string>();
  let end = 0;
  while (!fields.has('63')) {
    const [, id, length] = /^(\d\d)(\d\d)$/.exec(text.slice(end, end + 4)) ?? [];
    const next = end + 4 + Number(length);
    if (!id || next > text.length || fields.has(id)) break;
    fields.set(id, text.slice(end + 4, next));
    end = next;
  }
  return { fields, end };
}
