import fc from 'fast-check';

/** Appends both modulo-11 check digits. Weights climb from the right, up to `topWeight`. */
function sealed(base: string, topWeight: number) {
  const withDigit = (text: string) => {
    const sum = [...text]
      .reverse()
      .reduce((total, c, i) => total + (c.charCodeAt(0) - 48) * (2 + (i % (topWeight - 1))), 0);
    return text + (sum % 11 < 2 ? 0 : 11 - (sum % 11));
  };
  return withDigit(withDigit(base));
}

const matching = (pattern: RegExp) =>
  fc.stringMatching(pattern).filter((text) => new Set(text).size > 1);
const ofKind = (kind: string, key: fc.Arbitrary<string>) =>
  fc.record({ kind: fc.constant(kind), key });

/** Valid canonical Pix keys of every kind. */
export const anyPixKey = fc.oneof(
  ofKind(
    'cpf',
    matching(/^[0-9]{9}$/).map((base) => sealed(base, 11)),
  ),
  ofKind(
    'cpf',
    matching(/^119[0-9]{6}$/).map((base) => sealed(base, 11)),
  ),
  ofKind(
    'cnpj',
    matching(/^([0-9]{12}|[0-9A-Z]{12})$/).map((base) => sealed(base, 9)),
  ),
  ofKind('phone', matching(/^\+55(11|21|55|81|99)9[0-9]{8}$/)),
  ofKind('email', matching(/^[a-z0-9][a-z0-9._+'-]{0,40}@[a-z]{1,20}\.com(\.br)?$/)),
  ofKind('evp', fc.uuid()),
);
