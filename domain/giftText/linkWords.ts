import { behindSponsored } from '../share/shortenStoreLink';

const SHORTENER =
  /^https?:\/\/(?:[^/]+\.(?:to|ly|ee|la|lu|me|gl|link|top)|a\.co|s\.[^/]+|tinyurl\.com)\//;
/** Shops' product numbers, around the words of an address. */
const CODES =
  /^MLB-?\d+-|-?_JM$|-i\.\d+\.\d+$|-p-\d+(?:-cat-\d+)?(?=\.)|-g-\d+(?=\.)|\.(?:html?|aspx?|php)$/gi;
const TRAILING_CODE = /(?: (?:\d{5,}|(?=[a-z]*\d)[a-z\d]{9,}))+$/i;
const NO_PRODUCT =
  /^(?:produtos?|products?|items?|ofertas?|share|busca|search|social|lista|wishlist|categoria|category|index|detail|goods|default|catalog|collections|shopping|pt br|magazine\w+|ref|review)$/i;

function decoded(part: string) {
  try {
    return decodeURIComponent(part);
  } catch {
    return '';
  }
}

/** The product's name as its address spells it, if it does. */
export function wordsOfLink(link: string): string | undefined {
  if (SHORTENER.test(link)) return undefined;
  const [page = ''] = behindSponsored(link).split(/[?#]/, 1);
  const phrases = page
    .split('/')
    .slice(3)
    .filter((part) => !part.includes('=') && part.length < 1000)
    .map((part) =>
      decoded(part)
        .replace(CODES, '')
        .replace(/[-_+\s]+/g, ' ')
        .trim()
        .replace(TRAILING_CODE, ''),
    )
    .filter((phrase) => !NO_PRODUCT.test(phrase))
    .map((phrase) => ({
      phrase,
      words: phrase.split(' ').filter((word) => /^\p{L}{3,}$/u.test(word)).length,
    }))
    .filter(({ phrase, words }) =>
      phrase.includes(' ') ? words > 0 : /^\p{L}\p{Ll}{4,}$/u.test(phrase),
    );
  // Of equals the last, since departments come first.
  return phrases.sort((a, b) => a.words - b.words).at(-1)?.phrase;
}
