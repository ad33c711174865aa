import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import expected from '@/testing/statements/expected.json';
import { LAYOUTS } from '@/testing/statements/layouts';
import { matchPayments, readStatement } from '..';
import { MAX_STATEMENT_BYTES } from '../credit';
import { payerIn } from '../match/payer';
import { mayBePayment } from '../wording';

const sample = (name) => readFileSync(`testing/statements/${name}`);
const read = (text) => readStatement(Buffer.from(text));
const HEAD = 'Data;Descrição;Valor\n';

test.each(Object.entries(expected))(
  '%s gives its transfers and their payers',
  (name, transfers) => {
    const found = readStatement(sample(name))
      .value.filter(({ text, amount }) => mayBePayment(text) && amount > 2)
      .map(({ date, amount, text }) => ({
        date,
        amount,
        payer: payerIn(text)?.name.toLowerCase(),
      }));
    expect(found).toEqual(transfers.map((one) => ({ ...one, payer: one.payer?.toLowerCase() })));
  },
);

test.each(Object.entries(LAYOUTS))('%s', (_name, text) => {
  const credits = read(text).value;
  expect(credits.map(({ date, amount }) => [date, amount]).sort()).toEqual([
    ['2026-12-02', 6667],
    ['2026-12-03', 125_000],
  ]);
  const pledges = [
    { id: 'marta', contributor: 'Marta Quintela', amount: 6667, date: '2026-12-01' },
    { id: 'joão', contributor: 'João', amount: 125_000, date: '2026-12-01' },
    { id: 'bruna', contributor: 'Bruna', amount: 125_000, date: '2026-12-01' },
  ];
  const sure = matchPayments(credits, pledges).filter((match) => match.sure);
  expect(sure.map(({ pledgeId }) => pledgeId).sort()).toEqual(['joão', 'marta']);
});

test.each([
  ['Windows-1252', (text) => Buffer.from(text, 'latin1')],
  ['UTF-16', (text) => Buffer.from(`\ufeff${text}`, 'utf16le')],
  ['big-endian UTF-16', (text) => Buffer.from(`\ufeff${text}`, 'utf16le').swap16()],
  ['decomposed accents', (text) => Buffer.from(text.normalize('NFD'))],
  ['bare CRs', (text) => Buffer.from(text.replaceAll('\n', '\r'))],
])('a file saved with %s reads the same, also if its first accent comes late', (_name, save) => {
  const late = `Data;Nome;Valor\n${'01/12/2026;Pix de Ana;1,00\n'.repeat(500)}02/12/2026;João;2,00`;
  for (const text of [sample('inter.csv').toString(), late]) {
    expect(readStatement(save(text))).toEqual(read(text));
  }
  expect(readStatement(save(late)).value.at(-1).text).toBe('João');
});

test('two identical rows are both real', () => {
  expect(read(HEAD + '02/12/2026;PIX RECEBIDO;50,00\n'.repeat(2)).value).toHaveLength(2);
});

test('a credit that was sent back is marked, and no other', () => {
  const { value } = read(`${HEAD}02/12/2026;Pix recebido - Marta Quintela;50,00
02/12/2026;Pix recebido - Bruna Lins;50,00
03/12/2026;Devolução de Pix - Marta Quintela;-50,00
04/12/2026;Pix recebido - Marta Quintela;50,00`);
  expect(value.map(({ isReturned }) => !!isReturned)).toEqual([true, false, false]);
});

test.each([
  ['empty', ' \n'],
  ['pdf', '%PDF-1.7\n1 0 obj'],
  ['spreadsheet', 'PK\x03\x04[Content_Types].xml'],
  ['spreadsheet', '\xd0\xcf\x11\xe0\xa1\xb1'],
  ['spreadsheet', '<html><table><tr><td>02/12/2026</td><td>66,67</td>'],
  ['picture', '\xff\xd8\xff\xe0'],
  ['tooLarge', HEAD.padEnd(MAX_STATEMENT_BYTES + 1)],
  ['cardBill', 'date,title,amount\n2026-12-02,Padaria,66.67\n2026-12-03,Pix no Crédito - Ana,9.00'],
  ['cardBill', 'Data;Estabelecimento;Portador;Valor;Parcela\n02/12/2026;PADARIA;ANA;R$ 66,67;-'],
  ['cardBill', 'Data,Lançamento,Tipo,Valor\n02/12/2026,PADARIA,Compra à vista,"R$ 66,67"'],
  ['cardBill', `${HEAD}02/12/2026;PADARIA;66,67\n03/12/2026;Pagamento recebido;-500,00`],
  ['cardBill', '<OFX><CCSTMTRS><STMTTRN><DTPOSTED>20261202<TRNAMT>5</STMTTRN></CCSTMTRS></OFX>'],
  ['noCredits', `${HEAD}01/12/2026;Saldo anterior;90,00\n02/12/2026;Compra com cartão;-40,00`],
  ['noCredits', HEAD],
  ['notAStatement', 'Lista de compras\narroz, feijão'],
  ['notAStatement', '{"format":"backup"}'],
  ['notAStatement', '02/12/2026;PIX ANA;66,67;\n03/12/2026;PIX BIA;;40,00'],
  ['unclearDates', `${HEAD}12/2/2026;Pix de Ana;66,67\n12/3/2026;Pix de Bia;66,67`],
  ['unclearDates', `${HEAD}02/12;Pix de Ana;66,67`],
  ['cutShort', sample('inter.ofx').toString().slice(0, 1200)],
  ['cutShort', `${HEAD}02/12/2026;Pix de Ana;66,67\n03/12/2026;"Pix de B`],
  ['badRow', `${HEAD}02/12/2026;Pix de Ana;#VALOR!`],
  ['badRow', `${HEAD}31/02/2026;Pix de Ana;66,67`],
  ['badRow', 'Data,Descrição,Valor\n02/12/2026,Pix de Ana,66,67'],
])('refusal %#: %s', (reason, text) => {
  expect(readStatement(Buffer.from(text, 'latin1'))).toMatchObject({ ok: false, reason });
});

test('a damaged file never throws, and gives only real dates and positive whole amounts', () => {
  const files = [
    ...Object.keys(expected).map(sample),
    ...Object.values(LAYOUTS).map((text) => Buffer.from(text)),
  ];
  const edit = fc.tuple(
    fc.nat(),
    fc.nat(40),
    fc.string({ unit: fc.constantFrom(...'<>/";,.-\n09Aé\0') }),
  );
  fc.assert(
    fc.property(fc.constantFrom(...files), fc.array(edit, { maxLength: 4 }), (file, edits) => {
      const damaged = edits.reduce((bytes, [place, cut, added]) => {
        const at = place % (bytes.length + 1);
        return Buffer.concat([bytes.subarray(0, at), Buffer.from(added), bytes.subarray(at + cut)]);
      }, file);
      for (const { date, amount } of readStatement(damaged).value ?? []) {
        expect(new Date(date).toISOString()).toContain(date);
        expect(Number.isSafeInteger(amount) && amount > 0).toBe(true);
      }
    }),
    { numRuns: 400 },
  );
});
