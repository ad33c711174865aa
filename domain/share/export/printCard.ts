import { renderSVG } from 'uqr';
import { palettes } from '../../../theme/colors';
import { ART_STYLE, OCCASION_ART } from '../../../theme/occasionArt';
import { faces } from '../../../theme/type';
import type { SharedGift, SharedList } from '../../../types/sharedList';
import { inWishOrder } from '../../order';
import { factsLine, priceLine, type ListWords } from './listWords';

type Extras = {
  /** Base64 JPEGs by gift number. */
  thumbnails: ReadonlyMap<number, string>;
  qr?: { url: string; caption: string } | undefined;
};

const colors = palettes.light;
const STYLE = `
@page { margin: 14mm }
body { margin: 0; font: 14px/1.4 ${faces.regular}, sans-serif; color: ${colors.ink};
  overflow-wrap: anywhere; -webkit-print-color-adjust: exact; print-color-adjust: exact }
header { display: flow-root; padding: 20px; border-radius: 0 0 24px 24px; background: ${colors.brand}; color: ${colors.onBrand} }
h1 { margin: 0; font: bold 28px/1.25 ${faces.heading}, Georgia, serif }
p { margin: 4px 0 0; white-space: pre-line }
li { display: flex; gap: 12px; align-items: center; padding: 8px 0; break-inside: avoid;
  border-bottom: 1px solid ${colors.divider} }
ul { padding: 0 }
li div { flex: 1 }
li p { color: ${colors.inkSoft}; font-size: 12px }
img { width: 56px; height: 56px; border-radius: 12px; object-fit: cover }
strong { color: ${colors.brand}; white-space: nowrap }
figure { break-inside: avoid; text-align: center }
header svg { float: right; width: 24mm; margin-left: 12px; stroke-linecap: round; stroke-linejoin: round }
figure svg { width: 110mm }`;

const escape = (text: string) => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
const tag = (name: string, text: string | undefined) =>
  text ? `<${name}>${escape(text)}</${name}>` : '';

function drawingOf({ occasion }: SharedList) {
  const { wash, line } = OCCASION_ART[occasion];
  const { viewBox, washOpacity, strokeWidth } = ART_STYLE;
  return `<svg viewBox="${viewBox}"><path d="${wash}" fill="currentColor" opacity="${washOpacity}"/><path d="${line}" fill="none" stroke="currentColor" stroke-width="${strokeWidth}"/></svg>`;
}

function giftRow(gift: SharedGift, words: ListWords, thumbnail: string | undefined) {
  const photo = thumbnail ? `<img alt="" src="data:image/jpeg;base64,${escape(thumbnail)}">` : '';
  const about = tag('b', gift.name) + tag('p', factsLine(gift, words)) + tag('p', gift.notes);
  return `<li>${photo}<div>${about}</div>${tag('strong', priceLine(gift, words))}</li>`;
}

/** The list's card as a page to print. */
export function listAsHtml(list: SharedList, words: ListWords, { thumbnails, qr }: Extras): string {
  const rows = inWishOrder(list.gifts).map((gift) =>
    giftRow(gift, words, thumbnails.get(gift.number)),
  );
  return [
    `<!doctype html><meta charset="utf-8">${tag('title', list.name)}<style>${STYLE}</style>`,
    `<header>${drawingOf(list)}${tag('h1', list.name)}${tag('p', words.subtitle)}${tag('p', list.description)}</header>`,
    `<ul>${rows.join('')}</ul>${tag('p', words.pix)}`,
    qr
      ? `<figure>${renderSVG(qr.url, { ecc: 'L', border: 4 })}${tag('figcaption', qr.caption)}</figure>`
      : '',
  ].join('');
}
