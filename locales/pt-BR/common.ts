import { guest } from '../guest/ptBR';
import type { common as english } from '../en/common';
import type { Translated } from '../translated';

export const common: Translated<typeof english> = {
  appName: 'Lista de Presentes',
  back: 'Voltar',
  close: guest.close,
  cancel: 'Cancelar',
  save: 'Salvar',
  edit: 'Editar',
  delete: 'Excluir',
  undo: 'Desfazer',
  deletedMany: '{{count}} itens excluídos',
  readMore: 'Ler mais',
  readLess: 'Mostrar menos',
  closeSearch: 'Fechar a busca',
  clearSearch: 'Limpar a busca',
  retry: 'Tentar de novo',
  moreActions: 'Mais ações',
  readOnlyTag: 'Somente leitura',
  seePremium: 'Ver o Premium',
  today: 'É hoje',
  inDays_one: 'É amanhã',
  inDays_other: 'Faltam {{count}} dias',
  daysAgo_one: 'Foi ontem',
  daysAgo_other: 'Há {{count}} dias',
  copiedForChat: 'Copiado. É só colar na conversa.',
  copyFailed: 'Não deu para copiar. Selecione o texto e copie.',
  shareFailed: 'Não deu para compartilhar. Tente de novo.',
  openFailed: 'Não deu para abrir este link.',
  refused: {
    readOnly: 'Isto está acima do limite gratuito e não pode ser alterado.',
    invalid: 'Não foi possível salvar. Nada foi alterado.',
    missing: 'Isto foi excluído.',
    changedSince: 'Isto mudou depois, então não foi desfeito.',
    maximum: 'O máximo é {{max}}.',
  },
  readOnly: {
    lists:
      'Somente leitura: o plano gratuito tem {{max}} listas ativas. Arquive ou exclua uma para editar.',
    gifts:
      'Somente leitura: o plano gratuito tem {{max}} presentes por lista. Exclua alguns para editar este.',
    savedLists:
      'Esta lista não recebe atualizações: o plano gratuito tem {{max}} listas salvas. Exclua uma para atualizar.',
    santas:
      'Somente leitura: o plano gratuito tem {{max}} amigo secreto. Exclua outro para editar este.',
    participants: 'Somente leitura: o plano gratuito tem até {{max}} participantes.',
    people:
      'Somente leitura: o plano gratuito tem {{max}} pessoas no planejador. Exclua alguém para editar.',
  },
};
