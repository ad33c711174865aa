import { deflateSync, inflateSync } from 'node:zlib';
import fc from 'fast-check';
import { halfClaimed, sampleList } from '../../bench/sampleList';
import list30 from '../../testing/cases/list-30.json';
import list80 from '../../testing/cases/list-80.json';
import { contributionSchema } from '../../types/contribution';
import { MAX_CENTAVOS, MAX_LENGTH, OCCASIONS, PRIORITIES } from '../../types/fields';
import { giftSchema } from '../../types/gift';
import { sharedListSchema } from '../../types/sharedList';
import { wishListSchema } from '../../types/wishList';
import { decodeShareLink, encodeQrLink, encodeShareLink, toSharedList } from '.';

const VIEWER = 'https://listas.example/viewer/';
const NOTHING = { notes: false, links: false, gifts: 0 };

const opened = ({ url }) => decodeShareLink(url).value;
const withGifts = (input, change) => ({
  ...input,
  gifts: input.gifts.map((gift, index) => ({ ...gift, ...change(gift, index) })),
});
/** Text that hardly deflates. */
const noise = (length, seed) =>
  String.fromCharCode(
    ...fc.sample(fc.noBias(fc.integer({ min: 0x800, max: 0xd7ff })), { numRuns: length, seed }),
  );

test('sample lists are valid stored records', () => {
  const { list, gifts, contributions } = sampleList(300);
  expect(wishListSchema.parse(list)).toEqual(list);
  expect(gifts.map((gift) => giftSchema.parse(gift))).toEqual(gifts);
  expect(contributions.map((one) => contributionSchema.parse(one))).toEqual(contributions);
});

describe.each([
  ['list-30', list30],
  ['list-80', list80],
  ['another 30', sampleList(30, 7)],
  ['another 80', sampleList(80, 8)],
])('%s', (_, input) => {
  const link = encodeShareLink(input, VIEWER);

  test('arrives whole', () => {
    expect(link).toMatchObject({ omitted: NOTHING, oversize: false });
    expect(opened(link)).toEqual(toSharedList(input));
    expect(opened(link).gifts.map((gift) => [gift.name, gift.price])).toEqual(
      input.gifts.map((gift) => [gift.name, gift.price]),
    );
    input.productIds?.forEach((id, at) =>
      expect(opened(link).gifts[at].link ?? '').toContain(id ?? ''),
    );
  });

  test('is shorter than the same content as plain JSON, deflated', () => {
    const plain = deflateSync(JSON.stringify(toSharedList(input)), { level: 9 });
    expect(`${VIEWER}#${plain.toString('base64url')}`.length / link.url.length).toBeGreaterThan(
      1.2,
    );
  });
});

test('carries totals, but no photo, record id or contributor', () => {
  const input = withGifts(sampleList(1), () => ({ photoPath: 'secret.jpg', groupGoal: 30000 }));
  const giftId = input.gifts[0].id;
  input.contributions = [
    { giftId, contributor: 'Zuleide', amount: 10000, status: 'paid' },
    { giftId, contributor: 'Zuleide', amount: 5000, status: 'pledged' },
    { giftId: 'another', contributor: 'Zuleide', amount: 1, status: 'paid' },
  ];
  const link = encodeShareLink(input, VIEWER);
  const json = inflateSync(Buffer.from(link.url.split('#')[1], 'base64url')).toString();
  expect(opened(link).gifts[0].group).toEqual({ goal: 30000, paid: 10000, pending: 1 });
  expect(json).not.toMatch(new RegExp(`secret|Zuleide|${giftId.slice(0, 8)}`));
});

