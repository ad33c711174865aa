import { fold } from '../../text';

const anyOf = (words: string) => new RegExp(`\\b(${words.replace(/ /g, '|')})s?\\b`);

const CREDIT = anyOf('credito cred credit entrada receita recebido recebimento deposit in inflow');
const DEBIT = anyOf('debito deb debit saida despesa enviado withdrawal out outflow');

/** The first that fits a heading gives its role. Any other column of words is a description. */
const ROLES = [
  ['balance', anyOf('saldo balance balancete')],
  ['date', /\b(data\w*|date\w*|dt|dia|quando|timestamp)\b/],
  ['other', anyOf('tarifa taxa fee cotacao us usd iof banco bank instituicao ispb')],
  ['amount', new RegExp(`^(?=.*${CREDIT.source})(?=.*${DEBIT.source})`)],
  ['credit', CREDIT],
  ['debit', DEBIT],
  ['amount', anyOf('valor valore vlr vl amount montante quantia value bruto gross importancia')],
  ['other', anyOf('documento cpf cnpj agencia conta account titular chave categoria category')],
  ['payer', anyOf('origem pagador remetente contraparte payer sender from depositante')],
  ['receiver', anyOf('destino destinatario favorecido beneficiario recebedor payee to')],
  ['payer', anyOf('nome name razao cliente contato quem')],
  ['message', anyOf('mensagem message observacao observacoe obs comentario nota note')],
  ['other', anyOf('id identificador codigo cod doc docto status situacao moeda currency')],
  ['other', anyOf('hora horario time fuso forma meio canal')],
] as const;

export type Role = (typeof ROLES)[number][0] | 'description';

const MAX_HEADING = 60;

const wordsOf = (heading: string) =>
  fold(heading.slice(0, MAX_HEADING).replace(/([a-z])([A-Z])/g, '$1 $2')).replace(/[^a-z]+/g, ' ');

export function roleOf(heading: string): Role {
  const words = wordsOf(heading);
  return ROLES.find(([, pattern]) => pattern.test(words))?.[0] ?? 'description';
}

export const isGross = (heading: string) => /brut|gross/i.test(heading);

export function isHeader(row: readonly string[]): boolean {
  if (row.some((cell) => /\d\d/.test(cell))) return false;
  const roles = row.map(roleOf);
  return roles.includes('date') && (roles.includes('amount') || roles.includes('credit'));
}

/** A card bill lists purchases as positive amounts, so its rows would pass for credits. */
export const isCardHeader = (header: readonly string[]) =>
  /\b(cartao|parcela|portador|fatura|card)\b|^date (category )?title amount ?$/.test(
    header.map(wordsOf).join(' '),
  );
