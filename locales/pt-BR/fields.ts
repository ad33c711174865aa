import type { fields as english } from '../en/fields';
import type { Translated } from '../translated';

export const fields: Translated<typeof english> = {
  required: 'Preencha este campo.',
  tooLong: 'Use no máximo {{max}} caracteres.',
  quantity: 'Digite um número inteiro de 1 a {{max}}.',
  date: 'Escolha uma data válida.',
  chooseDate: 'Escolher data',
  clearDate: 'Remover a data',
  money: {
    notAnAmount: 'Digite só o valor, como 49,90.',
    negative: 'O valor não pode ser negativo.',
    ambiguous: 'A vírgula é de centavos ou de milhar? Escreva como 1,20 ou 1200.',
    tooLarge: 'Esse valor é alto demais.',
    zero: 'O valor precisa ser maior que zero.',
  },
  link: {
    notALink: 'Use um link que comece com http ou https.',
    tooLong: 'Esse link é longo demais.',
  },
  discard: {
    title: 'Descartar alterações?',
    body: 'O que você digitou ainda não foi salvo.',
    confirm: 'Descartar',
    cancel: 'Continuar editando',
  },
};
