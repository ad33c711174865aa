import type { dates as english } from '../en/dates';
import type { Translated } from '../translated';

export const dates: Translated<typeof english> = {
  title: 'Datas especiais',
  entry: 'Receba um aviso antes de cada uma',
  add: 'Nova data',
  edit: 'Editar data',
  deleted: 'Data excluída: {{title}}',
  empty: {
    title: 'Não esqueça nenhuma data',
    body: 'Anote aniversários e comemorações e receba um aviso a tempo de comprar o presente.',
    action: 'Adicionar data',
  },
  name: 'Título',
  namePlaceholder: 'Aniversário da mãe',
  date: 'Data',
  yearly: 'Repete todo ano',
  yearlyTag: 'Todo ano',
  notice: 'Dias de antecedência',
  noticeHint: 'De 0 (no próprio dia) a {{max}}. O lembrete chega às 9h.',
  noticeRange: 'Digite um número inteiro de 0 a {{max}}.',
  link: 'Vincular pessoa ou lista',
  person: 'Pessoa',
  noPerson: 'Ninguém',
  list: 'Lista',
  noList: 'Nenhuma',
  reminds: 'Lembrete em {{date}}, às 9h',
  wouldRemind: 'O lembrete seria em {{date}}, às 9h',
  noReminder: 'Sem lembrete: o horário já passou',
  reminder: {
    untitled: 'Data especial',
    when_zero: 'Hoje, {{date}}',
    when_one: 'Amanhã, {{date}}',
    when_other: 'Em {{count}} dias, {{date}}',
  },
  banner: {
    undetermined: 'Os lembretes estão desligados até você permitir as notificações.',
    denied:
      'Os lembretes estão desligados porque as notificações não foram permitidas. Suas datas continuam salvas.',
    failed: 'O celular não aceitou alguns lembretes. Suas datas continuam salvas.',
    unavailable:
      'Os lembretes só funcionam no app do celular. No navegador, as datas ficam salvas, mas sem aviso.',
  },
  turnOn: 'Permitir notificações',
  openSettings: 'Abrir configurações',
  settingsFailed: 'Não deu para abrir as configurações.',
};
