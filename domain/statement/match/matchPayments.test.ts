import fc from 'fast-check';
import { cases } from '@/testing/cases/payment-matches.json';
import { matchPayments } from '..';

const sureOf = (credits, pledges) =>
  Object.fromEntries(
    matchPayments(credits, pledges)
      .filter(({ sure }) => sure)
      .map(({ pledgeId, credit }) => [pledgeId, credit]),
  );

test.each(cases)('$id', ({ credits, pledges, sure }) => {
  expect(sureOf(credits, pledges)).toEqual(sure);
});

const credit = (text, fields) => ({ date: '2026-12-05', amount: 3000, text, ...fields });
const pledge = (contributor, fields) => ({
  id: contributor,
  contributor,
  amount: 3000,
  date: '2026-12-01',
  ...fields,
});
const verdictOn = (credits, pledges) => {
  const match = matchPayments(credits, pledges).find(({ pledgeId }) => pledgeId === pledges[0].id);
  return match && (match.doubt ?? 'sure');
};

test.each([
  ['Ana (mãe do João, 3º B)', 'Pix recebido de ANA REIS', 'sure'],
  ['Ana P.', 'Pix recebido de ANA PAULA REIS', 'sure'],
  ['Dr. Joana d’Ávila 💛', "TED 001.1000 JOANA D'AVILA", 'sure'],
  ['Bruna Lins de Serpa', 'Pix - Recebido - 05/12 18:40 00044455566600 BRUNA LINS', 'sure'],
  ['Marta Esteves', 'PIX TRANSF MARTA E05/12', 'sure'],
  ['Marta', 'Você recebeu um Pix de Marta Quintela via Nubank', 'sure'],
  ['Marta', 'PIX E18236120202612021214s0a1b2c3 MARTA QUINTELA', 'sure'],
  ['Ana, mãe do João', 'Pix recebido de ANA DE SA', 'sure'],
  ['Marta Esteves', 'PIX 05/12 11122233300MARTA EST', 'sure'],
  ['Carlos Mota Jr.', 'Pix recebido de CARLOS ALBERTO MOTA JUNIOR', 'sure'],
  ['Marta Albuquerque', 'Recebimento Pix MARTA QUINTELA DE ALBUQUER', 'sure'],
  ['Carlos Silva Filho', 'Pix recebido de CARLOS EDUARDO DA SILVA', 'similarName'],
  ['Carlos Mota Neto', 'Transfe Pix Rem: Carlos Mota 05/12', 'similarName'],
  ['Maria Silva Santos', 'Pix recebido de MARIA APARECIDA DA SILVA', 'similarName'],
  ['Maria Silvana', 'Pix recebido de MARIA APARECIDA DA SILVA', 'similarName'],
  ['Maria e José', 'Pix recebido de MARIA JOSE DA SILVA', 'similarName'],
  ['Clara', 'PIX 11122233300ANA CLARA', 'similarName'],
  ['Mãe Pedro', 'Pix recebido de PEDRO REIS', 'similarName'],
  ['João', 'Transferência para JOAO REIS', 'similarName'],
  ['Marta Neves', 'Pix recebido de MARTA QUINTELA', 'similarName'],
  ['Mãe do João', 'Pix recebido de JOAO REIS', 'similarName'],
  ['Ana & Léo', 'Pix recebido de LEO PRADO', 'similarName'],
  ['Luís Souza', 'Pix recebido de LUIZ SOUSA', 'similarName'],
  ['Bia', 'Pix recebido de BEATRIZ LIMA', 'similarName'],
  ['Fernanda', 'PIX TRANSF FERNAND05/12', 'similarName'],
  ['Mariana Costa', 'PIX TRANSF MARIANA05/12', 'similarName'],
  ['Gabriel', 'PIX TRANSF GABRIEL05/12', 'sure'],
  ['Carlos Daniela', 'Pix recebido de CARLOS DANIEL', 'similarName'],
  ['João Silva Filho', 'Pix recebido de JOAO SILVA', 'similarName'],
  ['Marta', 'Pix recebido de MARTA MODAS LTDA', 'similarName'],
  ['Marta', 'Pix recebido - JOAO REIS - presente da Marta', 'similarName'],
  ['Clara', 'Pix recebido de ANA CLARA REIS', 'similarName'],
  ['Marta', 'Pix recebido de JOAO REIS', 'otherName'],
  ['Marta', 'PIX RECEBIDO 11122233300', 'noName'],
  ['Davi Torres', 'Devolucao Pix Rem: Davi Torres 05/12', undefined],
  ['Davi Torres', 'Estorno - Pix enviado - Davi Torres', undefined],
  ['Marta', 'Resgate RDB', undefined],
])('%s and "%s": %s', (name, text, verdict) => {
  expect(verdictOn([credit(text)], [pledge(name)])).toBe(verdict);
});

