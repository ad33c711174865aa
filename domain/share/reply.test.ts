import { id } from '../../types/fields';
import { decodeShareLink, encodeReplyLink, readLink } from '.';
import { pack } from './envelope';

const VIEWER = 'https://listas.example/';
const pledge = {
  shareId: '17fada7b-bda0-44e3-a0a4-1979db88aec9',
  giftNumber: 7,
  giftName: 'Geladeira frost free',
  guest: 'Tia Cida',
  amount: 15000,
};
const received = (change = {}) =>
  readLink(`Oi! ${encodeReplyLink({ ...pledge, ...change }, VIEWER)}`).value.reply;

test('a reply arrives by a short link, and is not taken for a list', () => {
  const link = encodeReplyLink(pledge, `${VIEWER}#the-list`);
  expect(link.length).toBeLessThan(160);
  expect(received()).toMatchObject(pledge);
  expect(received({ amount: undefined }).amount).toBeUndefined();
  expect(decodeShareLink(link).reason).toBe('reply');
});

test('the same reply has the same id, and any other has another', () => {
  expect(id.safeParse(received().id).success).toBe(true);
  expect(received({ guest: ' tia  cida' }).id).toBe(received().id);
  const others = [
    {},
    { amount: 15001 },
    { amount: undefined },
    { guest: 'Tia Cica' },
    { giftNumber: 8 },
    { shareId: pledge.shareId.replace('17', '18') },
  ];
  expect(new Set(others.map((change) => received(change).id)).size).toBe(others.length);
});

test.each([
  [-1, 'Cida'],
  [0.5, 'Cida'],
  [100, '  '],
  [100, 'C'.repeat(81)],
])('refuses an amount of %d from "%s"', (amount, guest) => {
  const message = [1, pledge.shareId.replace(/-/g, ''), 7, amount, guest, 'Fogão'];
  expect(readLink(pack(message)).reason).toBe('damaged');
});
