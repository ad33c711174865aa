import { isFiller } from './words';

const SENTENCE_END = /([!?]+ ?|\. )/;
/** Also where a part of a page's title ends. */
const PART_END = /([!?]+ ?|[.:,] | [|:–—-] )/;
const POINTER = /^[^:]{0,60}\b(?:n?es[st]e|this) (?:produto|item|product)[^:]{0,60}: /i;

const INVITATION =
  /^(?:d[êeá] uma olhad(?:inh)?a (?:em|n[oa]|nes[st][ea])|confira(?: só)?(?: es[st][ea])?|(?:olh[ae]m?|veja)(?: só)? es[st][ea]|olh[ae] (?:só )?o que (?:eu )?(?:achei|encontrei)(?: n[oa] (?:mercado livre|magalu|shopee|amazon))?|(?:achei|encontrei)(?: es[st][ea])?|compre|check out(?: this)?|take a look at) /i;
const WISH =
  /^(?:(?:e|ah,?|eu|também|tb) )*(?:(?:quero|queria|adoraria|gostaria de|preciso de|precisamos de)(?: muito| também| ganhar)*|i want|i need|i'd like) (?:(?:uma?|es[st][ea]|an?|this) |(?=\d))/i;
const DISCOUNT = /(?:^| )(?:com |\(|-)?\d{1,2}% ?(?:off|de desconto)\)?/gi;
const WHERE =
  / (?:n[ao]|em promoção n[ao]|on|at) (?:amazon|shopee|magalu|magazine luiza|mercado livre|shein|aliexpress|americanas)(?:\.com(?:\.br)?)?$/i;
/** Amazon ends a page's title with its own name, then the department. */
const AMAZON_PAGE = / ?[:|] Amazon\.com(?:\.br)?(?::.*)?$|^Amazon\.com(?:\.br)? ?: ?/i;

/** A product's title, without what a shop or a friend says around it. Empty if that is all. */
export function withoutPitch(
  text: string,
  hasLink: boolean,
): { title: string; wasPitched: boolean } {
  const parts = text
    .replace(AMAZON_PAGE, '')
    .replace(POINTER, '')
    .replace(DISCOUNT, '')
    .split(hasLink ? PART_END : SENTENCE_END);
  // Parts and breaks take turns.
  const isWorded = (part: string, index: number) => index % 2 === 0 && !isFiller(part);
  const first = parts.findIndex(isWorded);
  if (first < 0) return { title: '', wasPitched: true };
  const end = parts.findLastIndex(isWorded) + 1;
  // "Quem é você, Alasca?" keeps its mark.
  const isWhole = !hasLink && parts.slice(end + 1).join('') === '';
  const kept = parts
    .slice(first, isWhole ? undefined : end)
    .join('')
    .trim();
  const title = hasLink ? kept.replace(INVITATION, '').replace(WHERE, '') : kept;
  return { title: title.replace(WISH, ''), wasPitched: hasLink && title !== text };
}
