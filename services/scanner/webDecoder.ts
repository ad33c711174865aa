import type { ReadInputBarcodeFormat } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';
import type { Bars } from '@/domain/scanner/findBars';
import type { Read } from '@/domain/scanner/identify';
import { sharpen } from '@/domain/scanner/sharpen';

/** How to redraw a picture: its longer side in pixels, a sharpening radius, a turn and a zoom. */
export type Copy = { side: number; sharpen?: number; zoom?: number } & Partial<Bars>;
type Size = { width: number; height: number };

const SYMBOL_OF: Record<string, string> = {
  EAN13: 'ean13',
  EAN8: 'ean8',
  UPCA: 'upc_a',
  UPCE: 'upc_e',
  ITF: 'itf14',
  ITF14: 'itf14',
  Code128: 'code128',
  Code39: 'code39',
  QRCode: 'qr',
  DataMatrix: 'datamatrix',
};
const formats = Object.keys(SYMBOL_OF) as ReadInputBarcodeFormat[];

/** The library's default is to fetch its wasm from a CDN. */
const overrides = { locateFile: () => wasmUrl };

export function redraw(source: CanvasImageSource, size: Size, copy: Copy): ImageData {
  const scale = copy.side / Math.max(size.width, size.height);
  const [width, height] = [size.width * scale, size.height * scale];
  const angle = ((copy.degrees ?? 0) * Math.PI) / 180;
  const [cos, sin] = [Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle))];
  const { x, y } = copy.centre ?? { x: 0.5, y: 0.5 };
  const canvas = new OffscreenCanvas(
    Math.ceil(width * cos + height * sin),
    Math.ceil(width * sin + height * cos),
  );
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser gave no canvas.');

  // Transparent pixels would otherwise read as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate(angle);
  context.scale(copy.zoom ?? 1, copy.zoom ?? 1);
  context.drawImage(source, -x * width, -y * height, width, height);

  const pixels = context.getImageData(0, 0, canvas.width, canvas.height);
  if (copy.sharpen) sharpen(pixels, copy.sharpen);
  return pixels;
}

/** Fetches the decoder, about 1 MB, on first use. After a failure the next call tries again. */
export async function loadDecoder() {
  const zxing = await import('zxing-wasm/reader');
  try {
    await zxing.prepareZXingModule({ overrides, fireImmediately: true });
  } catch (error) {
    zxing.purgeZXingModule();
    throw error;
  }
  return async (pixels: ImageData): Promise<Read[]> => {
    const found = await zxing.readBarcodes(pixels, { formats, textMode: 'Plain' });
    return found.map(({ format, text }) => ({ type: SYMBOL_OF[format] ?? format, text }));
  };
}
