import { MAX_CENTAVOS } from '../../types/fields';

// Readers of a decoded message's values. Each throws on a value that we would never write.
// They stand in for zod here, which would be a fifth of the viewer's weight.

export function ensure(condition: unknown): asserts condition {
  if (!condition) throw new RangeError('Not a value of the link format');
}

export function readArray(value: unknown): unknown[] {
  ensure(Array.isArray(value));
  return value;
}

export function readInteger(value: unknown, min = 0, max = Number.MAX_SAFE_INTEGER): number {
  ensure(typeof value === 'number' && Number.isInteger(value) && value >= min && value <= max);
  return value;
}

export const readCentavos = (value: unknown, min: 0 | 1) => readInteger(value, min, MAX_CENTAVOS);

export function readText(value: unknown, maxLength: number): string {
  ensure(typeof value === 'string' && value !== '' && value.length <= maxLength);
  return value;
}

export const readOptionalText = (value: unknown, maxLength: number) =>
  value === '' ? undefined : readText(value, maxLength);

export function readChoice<T>(index: unknown, choices: readonly T[]): T {
  const choice = choices[readInteger(index)];
  ensure(choice);
  return choice;
}

export function readDate(value: unknown): string {
  const date = readText(value, 10);
  ensure(/^\d{4}-/.test(date) && new Date(date).toISOString().slice(0, 10) === date);
  return date;
}

export const writeId = (id: string) => id.replace(/-/g, '');

export function readId(value: unknown): string {
  ensure(typeof value === 'string' && /^[0-9a-f]{32}$/i.test(value));
  return value.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
