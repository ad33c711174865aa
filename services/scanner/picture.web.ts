import { readCopies } from '@/domain/barcode/picture';
import type * as Native from './picture';
import { loadDecoder, type Copy } from './webDecoder';

export const picturesReadBars: typeof Native.picturesReadBars = () => true;

/** Past this, decoding is slow and a phone's browser may run out of memory. */
const MAX_SIDE = 3000;

/** Plain and sharpened at several sizes, then turned: bars are read only along rows and columns. */
const COPIES: Copy[] = [
  { side: 1000 },
  { side: 640, sharpen: 2 },
  { side: 1000, sharpen: 3 },
  { side: 640 },
  { side: 400, sharpen: 1 },
  { side: 1600 },
  { side: 800, sharpen: 4 },
  { side: 500, sharpen: 3 },
  { side: 1300, sharpen: 6 },
  ...[45, 30, 60, 15, 75].map((degrees) => ({ side: 1000, sharpen: 3, degrees })),
];

/** A small code in a large photo survives only in large copies. */
const LARGE_COPIES: Copy[] = [
  { side: 2000, sharpen: 2 },
  { side: 2500 },
  { side: MAX_SIDE, sharpen: 3 },
];

export const readPicture: typeof Native.readPicture = async (uri) => {
  const image = new Image();
  image.src = uri;
  const [decode] = await Promise.all([loadDecoder(), image.decode()]);
  const size = { width: image.naturalWidth, height: image.naturalHeight };
  const side = Math.min(Math.max(size.width, size.height), MAX_SIDE);

  return readCopies([{ side }, ...COPIES, ...(side > 1600 ? LARGE_COPIES : [])], async (copy) => {
    // Lets the page paint between copies.
    await new Promise((resolve) => setTimeout(resolve));
    return decode(image, size, copy);
  });
};
