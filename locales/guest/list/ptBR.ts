import type { ListTexts } from './en';

const gifts = (count: number) => `${count} ${count === 1 ? 'presente' : 'presentes'}`;

export const list: ListTexts = {
  occasions: {
    birthday: 'Aniversário',
    christmas: 'Natal',
    wedding: 'Casamento',
    babyShower: 'Chá de bebê',
    housewarming: 'Chá de casa nova',
    other: 'Lista de desejos',
  },
  listOf: (owner) => `Lista de ${owner}`,
  asOf: (date) => `Atualizada em ${date}. Novidades chegam em um novo link.`,
  byPix: 'Presentear com Pix',
  omitted: {
    intro: 'Este link foi reduzido para caber. Peça a lista completa para ver:',
    notes: 'observações',
    links: 'links das lojas',
    gifts: (count) => `mais ${gifts(count)}`,
  },
  gifts: {
    count: gifts,
    none: 'Esta lista ainda não tem presentes. Peça um novo link mais tarde.',
    noMatch: 'Nenhum presente encontrado.',
    showAll: 'Ver todos os presentes',
    search: 'Buscar presente',
    category: 'Categoria',
    all: 'Todos',
    filters: 'Filtros',
    upTo: (amount) => `Até ${amount}`,
    groupOnly: 'Vaquinhas',
    sort: 'Ordenar',
    orders: { priority: 'Mais desejados', cheapest: 'Menor preço', dearest: 'Maior preço' },
  },
  gift: {
    priorities: { high: 'Prioridade alta', medium: 'Prioridade média', low: 'Prioridade baixa' },
    taken: 'Já escolhido',
    funded: 'Meta atingida',
    yours: 'Você vai dar',
    stillWanted: (left, total) => `${left === 1 ? 'Falta' : 'Faltam'} ${left} de ${total}`,
    each: 'cada',
    shares: (count, amount) => `${count} ${count === 1 ? 'cota' : 'cotas'} de ${amount}`,
    searchProduct: 'Buscar este produto',
    store: 'Ver em',
    give: 'Vou dar este',
    chipIn: 'Contribuir',
    change: 'Ver ou mudar',
    progress: 'Pago até agora',
    paidOf: (paid, goal) => `${paid} de ${goal}`,
  },
};
