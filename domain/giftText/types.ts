import type { Gift } from '../../types/gift';

type Told =
  'price' | 'link' | 'store' | 'category' | 'notes' | 'priority' | 'groupGoal' | 'shareAmount';

/** A gift as a text tells it. A link with no words gets the scanner's placeholder for a name. */
export type TextGift = Partial<Pick<Gift, Told>> & {
  name: string;
  quantity: number;
  /** Ticked off or struck out, so somebody may be giving it already. */
  ticked?: boolean;
  /** What stood for a price or a quantity but could not be read as one. */
  unread?: string;
  /** Its place among the gifts and the skipped lines. */
  position: number;
};

export type Draft = Partial<TextGift>;

/** A line that gave no gift, with the gift that it would be. */
type SkippedLine = { text: string; gift: TextGift };

export type GiftText = { gifts: TextGift[]; skipped: SkippedLine[] };

/** What a reader gives for each gift or skipped line, in order. */
export type Entry = { draft: Draft; skipped?: string };
