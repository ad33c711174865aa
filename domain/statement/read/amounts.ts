import { MAX_CENTAVOS } from '../../../types/fields';

export type DecimalMark = ',' | '.';

const SIGNED = /^([-+(cd]?)([\d.,]*\d)([-+)cd]?)$/;
const GROUPED = /^[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*$/;
const MAX_CELL = 40;

const partsOf = (cell: string) =>
  cell.length > MAX_CELL
    ? null
    : SIGNED.exec(
        cell
          .toLowerCase()
          .replace(/r? ?\$|brl|\s/g, '')
          .replace(/[−–—]/g, '-')
          .replace(/\(([-+cd])\)/, '$1'),
      );

/** The mark that a column uses before centavos, if any of its cells shows one. */
export function decimalMarkIn(cells: readonly string[]): DecimalMark | undefined {
  for (const cell of cells) {
    const mark = /([.,])\d\d?$/.exec(partsOf(cell)?.[2] ?? '')?.[1];
    if (mark) return mark as DecimalMark;
  }
}

/**
 * Signed centavos from `-R$ 1.250,00`, `1250.0`, `40,00 D` or `(40.00)`. `1.250` is over a thousand
 * unless `decimalMark` is the dot.
 */
export function readAmount(cell: string, decimalMark?: DecimalMark): number | undefined {
  const [, before = '', digits = '', after = ''] = partsOf(cell) ?? [];
  const grouped = GROUPED.exec(digits);
  const lastMark = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  const end = lastMark < 0 || (grouped && grouped[1] !== decimalMark) ? digits.length : lastMark;
  const whole = digits.slice(0, end);
  const isWellFormed = /^\d*$/.test(whole) || (GROUPED.test(whole) && whole.at(-4) !== digits[end]);
  if (!digits || !isWellFormed) return undefined;
  const centavos = Math.round(Number(`${whole.replace(/\D/g, '')}.${digits.slice(end + 1)}e2`));
  if (centavos > MAX_CENTAVOS) return undefined;
  return /[-(d]/.test(before + after) ? -centavos : centavos;
}
