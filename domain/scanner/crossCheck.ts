import { identify, type Read } from './identify';
import { reprinter } from './ink';
import type { Grey, Size } from './pixels';

type Point = { x: number; y: number };
export type Located = Read & { corners: Point[] };
export type Area = Point & Size;

/** What a platform does with the picture in which the codes were found. */
export type Lens = Size & {
  closeUp(area: Area, scaledTo: Size): Promise<Grey>;
  decode(picture: Grey): Promise<Read[]>;
};

/** These symbols tell 1 from 7, and 2 from 8, only by how much of the digit is ink. */
const INK_SENSITIVE = ['ean13', 'ean8', 'upc_a', 'upc_e'];
/** The length of a code in its close-up: four pixels to an EAN-13's narrowest bar. */
const LENGTH = 380;
/** Keeps the blank that a decoder needs around the bars, as a share of their length. */
const MARGIN = 0.15;
/** From half a narrow bar thinner to half a bar thicker. */
const SPREADS = [-1, -0.75, -0.5, -0.25, 0, 0.25, 0.5, 0.75, 1];
/** The true digits hold over a wide run of inks, and a misread for a step or two at its edge. */
const CONFIRMING_SPREADS = 3;
const MAX_CODES = 4;

function closeUpOf(corners: Point[], lens: Lens): Promise<Grey> | undefined {
  const [xs, ys] = [corners.map(({ x }) => x), corners.map(({ y }) => y)];
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  const length = Math.max(right - left, bottom - top);
  if (length <= 0) return undefined;
  const margin = MARGIN * length;
  const [x, y] = [Math.max(Math.floor(left - margin), 0), Math.max(Math.floor(top - margin), 0)];
  const width = Math.min(Math.ceil(right + margin), lens.width) - x;
  const height = Math.min(Math.ceil(bottom + margin), lens.height) - y;
  const scaled = (side: number) => Math.ceil((side * LENGTH) / length);
  return lens.closeUp({ x, y, width, height }, { width: scaled(width), height: scaled(height) });
}

const productIn = (read: Read) => {
  const code = identify(read);
  return code?.kind === 'product' ? code.text : undefined;
};

async function reread({ corners, ...first }: Located, lens: Lens): Promise<Read[]> {
  const closeUp = await closeUpOf(corners, lens);
  if (!closeUp) return [{ ...first, check: 'doubtful' }];
  const reprint = reprinter(closeUp);
  const tallies = new Map<string, { read: Read; spreads: Set<number> }>();
  for (const spread of SPREADS) {
    for (const read of await lens.decode(reprint(spread))) {
      const text = productIn(read);
      if (!text) continue;
      const tally = tallies.get(text) ?? { read, spreads: new Set() };
      tally.spreads.add(spread);
      tallies.set(text, tally);
    }
  }
  return [...tallies].flatMap(([text, { read, spreads }]): Read[] => {
    const isConfirmed = tallies.size === 1 && spreads.size >= CONFIRMING_SPREADS;
    if (isConfirmed) return [{ ...read, check: 'confirmed' }];
    return spreads.size > 1 || text === productIn(first) ? [{ ...read, check: 'doubtful' }] : [];
  });
}

/**
 * Copies of a badly inked print all share one error, so their agreement proves nothing. This
 * replaces each read of a product's bars with what those bars say under more and less ink.
 */
export async function crossCheck(found: Located[], lens: Lens): Promise<Read[]> {
  const needsCheck = (read: Read) => INK_SENSITIVE.includes(read.type) && productIn(read);
  const checked = new Map<string | undefined, Read>();
  for (const located of found.filter(needsCheck).slice(0, MAX_CODES)) {
    for (const read of await reread(located, lens)) {
      if (checked.get(productIn(read))?.check !== 'confirmed') checked.set(productIn(read), read);
    }
  }
  return [...checked.values(), ...found.filter((read) => !needsCheck(read))];
}
