import { hostOf } from './storeLink';

/** Each shop's name, then its domains: a bare word stands for `word.com` and `word.com.br`. */
const SHOPS = [
  'Amazon:amazon a.co amzn.to amzn.eu amzn',
  'Mercado Livre:mercadolivre mercadolibre meli.la',
  'Magalu:magazineluiza magalu magazinevoce maga.lu magazineluiza.onelink.me',
  'Shopee:shopee shp.ee shope.ee',
  'Americanas:americanas',
  'Casas Bahia:casasbahia',
  'Ponto:pontofrio',
  'AliExpress:aliexpress',
  'Shein:shein shein.top',
  'Temu:temu temu.to',
  'Carrefour:carrefour',
  'KaBuM!:kabum',
  'Fast Shop:fastshop',
  'Havan:havan',
  'Netshoes:netshoes',
  'Centauro:centauro',
  'Decathlon:decathlon',
  'Dafiti:dafiti',
  'Renner:lojasrenner',
  'Riachuelo:riachuelo',
  'C&A:cea',
  'Camicado:camicado',
  'Tok&Stok:tokstok',
  'MadeiraMadeira:madeiramadeira',
  'Leroy Merlin:leroymerlin',
  'Tramontina:tramontina',
  'Ri Happy:rihappy',
  'PBKids:pbkids',
  'O Boticário:boticario',
  'Natura:natura',
  'Sephora:sephora',
  'Drogasil:drogasil',
  'Droga Raia:drogaraia',
  'Elo7:elo7',
  'Estante Virtual:estantevirtual',
].map((shop) => shop.split(':') as [name: string, domains: string]);

const NAME_BY_DOMAIN = new Map(
  SHOPS.flatMap(([name, domains]) =>
    domains
      .split(' ')
      .flatMap((word) => (word.includes('.') ? word : [`${word}.com`, `${word}.com.br`]))
      .map((domain) => [domain, name] as const),
  ),
);

/** The name of the well-known shop that a link leads to. `amazon.com.br.b.example` is none. */
export function shopNameOf(link: string): string | undefined {
  const labels = hostOf(link)?.split('.') ?? [];
  return (
    NAME_BY_DOMAIN.get(labels.slice(-3).join('.')) ?? NAME_BY_DOMAIN.get(labels.slice(-2).join('.'))
  );
}

const NAMES = SHOPS.map(([name]) => name.toLowerCase());

/** Whether the text is just a well-known shop's name. Brands that run a shop do not count. */
export const isShopName = (text: string) =>
  NAMES.includes(text.toLowerCase()) && !/^(?:tramontina|natura|o boticário|ponto)$/i.test(text);
