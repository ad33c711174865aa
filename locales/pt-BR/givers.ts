import type { givers as english } from '../en/givers';
import type { Translated } from '../translated';
import { replies } from './replies';

export const givers: Translated<typeof english> = {
  title: 'Quem dá o quê',
  paste: 'Colar respostas',
  pasteHint: 'Selecione as mensagens na conversa, copie todas e cole aqui.',
  read: 'Ler as respostas',
  pasteAndRead: 'Colar e ler',
  replies,
  empty: {
    title: 'Ninguém escolheu presente ainda',
    body: 'Cole as respostas dos convidados, ou abra um presente e marque como já escolhido.',
  },
  totals: {
    gifts: 'Presentes recebidos: {{received}} de {{given}}',
    money: 'Pago: {{paid}} de {{total}}',
    thanks: 'Agradecimentos: {{thanked}} de {{people}}',
  },
  search: 'Buscar pessoa ou presente',
  noMatch: 'Ninguém encontrado.',
  unnamed: 'Sem nome',
  addName: 'Toque para dizer quem vai dar',
  and: '{{first}} e {{last}}',
  wholeList: '{{amount}} em dinheiro',
  received: 'Recebido',
  notReceived: 'Ainda não recebido',
  receivedOf: 'Recebido: {{what}}, de {{name}}',
  paidOf: 'Pago: {{what}}, de {{name}}',
  thanked: 'Já agradeci',
  thankedOf: 'Já agradeci a {{name}}',
  thanks: {
    action: 'Agradecer',
    title: 'Agradecer a {{name}}',
    message: 'Oi, {{name}}! Agradeço de coração o seu presente: {{gifts}}. Que carinho! 💝',
    towards: 'a ajuda para {{gift}}',
    money: 'o Pix',
  },
  send: 'Enviar',
  status: {
    action: 'O que falta',
    wanted: 'Ainda falta:',
    toGo: 'Faltam {{amount}}',
    more: 'e mais {{count}}',
    choose: 'Escolha o seu e me avise por aqui:',
    complete: 'Todos os presentes já foram escolhidos. Valeu, pessoal!',
    hint: 'O link atual da lista vai junto, sem o nome de ninguém.',
  },
  rename: {
    title: 'Mudar o nome de {{name}}',
    hint: 'Se usar o nome de outra pessoa da lista, as duas viram uma só.',
    done: 'Nome alterado',
  },
  entry: {
    title: 'Quem vai dar',
    add: 'Adicionar quem vai dar',
    name: 'Nome',
    nameHint: 'Opcional. Só você vê.',
    quantity: 'Quantidade',
    remove: 'Remover deste presente',
    removed: 'Anotação removida',
    gives: 'Vai dar {{units}}',
    all: 'Ver todas as {{count}} pessoas',
  },
  surplus: {
    tag: '{{count}} a mais do que você pediu',
    title: 'Mais do que você pediu?',
    body: 'Você quer {{wanted}} de “{{name}}”, e vai ganhar {{given}}. Ninguém é removido.',
    confirm: 'Salvar mesmo assim',
  },
  deletion: {
    title: 'Excluir “{{name}}”?',
    paid: '{{amount}} já pagos',
    pledged: '{{amount}} a pagar',
    money:
      'Este presente tem {{money}}, de {{names}}. Essas anotações são excluídas junto com ele.',
  },
};
