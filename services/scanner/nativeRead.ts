import type { BarcodeType } from 'expo-camera';
import type { Read } from '@/domain/scanner/identify';

/** The symbols that we read, with the numbers that Android's gallery decoder reports for them. */
const ML_KIT_FORMATS = {
  code128: 1,
  code39: 2,
  datamatrix: 16,
  ean13: 32,
  ean8: 64,
  itf14: 128,
  qr: 256,
  upc_a: 512,
  upc_e: 1024,
} satisfies Partial<Record<BarcodeType, number>>;

export const SYMBOLS = Object.keys(ML_KIT_FORMATS) as (keyof typeof ML_KIT_FORMATS)[];

/** Looser than expo-camera's own type, which promises more than its native code delivers. */
type NativeEvent = { type: string | number; data?: string | null; raw?: string | null };

/** On Android `data` is only for display, and an absent value arrives as the text "null". */
export function toRead({ type, data, raw }: NativeEvent): Read {
  return {
    type: SYMBOLS.find((symbol) => ML_KIT_FORMATS[symbol] === type) ?? String(type),
    text: [raw, data].find((value) => value && value !== 'null') ?? '',
  };
}
