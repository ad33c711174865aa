import type { ReaderOptions, ReadInputBarcodeFormat } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';
import { crossCheck, type Area, type Located } from '@/domain/scanner/crossCheck';
import type { Bars } from '@/domain/scanner/findBars';
import type { Read } from '@/domain/scanner/identify';
import { toGrey, toPixels, type Size } from '@/domain/scanner/pixels';
import { sharpen } from '@/domain/scanner/sharpen';

/** How to redraw a picture: its longer side in pixels, a sharpening radius, a turn and a zoom. */
export type Copy = { side: number; sharpen?: number; zoom?: number } & Partial<Bars>;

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

function blankCanvas({ width, height }: Size) {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser gave no canvas.');
  // Transparent pixels would otherwise read as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  return context;
}

async function closeUp(pixels: ImageData, area: Area, { width, height }: Size) {
  const part = await createImageBitmap(pixels, area.x, area.y, area.width, area.height);
  const context = blankCanvas({ width, height });
  context.drawImage(part, 0, 0, width, height);
  part.close();
  return toGrey(context.getImageData(0, 0, width, height));
}

export function redraw(source: CanvasImageSource, size: Size, copy: Copy): ImageData {
  const scale = copy.side / Math.max(size.width, size.height);
  const [width, height] = [size.width * scale, size.height * scale];
  const angle = ((copy.degrees ?? 0) * Math.PI) / 180;
  const [cos, sin] = [Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle))];
  const { x, y } = copy.centre ?? { x: 0.5, y: 0.5 };
  const context = blankCanvas({
    width: Math.ceil(width * cos + height * sin),
    height: Math.ceil(width * sin + height * cos),
  });
  const { canvas } = context;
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

  async function decode(pixels: ImageData, options: ReaderOptions): Promise<Located[]> {
    const found = await zxing.readBarcodes(pixels, { textMode: 'Plain', ...options });
    return found.map(({ format, text, position }) => ({
      type: SYMBOL_OF[format] ?? format,
      text,
      corners: Object.values(position),
    }));
  }

  return async (pixels: ImageData): Promise<Read[]> =>
    crossCheck(await decode(pixels, { formats }), {
      width: pixels.width,
      height: pixels.height,
      closeUp: (area, size) => closeUp(pixels, area, size),
      decode: (grey) =>
        decode(new ImageData(toPixels(grey).data, grey.width), { formats: ['EANUPC'] }),
    });
}
