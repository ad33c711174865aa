import { guest } from '../guest/ptBR';
import type { saved as english } from '../en/saved';
import type { Translated } from '../translated';

export const saved: Translated<typeof english> = {
  title: 'Listas salvas',
  subtitle: 'O que seus amigos querem ganhar',
  import: 'Importar lista',
  scan: 'Ler QR code',
  scanList: 'Ler o QR code de uma lista',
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
  asOf: 'Situação em {{date}}. Novidades chegam em um novo link.',
  noGifts: 'Esta lista ainda não tem presentes',
  deleteBody: 'Para recuperar, importe o link de novo.',
  unchanged: 'Nada foi importado',
  notSaved: '“{{name}}” ainda não foi salva',
  full: 'O plano gratuito guarda {{max}} listas salvas. Exclua uma ou assine o Premium.',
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
    edited: 'Mudou: {{names}}',
    progressed: 'Valor pago mudou: {{names}}',
    details: 'Os dados da lista mudaram.',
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
  give: guest.gift.give,
  chipIn: guest.gift.chipIn,
  noPix: guest.pix.none,
};
