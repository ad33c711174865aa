/** Where ads come from. A vendor's version would replace `placeholderAds`. */
type Ads = {
  /** The banner for Home, or null when there is none to show. */
  loadBanner(): Promise<Banner | null>;
};

export type Banner = { kind: 'placeholder' };

const placeholderAds: Ads = { loadBanner: async () => ({ kind: 'placeholder' }) };

export const ads = placeholderAds;
