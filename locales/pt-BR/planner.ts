import type { planner as english } from '../en/planner';
import type { Translated } from '../translated';

export const planner: Translated<typeof english> = {
  title: 'Planejador',
  subtitle: 'Um orçamento para cada pessoa',
  empty: {
    title: 'Quem você vai presentear?',
    body: 'Defina um orçamento por pessoa e veja quanto ainda resta.',
    action: 'Adicionar alguém',
  },
  budget: 'Orçamento',
  spent: 'Gasto',
  remaining: 'Restante',
  overBudget: 'Acima do orçamento',
  noGifts: {
    title: 'Nenhum presente ainda',
    body: 'Anote uma ideia aqui ou escolha em uma lista salva.',
    action: 'Planejar o primeiro',
  },
  planThis: 'Planejar este presente',
  seePlanned: 'Ver no planejador',
  person: {
    add: 'Adicionar pessoa',
    edit: 'Editar pessoa',
    name: 'Nome',
    budgetHint: 'Quanto você pretende gastar com essa pessoa.',
    delete: 'Excluir pessoa',
    deleteTitle: 'Excluir {{name}}?',
    deleteBody: 'Os presentes planejados também serão excluídos. As datas especiais ficam.',
  },
  gift: {
    add: 'Planejar presente',
    edit: 'Editar presente',
    name: 'Nome do presente',
    price: 'Preço',
    person: 'Para quem é?',
    choosePerson: 'Escolha ou adicione uma pessoa.',
    nobodyYet: 'Ainda não tem ninguém no seu planejador.',
    bought: 'Comprado',
    notBought: 'Não comprado',
    boughtHint: 'Só o que foi comprado conta como gasto.',
    takenSince: 'No link mais recente, este já foi escolhido. Se não foi por você, escolha outro.',
    seeAt: 'Ver em {{shop}}',
    markBought: 'Comprado: {{name}}',
    planned: 'Adicionado ao planejador.',
    deleted: 'Excluído: {{name}}',
  },
};
