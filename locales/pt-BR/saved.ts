import { guest } from '../guest/ptBR';
import type { saved as english } from '../en/saved';
import type { Translated } from '../translated';

export const saved: Translated<typeof english> = {
  title: 'Listas salvas',
  subtitle: 'O que seus amigos querem ganhar',
  import: 'Importar lista',
  scan: 'Ler QR code',
  empty: {
    title: 'Guarde aqui as listas dos amigos',
    body: 'Cole o link que você recebeu ou leia o QR code.',
    action: 'Colar um link',
  },
  paste: {
    label: 'Link ou mensagem',
    hint: 'Pode colar a mensagem inteira.',
    paste: 'Colar',
    open: 'Importar',
  },
  listOf: guest.listOf('{{name}}'),
  unsigned: 'Lista recebida',
  importedOn: 'Importada em {{date}}',
  giftGone: 'Esse link é de um presente que não está nesta lista. Ele pode ter sido removido.',
  searchHint: 'Nome, categoria ou loja',
  noGifts: 'Esta lista ainda não tem presentes',
  deleteBody: 'Para recuperar, importe o link de novo.',
  deleteGiving:
    'O que você escolheu dar também some deste celular. Quem fez a lista não fica sabendo e continua contando com o que você avisou.',
  unchanged: 'Nada foi importado',
  notSaved: '“{{name}}” ainda não foi salva',
  notUpdated: '“{{name}}” ainda não foi atualizada',
  full: 'O plano gratuito guarda {{max}} listas salvas. No Premium, não há limite.',
  makeRoom: 'Ou exclua uma lista para abrir espaço',
  deleteNamed: 'Excluir “{{name}}”',
  own: 'Esse link é da sua própria lista.',
  linkErrors: {
    notALink:
      'Não há link de lista neste texto. Copie o link inteiro, com tudo o que vem depois do #.',
    incomplete: 'Este link está incompleto. Copie o link inteiro ou peça de novo.',
    damaged: 'Este link está incompleto ou foi alterado. Peça de novo.',
    newer: 'Este link é de uma versão mais nova do app. Atualize o app para abrir.',
    tooLarge: 'Esta lista é grande demais para abrir.',
  },
  news: {
    added: 'Lista salva.',
    newer: 'Lista atualizada.',
    fuller: 'Lista completada com o que faltava no link reduzido.',
    same: 'Esta lista já está atualizada.',
    older: 'Esse link é mais antigo que a sua cópia e foi ignorado.',
  },
  changes: {
    added: 'Entrou: {{names}}',
    removed: 'Saiu: {{names}}',
    taken: 'Já escolhido: {{names}}',
    freed: 'Disponível de novo: {{names}}',
    counted: 'Mudou quantos faltam: {{names}}',
    repriced: 'Novo preço: {{names}}',
    edited: 'Mudou: {{names}}',
    progressed: 'Valor pago mudou: {{names}}',
    details: 'Os dados da lista mudaram.',
    showAll: 'Ver todas as mudanças',
  },
  pixChange: {
    title: 'Este link muda a chave Pix de “{{name}}”',
    warning:
      'Qualquer pessoa com o link pode falsificar uma atualização. Confirme com quem fez a lista antes de aceitar.',
    old: 'Chave salva',
    new: 'Chave nova',
    none: 'Sem chave',
    keep: 'Manter a cópia salva',
    accept: 'Aceitar a atualização',
  },
  pixOf: 'Faça um Pix de {{amount}}.',
  pixIfUnpaid: 'Se ainda não pagou, faça um Pix de {{amount}}.',
};
