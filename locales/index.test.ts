import { languageFor, translatorFor } from '.';
import { en } from './en';
import { ptBR } from './pt-BR';

const entries = (texts, path = '') =>
  typeof texts === 'string'
    ? [[path, texts]]
    : Object.entries(texts).flatMap(([key, value]) => entries(value, `${path}.${key}`));
const placeholders = (texts) =>
  Object.fromEntries(
    entries(texts).map(([path, text]) => [path, [...new Set(text.match(/{{\w+}}/g))].sort()]),
  );

test('each translation fills in the same values', () => {
  expect(placeholders(ptBR)).toEqual(placeholders(en));
});

test('plurals work without Intl.PluralRules', () => {
  const { t } = translatorFor('pt-BR');
  expect([0, 1, 2].map((count) => t('lists.giftCount', { count }))).toEqual([
    'Nenhum presente',
    '1 presente',
    '2 presentes',
  ]);
  expect(t('payments.split.count', { count: 0 })).toBe('0 pessoas');
});

test.each([`TV 50" d'água <b>`, '{{gift}}', '$t(common.save)', '$& $1'])(
  'the name %s stays as typed',
  (name) => {
    expect(translatorFor('en').t('santa.exclusion.oneWay', { giver: name, receiver: 'Bia' })).toBe(
      `${name} must not give to Bia`,
    );
  },
);

test.each([
  [['pt'], 'pt-BR'],
  [['es', 'pt', 'en'], 'pt-BR'],
  [['en', 'pt'], 'en'],
  [['de', null], 'en'],
])('a phone set to %j gets %s', (codes, language) => {
  expect(languageFor(codes.map((languageCode) => ({ languageCode })))).toBe(language);
});
