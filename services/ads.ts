type Banner = { kind: 'placeholder' };

/** Where ads come from. A vendor's version would add its own kind of banner. */
type Ads = {
  /** The banner for Home, or null when there is none to show. */
  banner(): Banner | null;
};

export const ads: Ads = { banner: () => ({ kind: 'placeholder' }) };
