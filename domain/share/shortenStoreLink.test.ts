import { shortenStoreLink } from '.';

test.each([
  [
    'https://www.amazon.com.br/Rede/dp/B0HOZZWXN5/ref=sr_1_4?crid=PI4W&th=1&qid=17&smid=A1ZZ&psc=1',
    'https://www.amazon.com.br/dp/B0HOZZWXN5?th=1&smid=A1ZZ&psc=1',
  ],
  ['https://www.amazon.com/gp/product/857542016X?ref_=x', 'https://www.amazon.com/dp/857542016X'],
  [
    'https://www.mercadolivre.com.br/jogo/p/MLB668?pdp_filters=a#polycard_client=s&wid=MLB42&sid=x',
    'https://www.mercadolivre.com.br/p/MLB668?pdp_filters=a#wid=MLB42',
  ],
  [
    'https://produto.mercadolivre.com.br/MLB-123-vaso-_JM?searchVariation=9#position=3',
    'https://produto.mercadolivre.com.br/MLB-123?searchVariation=9',
  ],
  [
    'https://www.amazon.com.br/sspa/click?ie=UTF8&spc=MTo0OjE3&url=%2FRede-Algod%25C3%25A3o%2Fdp%2FB0HOZZWXN5%2Fref%3Dsr_1_1_sspa%3Fkeywords%3Drede%26sr%3D8-1-spons%26sp_csd%3Dd2lk%26psc%3D1&aref=x',
    'https://www.amazon.com.br/dp/B0HOZZWXN5?psc=1',
  ],
  [
    'https://www.mercadolivre.com.br/rede/up/MLBU77?pdp_filters=item_id:MLB42&matt_tool=1#is_advertising=true&ad_click_id=Zj&wid=MLB42&sid=search',
    'https://www.mercadolivre.com.br/up/MLBU77?pdp_filters=item_id:MLB42#wid=MLB42',
  ],
  ['https://shopee.com.br/Kit-24-i.906.384?sp_atk=e604', 'https://shopee.com.br/product/906/384'],
  [
    'https://loja.example/p?utm_source=x&cor=azul&gclid=1&tamanho=M#fotos',
    'https://loja.example/p?cor=azul&tamanho=M#fotos',
  ],
])('shortens %s', (link, short) => {
  expect(shortenStoreLink(link)).toBe(short);
  expect(shortenStoreLink(short)).toBe(short);
});

test.each([
  'https://a.co/d/hMmXJEr',
  'https://www.amazon.com.br/sspa/click?url=%2FRede%2Fdp%2FB0HOZZWXN5%E',
  'https://www.amazon.com.br/s?keywords=rede',
  'https://amazon.com.br.loja.example/Rede/dp/B0HOZZWXN5',
  'https://loja.example/p?type=220v&position=2&ref=A7&q=a%20b+c',
  'https://loja.example/#/produto/7?cor=azul',
])('leaves %s as it is', (link) => {
  expect(shortenStoreLink(link)).toBe(link);
});
