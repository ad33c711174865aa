export const PIX_GUI = 'br.gov.bcb.pix';

/** One field of a BR Code: two digits of id, two of length, then the value. */
export const field = (id: string, value: string) =>
  id + String(value.length).padStart(2, '0') + value;

/** CRC-16/CCITT-FALSE (polynomial 0x1021, from 0xFFFF) of the UTF-8 bytes, as four hex digits. */
export function checksum(text: string): string {
  const bytes = new TextEncoder().encode(text);
  let crc = 0xffff;
  for (const byte of bytes) {
    let mixed = (crc >> 8) ^ byte;
    mixed ^= mixed >> 4;
    crc = ((crc << 8) ^ (mixed << 12) ^ (mixed << 5) ^ mixed) & 0xffff;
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
