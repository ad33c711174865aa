const SEPARATOR = '\u001d';

/** Elements whose length, identifier included, is fixed by their first two digits. */
const FIXED_LENGTHS: [RegExp, number][] = [
  [/^00/, 20],
  [/^(0[1-3]|41)/, 16],
  [/^04/, 18],
  [/^1[1-9]/, 8],
  [/^20/, 4],
  [/^3[1-6]/, 10],
];

/** The GTIN (identifier 01) of a GS1-128 or GS1 DataMatrix, raw or as printed with brackets. */
export function gtinInElements(text: string): string | undefined {
  if (text.startsWith('(')) return /\(01\)(\d{14})(?=\(|$)/.exec(text.replace(/\s/g, ''))?.[1];

  // An element of variable length runs to the next separator, so it ends the search in its part.
  for (let rest of text.split(SEPARATOR)) {
    if (!/^\d{2}/.test(rest) && rest !== '') return undefined;
    for (;;) {
      if (/^01\d{14}(\d{2}|$)/.test(rest)) return rest.slice(2, 16);
      const length = FIXED_LENGTHS.find(([start]) => start.test(rest))?.[1];
      if (!length || !/^\d+$/.test(rest.slice(0, length))) break;
      rest = rest.slice(length);
    }
  }
  return undefined;
}

/** Only variant, batch and serial may follow the GTIN, which keeps dates in blog paths out. */
const DIGITAL_LINK_PATH =
  /\/(?:01|gtin)\/(\d{8}|\d{12,14})(?:\/(?:22|10|21|235|cpv|lot|ser)\/[^/]+){0,3}\/?$/i;

/** The GTIN of a GS1 Digital Link, on any domain. */
export function gtinInLink(link: string): string | undefined {
  const path = /^https?:\/\/[^/?#]+([^?#]*)/i.exec(link)?.[1] ?? '';
  return DIGITAL_LINK_PATH.exec(path)?.[1];
}
