export type FillRandom = (words: Uint32Array) => void;

/** Gives each whole number from 0 to `sides - 1` with the same chance. */
export type Dice = (sides: number) => number;

const WORD_RANGE = 2 ** 32;
/** Each refill crosses into native code, so words are fetched many at a time. */
const WORDS_PER_FILL = 256;

export function makeDice(fillRandom: FillRandom): Dice {
  const words = new Uint32Array(WORDS_PER_FILL);
  let used = words.length;

  return (sides) => {
    // Words in the last, incomplete round would favour the low numbers.
    const fairBelow = WORD_RANGE - (WORD_RANGE % sides);
    for (;;) {
      if (used === words.length) {
        fillRandom(words);
        used = 0;
      }
      const word = words[used++] as number;
      if (word < fairBelow) return word % sides;
    }
  };
}

/** One step of a Fisher–Yates shuffle: moves a random item from `place` onwards into `place`. */
export function dealInto<T>(items: T[], place: number, dice: Dice): T {
  const from = place + dice(items.length - place);
  const dealt = items[from] as T;
  items[from] = items[place] as T;
  items[place] = dealt;
  return dealt;
}

export function shuffled<T>(items: Iterable<T>, dice: Dice): T[] {
  const deck = [...items];
  return deck.map((_, place) => dealInto(deck, place, dice));
}
