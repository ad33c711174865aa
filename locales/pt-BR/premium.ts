import type { premium as english } from '../en/premium';
import type { Translated } from '../translated';

export const premium: Translated<typeof english> = {
  title: 'Premium',
  pitch: 'Espaço para todas as festas',
  active: 'O Premium está ativo',
  limit: {
    lists: 'O plano gratuito tem até {{max}} listas ativas',
    gifts: 'O plano gratuito tem até {{max}} presentes por lista',
    savedLists: 'O plano gratuito tem até {{max}} listas salvas',
    santas: 'O plano gratuito tem {{max}} amigo secreto',
    participants: 'O plano gratuito tem até {{max}} participantes',
    people: 'O plano gratuito tem até {{max}} pessoas no planejador',
  },
  benefits: {
    lists: 'Listas, presentes e listas salvas sem limite',
    santa: 'Amigos secretos com até {{max}} pessoas',
    planner: 'Quantas pessoas quiser no planejador',
    pix: 'Presentes em dinheiro, por Pix, nas suas listas',
    ads: 'Sem anúncios',
  },
  plans: 'Planos',
  plan: {
    annual: {
      name: 'Anual',
      price: '{{price}} por ano',
    },
    monthly: {
      name: 'Mensal',
      price: '{{price}} por mês',
    },
  },
  subscribe: 'Assinar',
  restore: 'Restaurar compras',
  manage: 'Gerenciar assinatura',
  continue: 'Continuar',
  renewal:
    'A assinatura é renovada automaticamente até você cancelar. Cancele em Assinaturas, na sua loja de aplicativos, até 24 horas antes da renovação. Se ela acabar, nada é apagado.',
  waiting: 'Aguardando a loja…',
  timedOut: 'A loja está demorando. Se a compra for concluída depois, ela vale do mesmo jeito.',
  reply: {
    active: 'Sua assinatura foi restaurada.',
    pending: 'O pagamento está pendente. O Premium começa assim que a loja confirmar.',
    cancelled: 'Cancelado. Nada foi cobrado.',
    none: 'Esta conta da loja não tem assinatura ativa.',
    offline: 'É preciso estar conectado à internet',
    unavailable: 'A loja não está disponível. Confira se você entrou na sua conta.',
    onHold:
      'Sua assinatura está pausada ou com um problema no pagamento. Resolva no Google Play, em Assinaturas.',
    refused: 'A loja não conseguiu concluir.',
  },
  ended:
    'O Premium acabou. Nada foi apagado, mas o que passa dos limites gratuitos fica só para leitura.',
  understood: 'Entendi',
  test: {
    notice: 'Compra de teste: nada é cobrado nesta versão.',
    subscribe: 'Assinar (teste)',
    end: 'Encerrar a assinatura de teste',
  },
  ad: {
    placeholder: 'Publicidade',
    remove: 'Remover anúncios',
  },
};
