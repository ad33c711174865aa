import type { payments as english } from '../en/payments';
import type { Translated } from '../translated';

export const payments: Translated<typeof english> = {
  title: 'Vaquinhas',
  contributions: 'Contribuições',
  form: {
    title: 'Pix (opcional)',
    intro: 'Os convidados pagam direto para você, sem taxa.',
    key: 'Chave Pix',
    keyHint: 'CPF, CNPJ, celular, e-mail ou chave aleatória. Ou cole um Pix copia e cola seu.',
    whichKind: 'Esses números servem para os dois. Qual é a sua chave?',
    useLast: 'Usar {{key}}',
    pixName: 'Nome do titular',
    pixCity: 'Cidade',
    bankShows: 'No banco vai aparecer: {{text}}',
    pixNameRequired: 'O código Pix precisa do nome do titular, em letras.',
    pixCityRequired: 'O código Pix precisa da cidade, em letras.',
  },
  kinds: {
    cpf: 'CPF',
    cnpj: 'CNPJ',
    phone: 'Celular',
    email: 'E-mail',
    evp: 'Chave aleatória',
  },
  keyErrors: {
    empty: 'Digite a chave ou limpe o campo.',
    unrecognized: 'Isto não é um CPF, CNPJ, celular, e-mail nem chave aleatória.',
    cpfCheckDigits: 'Este CPF não é válido. Confira os números.',
    cnpjCheckDigits: 'Este CNPJ não é válido. Confira os caracteres.',
    phoneNotBrazilian: 'Use um celular do Brasil (+55).',
    phoneMissingAreaCode: 'Falta o DDD.',
    phoneBadAreaCode: 'Esse DDD não existe.',
    phoneNotMobile: 'Use um celular: o DDD e nove números, começando por 9.',
    emailFormat: 'Este e-mail não vale como chave Pix.',
    emailTooLong: 'A chave de e-mail tem no máximo 77 caracteres.',
    ambiguous: 'Escolha abaixo: CPF ou celular.',
  },
  codeErrors: {
    damaged: 'Este código Pix está incompleto. Copie de novo.',
    dynamic: 'Este código Pix é de uma cobrança e não traz a chave. Digite a sua chave.',
    badKey: 'A chave deste código Pix não é válida.',
  },
};
