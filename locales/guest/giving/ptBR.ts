import type { GivingTexts } from './en';

// No article before a name, whose gender we don't know: the "a" in "avisar a" is a preposition.
const who = (owner?: string) => owner ?? 'quem fez a lista';
const toWhom = (owner?: string) => (owner ? `a ${owner}` : 'quem fez a lista');

export const giving: GivingTexts = {
  choose: {
    quantity: 'Quantidade',
    shares: 'Quantas cotas',
    fewer: 'Diminuir',
    more: 'Aumentar',
    otherAmount: 'Outro valor',
    how: 'Como presentear',
    buy: 'Vou comprar',
    sendValue: 'Dar o valor por Pix',
    keep: 'Escolher mais presentes',
    tooMany: 'Cabem até 100 presentes em uma mensagem. Desista de um para escolher outro.',
    missing: (amount, date) => `Em ${date}, ainda faltavam ${amount}.`,
  },
  amount: {
    label: 'Valor',
    any: 'Qualquer valor',
    remaining: 'Tudo o que falta',
    over: 'Esse valor é maior do que o que faltava.',
    needed: 'Escolha ou digite um valor.',
    refusals: {
      notAnAmount: 'Digite um valor, como 50,00.',
      negative: 'O valor não pode ser negativo.',
      ambiguous: 'Use vírgula só antes dos centavos: 1.200,00 ou 1,20.',
      tooLarge: 'Esse valor é alto demais para um Pix.',
    },
  },
  pix: {
    premiumIntro: 'Contribua com qualquer valor para a lista toda.',
    copy: 'Copiar código Pix',
    copyFor: (amount) => `Copiar Pix de ${amount}`,
    show: 'Ver o QR code e o código',
    paste: 'No app do seu banco, escolha “Pix Copia e Cola” e cole o código.',
    open: 'Você digita o valor no banco.',
    scan: 'Ou escaneie com outro celular',
    qr: 'QR code do Pix',
    check: 'Antes de pagar, confira se o banco mostra',
    kinds: { cpf: 'CPF', cnpj: 'CNPJ', phone: 'Celular', email: 'E-mail', evp: 'Chave aleatória' },
    none: 'Esta lista não tem chave Pix. Pergunte a quem fez a lista como pagar.',
  },
  tell: {
    button: (owner) => `Avisar ${toWhom(owner)}`,
    again: 'Enviar de novo',
    reminder: (owner) => `Depois, volte aqui para avisar ${toWhom(owner)}.`,
    name: 'Seu nome',
    nameNeeded: 'Digite seu nome.',
    unsent: 'Quem fez a lista só fica sabendo depois que você enviar.',
    alsoTells: (count) =>
      `A mensagem também leva ${count === 1 ? 'sua outra escolha' : `suas outras ${count} escolhas`}.`,
    outcomes: {
      shared: (owner) => [
        'Enviou a mensagem?',
        `Se ela foi para ${who(owner)}, não precisa avisar mais ninguém. Se não foi, envie de novo.`,
      ],
      copied: (owner) => [
        'Mensagem copiada',
        `Agora cole na sua conversa com ${who(owner)} e envie.`,
      ],
      cancelled: (owner) => [
        'A mensagem não foi enviada',
        `Falta enviar para ${who(owner)}. Sem a mensagem, ninguém fica sabendo.`,
      ],
      refused: (owner) => [
        'Copie a mensagem',
        `Este navegador não deixou copiar. Copie o texto abaixo e envie para ${who(owner)}.`,
      ],
    },
    toBuy: 'A mensagem só avisa: comprar o presente é com você.',
    toPay: 'Avisar não é pagar: se ainda não fez o Pix, faça no app do seu banco.',
    copy: 'Copiar mensagem',
    show: 'Ver a mensagem',
  },
  message: {
    greeting: (guest) => `Oi, aqui é ${guest}! 🎁`,
    giving: 'Vou dar:',
    givingUp: 'Não vou mais dar:',
    givingNothing: 'Não vou mais dar o que tinha escolhido.',
    towards: (amount, gift) => `${amount} para ${gift}`,
    inPlaceOf: (amount, gift) => `${gift} (${amount} por Pix)`,
    wholeList: (amount) => `${amount} por Pix`,
    tap: 'Abra para anotar na sua lista:',
  },
  mine: {
    title: 'Você vai dar',
    none: 'Você ainda não escolheu nada',
    // The owner may be a couple, so no verb here has them as its subject.
    statuses: {
      unsent: (owner) => `Falta avisar ${toWhom(owner)}.`,
      told: (owner) =>
        `Se você enviou a mensagem, a confirmação vem em um novo link de ${who(owner)}.`,
      notRecorded: (owner) => `Ainda não foi anotado por ${who(owner)}. Na dúvida, envie de novo.`,
      inNewerLink: () => 'Para ver se foi anotado, abra a lista mais nova.',
      recorded: (owner) => `Já foi anotado no seu nome por ${who(owner)}.`,
      recounted: (owner, count) => `Anotado por ${who(owner)}, com a quantidade ${count}.`,
      fewer: (_, count) =>
        `Agora só ${count === 1 ? 'falta' : 'faltam'} ${count}. Mude a quantidade.`,
      lost: (owner) =>
        `Parece que ficou com outra pessoa. Fale com ${who(owner)} antes de comprar.`,
      funded: (owner) =>
        `A meta já foi atingida. Se ainda não pagou, fale antes com ${who(owner)}.`,
      gone: (owner) => `Saiu da lista. Fale com ${who(owner)} antes de dar.`,
      withdrawing: (owner) => `Você desistiu. Falta avisar ${toWhom(owner)}.`,
      withdrawn: () => 'Você desistiu. Se não enviou a mensagem, envie de novo.',
    },
    change: 'Mudar',
    pay: 'Pagar ou mudar',
    giveUp: 'Desistir',
    keepAfterAll: 'Vou dar, sim',
  },
  backToList: 'Voltar à lista',
  close: 'Fechar',
  print: 'Imprimir',
};
