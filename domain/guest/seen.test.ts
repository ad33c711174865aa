import { judgeLink, noteLink, trustKey } from './seen';

const link = (version, key) => ({ version, pix: key && { key } });
const opened = (...links) =>
  links.reduce((seen, list) => noteLink(seen, list, `#${list.pix?.key}${list.version}`), []);

test('an older link offers the newer one with the same key', () => {
  const seen = opened(link(1, 'a'), link(3, 'a'), link(2, 'a'));
  expect(judgeLink(seen, link(2, 'a'))).toEqual({ keyDiffers: false, isOlder: true, newer: '#a3' });
  expect(judgeLink(seen, link(3, 'a'))).toEqual({ keyDiffers: false, isOlder: false });
});

test('a newer link with another key is never offered, and warns each time', () => {
  const seen = opened(link(1, 'a'), link(9, 'b'), link(9, 'c'), link(9, 'd'), link(10, 'd'));
  expect(judgeLink(seen, link(1, 'a'))).toEqual({ keyDiffers: false, isOlder: true });
  expect(judgeLink(seen, link(10, 'd')).keyDiffers).toBe(true);
  expect(judgeLink(opened(link(1), link(2, 'a')), link(2, 'a')).keyDiffers).toBe(true);
});

test('once the guest has checked a key, it is the old one that warns', () => {
  const seen = trustKey(opened(link(1, 'a'), link(2, 'b')), link(2, 'b'));
  expect([link(2, 'b'), link(1, 'a')].map((list) => judgeLink(seen, list).keyDiffers)).toEqual([
    false,
    true,
  ]);
});

test('of two links to one version, the fuller is kept', () => {
  const seen = ['#light', '#the-full-one', '#light'].reduce(
    (all, at) => noteLink(all, link(2), at),
    [],
  );
  expect(judgeLink(seen, link(1)).newer).toBe('#the-full-one');
});
