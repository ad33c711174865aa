import type { lock as english } from '../en/lock';
import type { Translated } from '../translated';

export const lock: Translated<typeof english> = {
  title: 'Bloqueio por PIN',
  on: 'Ativado',
  off: 'Desativado',
  about:
    'Pede o seu PIN ao abrir o app e depois de um minuto em segundo plano. Também esconde o app das capturas de tela e da lista de apps recentes.',
  warning:
    'Se você esquecer o PIN, a única saída é apagar tudo e restaurar um backup. Exporte um antes.',
  turnOn: 'Criar um PIN',
  change: 'Alterar o PIN',
  turnOff: 'Desativar o bloqueio',
  enter: 'Digite o seu PIN',
  current: 'Digite o PIN atual',
  choose: 'Escolha de 4 a 6 dígitos',
  repeat: 'Repita o novo PIN',
  mismatch: 'Os PINs ficaram diferentes. Escolha de novo.',
  saved: 'PIN salvo',
  removed: 'Bloqueio desativado',
  notSaved: 'Não deu para salvar. O bloqueio continua como estava.',
  ok: 'Confirmar',
  deleteDigit: 'Apagar um dígito',
  typed_one: '1 dígito digitado',
  typed_other: '{{count}} dígitos digitados',
  wrong_one: 'PIN incorreto. Resta 1 tentativa.',
  wrong_other: 'PIN incorreto. Restam {{count}} tentativas.',
  blocked: 'Muitas tentativas. Aguarde {{seconds}} s.',
  forgot: {
    action: 'Esqueci o PIN',
    title: 'Não dá para recuperar o PIN',
    body: 'A única saída é apagar tudo o que está no app. Depois, você pode restaurar um backup em Mais. Sua assinatura Premium continua.',
    erase: 'Apagar tudo',
  },
  erase: {
    title: 'Apagar tudo?',
    body: 'Todas as listas, fotos e outros registros deste celular serão apagados, junto com o PIN. Não dá para desfazer.',
    confirm: 'Sim, apagar tudo',
  },
  unreadable: {
    title: 'O bloqueio não abriu',
    body: 'Não deu para ler o armazenamento seguro do celular. Tente de novo ou reinicie o aparelho.',
    wayOut: 'Continua sem abrir',
  },
};
