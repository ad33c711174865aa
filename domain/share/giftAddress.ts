// After the list's fragment, where readers stop and the server sees nothing.

/** A list's link that opens at one gift. */
export const atGift = (link: string, giftNumber: number) => `${link}.g${giftNumber}`;

export function giftNumberIn(link: string): number | undefined {
  const digits = /\.g(\d{1,15})$/.exec(link.trim())?.[1];
  return digits === undefined ? undefined : Number(digits);
}