test('any valid list comes back the same, from a link that ends in a letter or digit', () => {
  const maybe = (value) => fc.option(value, { nil: undefined });
  const text = fc.oneof(
    fc.string({ unit: 'binary', minLength: 1 }),
    fc.constantFrom('Chá 👶🏽', `TV 50" d'água`, 'http', 'a', '$&', '\ud83c'),
  );
  const gift = fc.record({
    number: fc.nat(),
    name: text,
    priority: fc.constantFrom(...PRIORITIES),
    price: maybe(fc.integer({ min: 0, max: MAX_CENTAVOS })),
    link: maybe(fc.oneof(fc.webUrl(), fc.constantFrom('https://http://a', 'https://a.co/cha/cha'))),
    store: maybe(text),
    category: maybe(text),
    barcode: maybe(text),
    notes: maybe(text),
    groupGoal: maybe(fc.integer({ min: 1, max: MAX_CENTAVOS })),
    id: fc.constantFrom('a', 'b', 'c'),
    quantity: maybe(fc.integer({ min: 1, max: 9 })),
    shareAmount: maybe(fc.integer({ min: 1, max: MAX_CENTAVOS })),
  });
  const list = fc
    .record({
      name: text,
      occasion: fc.constantFrom(...OCCASIONS),
      shareId: fc.uuid(),
      version: fc.maxSafeNat(),
      description: maybe(text),
      eventDate: maybe(fc.constant('2028-02-29')),
      pixKey: maybe(text),
    })
    .map((fields) => ({ ...list30.list, ...fields }));
  const contributions = fc.constant([]);
  fc.assert(
    fc.property(
      fc.record({
        list,
        gifts: fc.uniqueArray(gift, { selector: ({ number }) => number }),
        contributions,
        claims: fc.array(
          fc.record({
            id: fc.uuid(),
            giftId: fc.constantFrom('a', 'b'),
            quantity: fc.integer({ min: 1, max: 3 }),
            reply: maybe(fc.record({ mark: text, revision: fc.nat() })),
          }),
        ),
        ownerName: maybe(text),
        premium: fc.boolean(),
      }),
      (input) => {
        const link = encodeShareLink(input, VIEWER);
        expect(link.url).toMatch(/#[\w-]+[A-Za-z0-9]$/);
        expect(sharedListSchema.parse(opened(link))).toEqual(toSharedList(input));
      },
    ),
    { numRuns: 500 },
  );
});

describe('over 6 KB', () => {
  test('drops the notes and says so, to both sides', () => {
    const link = encodeShareLink(
      withGifts(list30, (_, at) => ({ notes: noise(100, at) })),
      VIEWER,
    );
    expect(link).toMatchObject({ omitted: { ...NOTHING, notes: true }, oversize: false });
    expect(opened(link).omitted).toEqual(link.omitted);
    expect(opened(link).gifts.filter((gift) => gift.notes)).toEqual([]);
  });

  test('when still over, says so and drops no gift', () => {
    const link = encodeShareLink(sampleList(10_000), VIEWER);
    expect(link.oversize).toBe(true);
    expect(opened(link).gifts).toHaveLength(10_000);
  });

  test('a link that no reader would open is known as such', () => {
    const link = (length) => () => ({ link: `https://loja.example/${'a'.repeat(length)}` });
    const [fits, tooLarge] = [3000, 3970].map((length) =>
      encodeShareLink(withGifts(sampleList(1100), link(length)), VIEWER),
    );
    expect([fits.opens, decodeShareLink(fits.url).ok]).toEqual([true, true]);
    expect([tooLarge.opens, decodeShareLink(tooLarge.url).reason]).toEqual([false, 'tooLarge']);
  });

  test('does not claim to have dropped notes that never were', () => {
    const input = withGifts(sampleList(300), () => ({ notes: undefined }));
    expect(encodeShareLink(input, VIEWER)).toMatchObject({ omitted: NOTHING, oversize: true });
  });
});

describe('the QR link', () => {
  test.each([
    ['the whole link', list30, NOTHING],
    [
      'no notes',
      withGifts(list30, (_, at) => ({ notes: noise(20, at) })),
      { ...NOTHING, notes: true },
    ],
    ['no store links', sampleList(50), { notes: true, links: true, gifts: 0 }],
  ])('has %s', (_, input, omitted) => {
    const link = encodeQrLink(input, VIEWER);
    expect(link.url.length).toBeLessThanOrEqual(2000);
    expect([link.omitted, opened(link).omitted]).toEqual([omitted, omitted]);
    expect(opened(link).gifts).toHaveLength(input.gifts.length);
    expect(opened(link).description).toBe(input.list.description);
  });

  test.each([1, 2, 3, 4, 5])(
    'holds list-30 with quantities, half claimed by replies (%d)',
    (seed) => {
      const some = halfClaimed(list30, 3, seed);
      expect(opened(encodeQrLink(some, VIEWER))).toEqual(toSharedList(some));

      const all = halfClaimed(list30, 1, seed);
      const apartFromNotes = ({ gifts }) => gifts.map(({ notes, ...gift }) => gift);
      expect(apartFromNotes(opened(encodeQrLink(all, VIEWER)))).toEqual(
        apartFromNotes(toSharedList(all)),
      );
    },
  );

  test.each([500, 10_000])('fills the code with the most wanted of %d gifts', (count) => {
    const link = encodeQrLink(sampleList(count), VIEWER);
    const { gifts, omitted } = opened(link);
    expect(link.url.length).toBeLessThanOrEqual(2000);
    expect(link.url.length).toBeGreaterThan(1900);
    expect(gifts.length + omitted.gifts).toBe(count);
    expect(new Set(gifts.map((gift) => gift.priority))).toEqual(new Set(['high']));
  });

  test.each([0, 3])('fits with every text at its longest, and %d gifts', (count) => {
    const input = withGifts(sampleList(count), (_, at) => ({ name: noise(MAX_LENGTH.name, at) }));
    const [pixName, pixCity, ownerName] = [4, 5, 6].map((seed) => noise(MAX_LENGTH.label, seed));
    const texts = { name: noise(MAX_LENGTH.name, 7), description: noise(MAX_LENGTH.notes, 8) };
    const list = { ...input.list, ...texts, pixName, pixCity };
    const link = encodeQrLink({ ...input, list, ownerName }, VIEWER);
    expect(link.url.length).toBeLessThanOrEqual(2000);
    expect(opened(link)).toMatchObject({ name: list.name, omitted: { notes: true } });
  });
});