const ana = credit('Pix recebido de ANA PAULA REIS');
test.each([
  ['otherPledge', [ana], [pledge('Ana'), pledge('Ana do RH')]],
  ['otherPledge', [ana], [pledge('Ana'), pledge('Ana Paula', { amount: 6000 })]],
  ['otherPledge', [ana], [pledge('Ana Reis'), pledge('Ana Reis', { id: 'other gift' })]],
  ['sure', [ana], [pledge('Ana Reis'), pledge('Ana Reis', { id: 'other gift', amount: 500 })]],
  ['sure', [ana], [pledge('Ana Reis'), pledge('Ana Lima')]],
  ['otherPledge', [ana], [pledge('Ana'), pledge('Aninha')]],
  ['otherPledge', [ana], [pledge('Ana'), pledge('Paulinha')]],
  ['otherPledge', [ana], [pledge('Ana Reis'), pledge('Paula')]],
  ['otherPledge', [credit('Pix de PAULO BRITO')], [pledge('Paulo'), pledge('Paulão')]],
  [
    'otherPledge',
    [credit('PIX TRANSF MARIA D05/12')],
    [pledge('Maria Dutra'), pledge('Maria da Silva')],
  ],
  ['sure', [ana], [pledge('Ana Paula'), pledge('Paula')]],
  ['sure', [ana], [pledge('Ana'), pledge('Paula Lima')]],
  ['otherPledge', [ana], [pledge('Ana'), pledge('Ana Paula', { paid: 'byStatement' })]],
  ['sure', [ana], [pledge('Ana'), pledge('Ana', { id: 'last month', paid: 'byStatement' })]],
  ['otherCredit', [ana, ana], [pledge('Ana Reis')]],
  ['otherCredit', [ana, credit('Pix de ANA LIMA', { amount: 1500 })], [pledge('Ana')]],
  ['sure', [{ ...ana, date: '2026-10-05' }, ana], [pledge('Ana Reis')]],
  ['early', [{ ...ana, date: '2026-11-15' }], [pledge('Ana Reis')]],
  ['late', [{ ...ana, date: '2027-04-15' }], [pledge('Ana Reis')]],
  ['amount', [{ ...ana, amount: 2999 }], [pledge('Ana Reis')]],
  ['returned', [{ ...ana, isReturned: true }], [pledge('Ana Reis')]],
  [
    'paidByHand',
    [ana],
    [pledge('Ana'), pledge('Ana', { id: 'paid', paid: 'byHand', date: '2027-01-10' })],
  ],
  [
    'sure',
    [ana],
    [pledge('Ana'), pledge('Ana', { id: 'paid', paid: 'byHand', date: '2026-11-25' })],
  ],
  [undefined, [credit('PIX RECEBIDO')], [pledge('Ana'), pledge('Bia')]],
])('rivals %#: %s', (verdict, credits, pledges) => {
  expect(verdictOn(credits, pledges)).toBe(verdict);
});

test('among people who all pledged, no credit is ever sure for the wrong one', () => {
  const first = fc.constantFrom('Ana', 'Maria', 'Mariana', 'Gabriel', 'Gabriela', 'Luis', 'Luiz');
  const later = fc.constantFrom('Paula', 'Prado', 'Silva', 'Souza', 'Lima', 'Lins');
  const person = fc.record({
    words: fc.tuple(first, later, later),
    noted: fc.constantFrom([0], [0, 1], [0, 2], [0, 1, 2]),
    hasPaid: fc.boolean(),
  });
  const banks = [
    (name) => `Pix recebido de ${name}`,
    (name) => `PIX TRANSF ${name.slice(0, 7)}05/12`,
    (name) => `Pix - Recebido - 05/12 09:14 00011122233300 ${name.slice(0, 11)}`,
  ];
  let sureCount = 0;
  fc.assert(
    fc.property(fc.array(person, { maxLength: 6 }), fc.constantFrom(...banks), (people, bank) => {
      const payers = people.filter(({ hasPaid }) => hasPaid);
      const credits = payers.map(({ words }) => credit(bank(words.join(' ').toUpperCase())));
      // A cut name can be told only from people who are noted by the start of theirs.
      fc.pre(bank === banks[0] || people.every(({ noted }) => noted[1] !== 2));
      const pledges = people.map(({ words, noted }, id) =>
        pledge(noted.map((index) => words[index]).join(' '), { id }),
      );
      const matches = matchPayments(credits, pledges);
      expect(new Set(matches.map((match) => match.credit)).size).toBe(matches.length);
      expect(new Set(matches.map((match) => match.pledgeId)).size).toBe(matches.length);
      for (const match of matches.filter(({ sure }) => sure)) {
        expect(payers[match.credit]).toBe(people[match.pledgeId]);
        sureCount++;
      }
    }),
    { numRuns: 2000 },
  );
  expect(sureCount).toBeGreaterThan(500);
});
