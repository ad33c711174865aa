import fc from 'fast-check';
import { createReadStream } from './stream';

const bars = (text) => ({ type: 'ean13', text });
const DOLL = bars('7891000315507');
const BOOK = bars('9788535902778');
/** Two digits away from DOLL, with a right check digit. */
const MISREAD = bars('7891000318607');
const PROMO = { type: 'qr', text: 'https://marca.example/promo' };
const BOLETO = { type: 'itf14', text: '23799755200003700003381260007827139500006330' };

const times = (count, ...reads) => Array.from({ length: count }, () => reads).flat();

/** Shows `reads` to a stream, `gap` ms apart, and lists its verdicts. `null` is an empty frame. */
function camera(gap = 60) {
  const stream = createReadStream();
  let now = 0;
  return {
    hold: (text) => stream.hold(text, now),
    resume: (after) => stream.resume((now += after)),
    show(reads) {
      const verdicts = reads.flatMap((read) => {
        now += gap;
        const verdict = read && stream.see(read, now);
        if (!verdict) return [];
        return ['code' in verdict ? verdict.code.text : verdict.choices.map(({ text }) => text)];
      });
      // A choice is repeated while it holds.
      const isRepeat = (verdict, at) =>
        Array.isArray(verdict) && `${verdict}` === `${verdicts[at - 1]}`;
      return verdicts.filter((verdict, at) => !isRepeat(verdict, at));
    },
  };
}

test('a product is reported once, after three agreeing reads', () => {
  const { show } = camera();
  expect(show([DOLL, DOLL])).toEqual([]);
  expect(show([DOLL])).toEqual([DOLL.text]);
  expect(show(times(200, DOLL))).toEqual([]);
});

test('the misread used here passes the check digit', () => {
  expect(camera().show(times(3, MISREAD))).toEqual([MISREAD.text]);
});

test('three reads of the same instant are not agreement', () => {
  expect(camera(16).show([...times(3, MISREAD), ...times(12, DOLL)])).not.toContain(MISREAD.text);
});

test('reads far apart do not add up', () => {
  expect(camera(4500).show(times(10, DOLL))).toEqual([]);
});

test.each([600, 1100, 2000, 3500])('a slow phone with a read every %i ms reports once', (gap) => {
  const { show } = camera(gap);
  expect(show(times(3, DOLL))).toEqual([DOLL.text]);
  expect(show(times(20, DOLL))).toEqual([]);
  expect(show(times(8, BOOK))).toEqual([BOOK.text]);
});

test('a product that has just left is no second barcode', () => {
  fc.assert(
    fc.property(fc.integer({ min: 30, max: 900 }), fc.nat(10), (gap, pause) => {
      const reads = [...times(8, DOLL), ...times(pause, null), ...times(80, BOOK)];
      expect(camera(gap).show(reads)).toEqual([DOLL.text, BOOK.text]);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('late misreads of a reported product are neither offered nor reported', () => {
  const { show } = camera();
  expect(show(times(10, DOLL))).toEqual([DOLL.text]);
  expect(show([...times(10, MISREAD), ...times(40, DOLL)])).toEqual([]);
  expect(show(times(40, DOLL, DOLL, MISREAD))).toEqual([]);
});

test('reads that keep disagreeing are asked about, and neither is reported', () => {
  const verdicts = camera().show(times(40, MISREAD, MISREAD, DOLL));
  expect(verdicts).toEqual([[DOLL.text, MISREAD.text]]);
});

test('reads that the cross-check doubts are asked about, however many agree', () => {
  const { show } = camera();
  expect(show(times(100, { ...DOLL, check: 'doubtful' }))).toEqual([[DOLL.text]]);
  expect(show(times(3, { ...DOLL, check: 'confirmed' })).at(-1)).toBe(DOLL.text);
});

test('up to two stray misreads, anywhere and at any frame rate, leave the right code', () => {
  const strays = fc.uniqueArray(fc.nat(20), { maxLength: 2 });
  fc.assert(
    fc.property(strays, fc.integer({ min: 16, max: 300 }), (places, gap) => {
      const reads = times(40, DOLL).map((read, index) => (places.includes(index) ? MISREAD : read));
      expect(camera(gap).show(reads)).toEqual([DOLL.text]);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('the shapes of one UPC-A agree with each other', () => {
  const shapes = [
    bars('036000291452'),
    { type: 'upc_a', text: '036000291452' },
    bars('0036000291452'),
  ];
  expect(camera().show(shapes)).toEqual(['036000291452']);
});

test('two products in view are offered as one choice, and the one left in view wins', () => {
  const { show } = camera();
  expect(show(times(100, BOOK, DOLL))).toEqual([[DOLL.text, BOOK.text]]);
  expect(show(times(60, BOOK)).at(-1)).toEqual(BOOK.text);
});

test('after one of two is saved, the other is offered and not taken', () => {
  const { show, hold, resume } = camera();
  show(times(10, BOOK, DOLL));
  hold(DOLL.text);
  resume(5000);
  expect(show(times(50, BOOK, DOLL))).toEqual([[BOOK.text]]);
});

test('a saved product stays quiet while in view, and counts again once it has left', () => {
  const { show, resume } = camera();
  show(times(3, DOLL));
  resume(20_000);
  expect(show(times(100, DOLL))).toEqual([]);
  expect(show([...times(40, null), ...times(3, DOLL)])).toEqual([DOLL.text]);
});

test('the next product is taken at once after a pause', () => {
  const { show, resume } = camera();
  show(times(20, DOLL));
  resume(100);
  expect(show(times(3, BOOK))).toEqual([BOOK.text]);
});

test('other codes are named once each and do not hold a product back', () => {
  const { show } = camera();
  expect(show(times(50, PROMO, BOLETO))).toEqual([PROMO.text, BOLETO.text]);
  expect(show(times(3, PROMO, DOLL))).toEqual([DOLL.text]);
});

test('an advertising code beside a product is passed over', () => {
  expect(camera().show([...times(3, DOLL), ...times(50, PROMO, DOLL)])).toEqual([DOLL.text]);
});

test('partial reads of bars are ignored', () => {
  expect(camera().show(times(20, { type: 'itf14', text: '237997' }))).toEqual([]);
});
