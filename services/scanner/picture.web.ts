import { findBars } from '@/domain/scanner/findBars';
import { readCopies } from '@/domain/scanner/picture';
import type * as Native from './picture';
import { loadDecoder, redraw, type Copy } from './webDecoder';

export const picturesReadBars: typeof Native.picturesReadBars = () => true;

/** Past this, decoding is slow and a phone's browser may run out of memory. */
const MAX_SIDE = 3000;

/** Blur comes in all widths, so sizes and sharpening vary. */
const LOOKS: Copy[] = [
  { side: 1000 },
  { side: 640, sharpen: 2 },
  { side: 1000, sharpen: 3 },
  { side: 640 },
  { side: 400, sharpen: 1 },
  { side: 800, sharpen: 4 },
  { side: 500, sharpen: 3 },
  { side: 1300, sharpen: 6 },
];

/** The decoder reads only along rows and columns, and loses a small code in a large photo. */
function* copiesOf(picture: ImageBitmap): Generator<Copy> {
  yield { side: Math.min(Math.max(picture.width, picture.height), MAX_SIDE) };
  yield* LOOKS;
  const { centre, degrees } = findBars(redraw(picture, picture, { side: 1300 }));
  const sharpened = LOOKS.filter((look) => look.sharpen);
  for (const look of sharpened) yield { ...look, degrees, centre, zoom: 2.5 };
  for (const look of sharpened) yield { ...look, degrees };
}

export const readPicture: typeof Native.readPicture = async (uri) => {
  const decode = await loadDecoder();
  const picture = await createImageBitmap(await (await fetch(uri)).blob());
  try {
    return await readCopies(copiesOf(picture), async (copy) => {
      // Lets the page paint between copies.
      await new Promise((resolve) => setTimeout(resolve));
      return decode(redraw(picture, picture, copy));
    });
  } finally {
    picture.close();
  }
};
