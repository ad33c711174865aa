import { guest } from '../../locales/guest/ptBR';
import type { Texts } from './en';

export const ptBR: Texts = {
  ...guest,
  languageName: 'Português',
  daysToGo: (days) => (days === 1 ? 'dia até' : 'dias até'),
  today: 'É hoje!',
  asOf: (date) => `Atualizada em ${date}. Novidades chegam em um novo link.`,
  reply: {
    title: 'Resposta a uma lista de presentes',
    giving: 'vai dar',
    pledging: (amount) => `vai contribuir com ${amount} para`,
    explain:
      'A lista é sua? Abra esta resposta no app para confirmar. Se não for, encaminhe a quem fez a lista.',
    noProof: 'Uma resposta não é comprovante de pagamento: confira o extrato do banco.',
  },
  app: {
    keep: 'Guarde esta lista',
    open: 'Abrir no app',
    copy: 'Copiar link',
    paste: 'Se o app não abrir, copie o link e cole na aba Salvas do app.',
  },
  problems: {
    empty: ['Não há lista neste link', 'Abra o link inteiro que você recebeu, ou peça de novo.'],
    incomplete: [
      'Este link está incompleto',
      'Ele foi cortado no caminho. Copie o link inteiro da mensagem, ou peça de novo.',
    ],
    damaged: [
      'Este link está danificado',
      'Parte dele foi alterada no caminho. Peça o link de novo.',
    ],
    newer: [
      'Este link é de uma versão mais nova',
      'Esta página ainda não consegue abri-lo. Recarregue, ou use a versão mais recente do app.',
    ],
    tooLarge: [
      'Esta lista é grande demais para abrir',
      'Peça a lista em texto, ou uma lista menor.',
    ],
  },
  copied: 'Copiado',
  copyRefused: 'Não deu para copiar. O texto está selecionado: copie manualmente.',
  privacy: 'A lista está dentro do link. Esta página não envia nada a ninguém.',
};
