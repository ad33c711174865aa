import { decodeShareLink } from '../domain/share';
import { aPerson, aPlannedGift, aSpecialDate } from '../testing/plannerRecords';
import { aContribution, aGift, aList, aSavedList, PIX } from '../testing/records';
import { aSecretSanta } from '../testing/santaRecords';
import { button, expectAccessible, openApp, openTab } from './support/app';
import { linkTo, OWNER } from './support/share';
import { test } from './support/test';

const LONG = 'Maria Eduarda de Albuquerque Figueiredo Vasconcelos';

async function longNames(isPremium) {
  const list = aList({
    name: `Casamento de ${LONG}`,
    eventDate: '2031-09-18',
    description: LONG,
    ...PIX,
    version: 2,
    sharedVersion: 1,
  });
  const gift = aGift(list, {
    name: 'Geladeira FrostFreeInverterDuplexInoxComDispenser 480 litros',
    price: 123_456_789,
    groupGoal: 123_456_789,
    store: LONG,
    category: 'Eletrodomésticos de cozinha',
    link: 'https://eletrodomesticos.loja.example/p/7',
    barcode: '7891000315507',
    notes: LONG,
  });
  const contributions = ['paid', 'pledged'].map((status) =>
    aContribution(gift, { contributor: LONG, amount: 1_234_567, status }),
  );
  const link = linkTo(list, [gift], contributions, { ownerName: LONG, premium: isPremium });
  const person = aPerson({ name: LONG });
  return {
    lists: [list, aList({ name: LONG, eventDate: '2031-12-25' })],
    gifts: [gift],
    contributions,
    savedLists: [aSavedList(decodeShareLink(link).value)],
    ...(await aSecretSanta([LONG, 'Bia', 'Caio'], { excluded: [[LONG, 'Bia']] })),
    people: [person],
    plannedGifts: [aPlannedGift(person, { name: gift.name, price: 1_234_567, bought: true })],
    specialDates: [aSpecialDate({ title: `Aniversário de ${LONG}` })],
    preferences: OWNER,
    isPremium,
  };
}

/** Each string or pattern is a button to press, `tab` a tab; the screen is checked after each. */
const tab = (name) => ({ tab: name });
const TOURS = {
  lists: [
    tab('Listas'),
    /^Casamento/,
    'Mais ações',
    'Editar lista',
    'Voltar',
    /Geladeira/,
    'Editar',
    'Adicionar foto',
  ],
  selecting: [
    /^Casamento/,
    'Mais ações',
    'Selecionar presentes',
    'Marcar todos',
    'Categoria',
    'Fechar',
    'Mover',
    'Nova lista',
  ],
  givers: [
    /^Casamento/,
    'Colar respostas',
    'Fechar',
    'Quem dá o quê',
    /^Agradecer/,
    'Fechar',
    'O que falta',
  ],
  filling: [
    /^Casamento/,
    'Colar uma lista',
    'Voltar',
    'Escanear produtos',
    'Voltar',
    /^Vaquinhas/,
    'Avisar o grupo',
  ],
  sharing: [/^Casamento/, 'Compartilhar', tab('Texto'), tab('Imagem'), tab('QR code')],
  payments: [
    /^Casamento/,
    /^Vaquinhas/,
    'Código Pix',
    'Fechar',
    'Anotar',
    'Voltar',
    'Dividir',
    'Voltar',
    tab('Quem pagou'),
    /^Lembrar/,
  ],
  saved: [tab('Salvas'), 'Importar lista', 'Fechar', /Importada em/, /Geladeira/, 'Contribuir'],
  others: [
    tab('Amigo secreto'),
    /Natal/,
    'Voltar',
    tab('Planejador'),
    /Maria Eduarda.*R\$/,
    'Voltar',
    /Datas especiais/,
    'Voltar',
    tab('Mais'),
    /Premium/,
  ],
};

for (const [width, colorScheme, isPremium, reducedMotion] of [
  [320, 'dark', false, 'no-preference'],
  [430, 'light', true, 'reduce'],
]) {
  test.describe(`${width} wide, ${colorScheme}, in Portuguese, with long names`, () => {
    test.use({
      viewport: { width, height: width * 2 },
      colorScheme,
      locale: 'pt-BR',
      contextOptions: { reducedMotion },
    });
    for (const [name, steps] of Object.entries(TOURS)) {
      test(`the ${name} screens fit and pass axe`, async ({ page }, info) => {
        await openApp(page, await longNames(isPremium));
        for (const [index, step] of steps.entries()) {
          await (step.tab ? openTab(page, step.tab) : button(page, step).first().click());
          if (step === 'Voltar' || step === 'Fechar') continue;
          await expectAccessible(page);
          await page.screenshot({ path: info.outputPath(`${index}.png`) });
        }
      });
    }
  });
}
