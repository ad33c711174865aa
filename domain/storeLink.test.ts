import fc from 'fast-check';
import { cases } from '../testing/cases/store-links.json';
import { webLink } from '../types/fields';
import { hostOf, parseStoreLink } from './storeLink';

test.each([
  ...cases,
  { input: 'loja.example/p/7', expect: 'https://loja.example/p/7' },
  { input: 'Veja em www.loja.example!', expect: 'https://www.loja.example' },
  { input: '(https://loja.example/p/7).', expect: 'https://loja.example/p/7' },
  { input: 'https://loja.example/Azul_(jogo)', expect: 'https://loja.example/Azul_(jogo)' },
  { input: '\u200ehttps://loja.example/café', expect: 'https://loja.example/café' },
  { input: 'https://amazon.com.br@loja.example/', expect: 'refuse' },
  { input: 'https://\u0430mazon.example/', expect: 'refuse' },
  { input: 'ATELIÊ.example/Vaso', expect: 'https://ateliê.example/Vaso' },
  { input: '(veja https://loja.example/Azul_(jogo))', expect: 'https://loja.example/Azul_(jogo)' },
  { input: '_olha https://loja.example/p/7_!', expect: 'https://loja.example/p/7' },
  { input: 'https://loja.example/p/aB3_', expect: 'https://loja.example/p/aB3_' },
  { input: 'https://amzn.to/3xYz❤️amei', expect: 'https://amzn.to/3xYz' },
  { input: '[https://loja.example/7](https://loja.example/7)', expect: 'https://loja.example/7' },
  { input: 'https://shopee.com.br/🔥Kit-i.1.2', expect: 'https://shopee.com.br/🔥Kit-i.1.2' },
  { input: 'Amazon.com.br: Rede https://a.co/d/7', expect: 'https://a.co/d/7' },
  {
    input: 'Baixe o app: https://l.example/x Rede https://l.example/7',
    expect: 'https://l.example/7',
  },
  {
    input: 'https://play.google.com/store/apps/details?id=a https://l.example/7',
    expect: 'https://l.example/7',
  },
  { input: 'https://l.example/app e depois https://l.example/7', expect: 'https://l.example/7' },
  { input: 'escreva para ana.com@example.com.br', expect: 'refuse' },
  { input: 'ana@example.com', expect: 'refuse' },
  { input: 'na loja.Veja lá', expect: 'refuse' },
  { input: '49.90', expect: 'refuse' },
  { input: 'https://', expect: 'refuse' },
])('reads $input', ({ input, expect: link }) => {
  const wanted = link === 'refuse' ? { ok: false, reason: 'notALink' } : { ok: true, value: link };
  expect(parseStoreLink(input)).toEqual(wanted);
});

test('refuses a link too long to store', () => {
  expect(parseStoreLink(`https://loja.example/${'a'.repeat(4000)}`).reason).toBe('tooLong');
});

test('an accepted link can be stored, and saving it again changes nothing', () => {
  const link = fc.oneof(fc.webUrl({ withFragments: true }), fc.domain());
  const noise = fc.string({ maxLength: 3 });
  fc.assert(
    fc.property(noise, link, noise, (...parts) => {
      const parsed = parseStoreLink(parts.join(''));
      if (!parsed.ok) return;
      expect(webLink.safeParse(parsed.value).success).toBe(true);
      expect(parseStoreLink(parsed.value)).toEqual(parsed);
    }),
    { numRuns: 1000 },
  );
});

test('names the host that a link leads to', () => {
  expect(hostOf('https://www.Loja.example/p?x=https://other.example')).toBe('loja.example');
  expect(hostOf('https://loja.example@other.example/')).toBeUndefined();
  expect(hostOf('javascript:alert(1)')).toBeUndefined();
});
