import { deflateSync, inflateSync } from 'node:zlib';
import fc from 'fast-check';
import { sampleList } from '../../bench/sampleList';
import { aGuest } from '../../testing/replies';
import { sharedListSchema } from '../../types/sharedList';
import { decodeShareLink, encodeShareLink, readLink, readLinks, toAppLink, toSharedList } from '.';
import { pack } from './envelope';
import { writeList } from './listMessage';

const input = sampleList(8);
const list = toSharedList(input);
const { url } = encodeShareLink(input, 'https://listas.example/');
const fragmentStart = url.indexOf('#') + 1;

const deflated = (json) => `#${deflateSync(json, { level: 9 }).toString('base64url')}`;

test.each([
  ['a chat message', `[06/01 10:31] Lia: Olha a nossa lista 🎁\n${url}\nBeijos!`],
  ['brackets and a full stop', `(${url}).`],
  ['words glued to its end', `${url}_obrigada`],
  ['lines that an e-mail wrapped', url.replace(/.{76}/g, '$&\r\n')],
  ['invisible marks', url.replace(/.{50}/g, '$&\u200b')],
  ['a query added on the way', url.replace('#', '?fbclid=1#')],
  ['other links before it', `https://loja.example/#topo ${url.slice(0, 99)} ${url}`],
  ['an escaped #', url.replace('#', '%23')],
  ['a reply before it', `${aGuest('Ana')(list)} ${url}`],
  ['the deep link', toAppLink(url)],
  ['only the fragment', url.slice(fragmentStart)],
])('finds the list despite %s', (_, text) => {
  expect(readLink(text)).toEqual({ ok: true, value: { kind: 'list', list } });
});

test('the deep link has the same fragment', () => {
  expect(toAppLink(url)).toBe(`giftwishlist://open#${url.slice(fragmentStart)}`);
});

test.each([
  ['', 'notALink'],
  ['https://listas.example/#', 'notALink'],
  ['https://loja.example/p/7#polycard_client=search', 'notALink'],
  ['https://loja.example/p/7#entrega', 'notALink'],
  [deflated('not JSON'), 'damaged'],
  [deflated('{}'), 'damaged'],
  [deflated('[1,0,[]]'), 'damaged'],
  [deflated('[2,"anything"]'), 'newer'],
  [`#${pack([7])}`, 'newer'],
])('refuses %s as %s', (text, reason) => {
  expect(readLink(text)).toEqual({ ok: false, reason });
});

test('stops inflating at the cap, and does not read endless text', () => {
  expect(readLink(deflated(' '.repeat(50_000_000))).reason).toBe('tooLarge');
  expect(readLink(url.padEnd(2_000_001)).reason).toBe('tooLarge');
});

test('a link cut anywhere is incomplete', () => {
  for (let end = fragmentStart + 3; end < url.length; end++) {
    expect([end, readLink(url.slice(0, end)).reason]).toEqual([end, 'incomplete']);
  }
});

test('an altered link never reads as another list', () => {
  const put = fc.stringMatching(/^[A-Za-z0-9_ #-]{0,2}$/);
  fc.assert(
    fc.property(fc.noBias(fc.nat(url.length)), fc.nat(2), put, (at, cut, put) => {
      const read = decodeShareLink(url.slice(0, at) + put + url.slice(at + cut));
      if (read.ok) expect(read.value).toEqual(list);
    }),
    { numRuns: 3000 },
  );
});

test('notices a change that Adler-32 misses', () => {
  const message = writeList({ ...list, version: 121 });
  const json = inflateSync(Buffer.from(pack(message), 'base64url')).toString();
  expect(readLink(deflated(json)).ok).toBe(true);
  expect(readLink(deflated(json.replace(',121,', ',202,'))).reason).toBe('damaged');
});

test('random fragments are refused without a throw', () => {
  const fragment = fc.stringMatching(/^[A-Za-z0-9_-]{0,200}$/, { size: 'max' });
  fc.assert(
    fc.property(fragment, (rest) => !readLink(`#eNq${rest}`).ok),
    { numRuns: 2000 },
  );
});

test('a well-sealed message with any value in any place is refused or is a valid list', () => {
  const odd = ['', ' ', -1, 0.5, 2 ** 53, 'x'.repeat(201), '2027-02-30', 'javascript:x', 'a b c'];
  const value = fc.oneof(fc.constantFrom(...odd), fc.nat(9), fc.jsonValue());
  const path = fc.array(fc.noBias(fc.nat(1000)), { minLength: 1, maxLength: 4 });
  const replaced = (node, [step, ...rest], value) =>
    step === undefined || !Array.isArray(node)
      ? value
      : node.map((child, at) => (at === step % node.length ? replaced(child, rest, value) : child));
  fc.assert(
    fc.property(fc.boolean(), path, value, (inGifts, path, value) => {
      const message = replaced(writeList(list), inGifts ? [12, ...path] : path, value);
      const read = decodeShareLink(pack(message));
      if (read.ok) expect(sharedListSchema.safeParse(read.value).error).toBeUndefined();
    }),
    { numRuns: 3000 },
  );
});

test('values added to the end of a message are ignored', () => {
  expect(decodeShareLink(pack([...writeList(list), 'later'])).value).toEqual(list);
});

test('a link in which two gifts share a number is damaged', () => {
  const list = toSharedList(sampleList(2));
  const gifts = list.gifts.map((gift) => ({ ...gift, number: 1 }));
  expect(readLink(pack(writeList({ ...list, gifts })))).toEqual({ ok: false, reason: 'damaged' });
});

test('of several links to one list the newest wins, and of one version the fullest', () => {
  const link = (fields) => `https://listas.example/#${pack(writeList({ ...list, ...fields }))}`;
  const version = list.version + 1;
  const light = link({ version, omitted: { ...list.omitted, notes: true } });
  const links = [url, light, link({ version })];
  for (const order of [links, [...links].reverse()]) {
    expect(decodeShareLink(order.join('\n')).value).toEqual({ ...list, version });
    expect(readLinks(order.join('\n')).value).toHaveLength(1);
  }
});

test('every reply in a text is read, whatever lies between them, and a cut one is told', () => {
  const between = fc.oneof(
    fc.constantFrom('', '\n', '\r\n', '_', '#'),
    fc.string({ unit: 'binary' }),
  );
  const messages = fc.array(fc.tuple(between, fc.boolean()), { minLength: 1 });
  fc.assert(
    fc.property(messages, (messages) => {
      const text = messages.map(
        ([gap, isCut], index) => gap + aGuest(`G${index}`)(list).slice(0, isCut ? -20 : undefined),
      );
      const read = readLinks(text.join('')).value.map((link) => link.value?.choices.guest);
      expect(read).toEqual(messages.map(([, isCut], index) => (isCut ? undefined : `G${index}`)));
    }),
    { seed: 1 },
  );
});

test('refuses more links than the limit, and many that inflate past the cap', () => {
  expect(readLinks('#eNq '.repeat(5001)).reason).toBe('tooLarge');
  expect(readLinks(`${deflated(' '.repeat(5_000_000))} `.repeat(200)).reason).toBe('tooLarge');
});
