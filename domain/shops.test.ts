import { shopNameOf } from './shops';

test.each([
  ['https://www.amazon.com.br/dp/B0AAAA1111', 'Amazon'],
  ['https://a.co/d/7', 'Amazon'],
  ['https://produto.mercadolivre.com.br/MLB-1', 'Mercado Livre'],
  ['https://br.shp.ee/7', 'Shopee'],
  ['https://magazineluiza.onelink.me/7', 'Magalu'],
  ['https://other.onelink.me/7', undefined],
  ['https://amazon.com.br.loja.example/dp/7', undefined],
  ['https://notamazon.com.br/dp/7', undefined],
])('%s is at %s', (link, name) => expect(shopNameOf(link)).toBe(name));
