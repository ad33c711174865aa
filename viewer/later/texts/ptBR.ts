import { giving } from '../../../locales/guest/giving/ptBR';
import type { LaterTexts } from './en';

export const ptBR: LaterTexts = {
  ...giving,
  pixFor: (choice) => `Ver o Pix: ${choice}`,
  notInLink: 'Esse presente não está neste link',
  askForLink: 'Ele pode ter saído da lista. Escolha outro, ou peça um novo link.',
  seen: {
    older: 'Este link é antigo: você já abriu um mais novo desta lista.',
    openNewer: 'Abrir a lista mais nova',
    otherKey: 'O mais novo tem outra chave Pix, por isso não aparece aqui.',
    keyDiffers: (owner) =>
      `Este link e o que você abriu antes não têm a mesma chave Pix. Um link pode ser falsificado: antes de pagar, confirme com ${owner ?? 'quem fez a lista'}.`,
    trust: 'Já confirmei a chave',
  },
  notKept: 'Este navegador não vai guardar suas escolhas depois que você sair da página.',
  forget: {
    ask: 'Apagar meus dados deste navegador',
    warning:
      'Isso apaga seu nome, o idioma, as escolhas e os links abertos, de todas as listas. Uma mensagem já enviada continua valendo, e não dá mais para mudá-la por aqui.',
    confirm: 'Apagar tudo',
    cancel: 'Cancelar',
    done: 'Dados apagados.',
  },
  reply: {
    title: (guest) => `Resposta de ${guest}`,
    giving: 'Vai dar',
    nothing: 'Não vai mais dar o que tinha escolhido.',
    explain:
      'A lista é sua? Abra esta resposta no app para anotar. Se não for, encaminhe a quem fez a lista.',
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
  privacy: 'A lista está dentro do link. Suas escolhas ficam neste navegador até você enviar.',
};
