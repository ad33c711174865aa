import { readLines } from '.';

const texts = (text) => readLines(text).map((line) => line.text);

test.each([
  ['markers', '1. A\n2 - B\n(3) C\n4º D\n🔟 E\n• F\n- [ ] G\na) H\n🍳 I', [...'ABCDEFGHI']],
  ['emphasis', '*1. Ana*\n2. _Bia_ 😍\n*3.* Caio;', ['Ana', 'Bia', 'Caio']],
  ['a run of bare numbers', '1 Ana\n2 Bia\n3 Caio\n4', ['Ana', 'Bia', 'Caio', '']],
  [
    'bare numbers in no order',
    '1 berço\n2 lençóis\n6 bodies',
    ['1 berço', '2 lençóis', '6 bodies'],
  ],
  [
    'numbers that are no markers',
    '1.5 L\n2–3 toucas\n10:00\n3-em-1',
    ['1.5 L', '2–3 toucas', '10:00', '3-em-1'],
  ],
  ['rules and invisible lines', 'A\n-----\n\u3164\n\u200eB', ['A', 'B']],
])('reads %s', (_, text, wanted) => expect(texts(text)).toEqual(wanted));

test.each([
  '[10:00, 05/01/2027] Lia Souza: ',
  '\u200e[05/01/2027, 10:00:00] Lia Souza: ',
  '05/01/2027 10:00 - Lia Souza: ',
  '1/5/27, 10:00\u202fAM - Lia Souza: ',
  'Lia Souza, [05/01/2027 10:00]\n',
])('takes off the prefix %j', (prefix) => {
  expect(readLines(`${prefix}- Manta\n- Balde`)).toMatchObject([
    { text: 'Manta', sender: 'Lia Souza', startsBlock: true },
    { text: 'Balde', startsBlock: false },
  ]);
});

test('tells ticks, strikes and headings', () => {
  expect(readLines('Cozinha:\n1 - Ana ✅ pago\n[x] Bia\n~Caio~')).toMatchObject([
    { text: 'Cozinha', heading: 'colon' },
    { text: 'Ana', ticked: true, remark: 'pago' },
    { text: 'Bia', ticked: true },
    { text: 'Caio', ticked: false, struck: true },
  ]);
});
