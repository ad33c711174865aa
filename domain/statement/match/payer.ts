import { PARTICLES, setOf, soundOf } from '../../givers/nameWords';
import { wordsOf } from './words';

export type Payer = {
  /** As the bank wrote it. */
  name: string;
  words: string[];
  sounds: string[];
  /** The bank may have cut the name short, even in the middle of its last word. */
  mayBeCut: boolean;
  isCompany: boolean;
};

/** The words with which banks describe a transfer. A name starts after them. */
const BANK_WORDS = setOf(`
  pix ted doc tef tev ib spb spi str qr qrs qrcode code cod codigo chave cp cred credito creditos
  credit cr c d t r rs rec rem remet remetente des dest dep deposito deposit entrada entradas receita
  transferencia transfer pagamento pagamentos pagto pgto pag payment pagador origem nome cliente
  conta contas corrente cc cta poupanca poup digital ag agencia cpf cnpj id doc docto documento ref
  outra outro outros outras if ifs inst instituicao mesma mesmo dif diferente titularidade tit titular
  terceiros entre interna interno externa externo intercredis interbancaria instantaneo instantanea
  estatico dinamico estat din manual online on line app mobile internet banking celular eletronica
  elet eletronico disponivel dinheiro valor lancamento movimentacao operacao transacao venda cobranca
  concluido concluida aprovado aprovada confirmado confirmada efetivado efetivada efetuado efetuada
  realizado realizada enviado enviada enviou sucesso voce um uma o a em no na com por pelo pela via
  para from by of in incoming inbound money instant dados copia cola avulso avulsa pf pj pessoa fisica
  dev devolucao devolvido devolvida estorno estornado reembolso refund saida debito sem identificacao
  as h sicoob sicredi sisbr sispag unicred cresol ailos`);
const isBankWord = (word: string) =>
  BANK_WORDS.has(word) || PARTICLES.has(word) || /^(transf|rece[bi])/.test(word);

/** Where a name ends, if the bank goes on without a mark. */
const ENDS_NAME = setOf('pix ted via pelo pela para cpf cnpj ag agencia conta banco bco enviou');

const PAYERS_BANK =
  /^(banco|bco|bank|nu|nubank|caixa|cef|itau|bradesco|santander|inter|picpay|mercado pago|pagseguro|pagbank|btg|neon|stone|cora|coop|cooperativa|ccla|ip|s a|sa)\b/;
const COMPANY = /\b(ltda|eireli|epp|mei|cia|comercio|servicos|industria|associacao)\b| (me|s a)$/;

/** Banks cut names at 7 to 14 characters beside a date or a CPF, and elsewhere at 20 or more. */
const CUTS_SHORT = /\d\d\/\d\d|\d{11}/;
const LONG_NAME = 20;

function nameIn(part: string) {
  const written = part.split(' ').filter((piece) => wordsOf(piece).length > 0);
  const start = written.findIndex((piece) => !wordsOf(piece).every(isBankWord));
  // After "para" comes whoever received it.
  if (start < 0 || /^para$/i.test(written[start - 1] ?? '')) return undefined;
  const rest = written.slice(start);
  const end = rest.findIndex((piece, index) => index > 0 && ENDS_NAME.has(wordsOf(piece).join('')));
  const name = (end < 0 ? rest : rest.slice(0, end)).join(' ').replace(/^[.-]+/, '');
  const words = wordsOf(name);
  return PAYERS_BANK.test(words.join(' ')) || words.join('').length < 3
    ? undefined
    : { name, words };
}

/**
 * The payer in a row's description: the first name in it, since the payer's bank and message come
 * later. Where the bank gives that name twice, it is the longer.
 */
export function payerIn(text: string): Payer | undefined {
  const names = text
    // Ids that mix letters and digits, but not a name with a CPF or a date glued on.
    .replace(/\b(?=[\w-]*(?:\d[a-z]+\d|[a-z]\d+[a-z]))[\w-]+/gi, ';')
    .replace(/\b(pix|ted|doc|recebid[oa]|transf)[-_]/gi, '$1 ')
    .replace(/\b(rem|remet|transf|cred|receb|rec)\./gi, '$1 ')
    .split(/\s[-–—]|[-–—]\s|\d+[-–—]?|[<>:;,|/"“”()[\]*•#$_]+/)
    .flatMap((part) => nameIn(part) ?? []);
  const [first] = names;
  if (!first) return undefined;
  const { name, words } = names
    .filter((other) => other.words[0]?.startsWith(first.words[0] ?? ''))
    .reduce((longest, other) => (other.name.length > longest.name.length ? other : longest));
  const last = words.at(-1) ?? '';
  const kept = words.filter((word) => !PARTICLES.has(word) || (word === 'e' && word === last));
  return {
    name,
    words: kept,
    sounds: kept.map(soundOf),
    mayBeCut: last.length <= 2 || name.length >= LONG_NAME || CUTS_SHORT.test(text),
    isCompany: COMPANY.test(words.join(' ')),
  };
}
