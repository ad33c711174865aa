import type { shell as english } from '../en/shell';
import type { Translated } from '../translated';

export const shell: Translated<typeof english> = {
  tabs: {
    Lists: 'Listas',
    Saved: 'Salvas',
    Santa: 'Amigo secreto',
    Planner: 'Planejador',
    More: 'Mais',
  },
  saveFailed:
    'Suas últimas alterações ainda não foram salvas. Libere espaço antes de fechar o app.',
  crash: {
    title: 'Algo deu errado',
    body: 'Seus dados salvos estão seguros.',
  },
  otherTab: {
    title: 'Aberto em outra aba',
    body: 'O app funciona em uma aba por vez, para nada ser sobrescrito.',
    resume: 'Usar aqui',
  },
  recovery: {
    title: 'Seus dados não abriram',
    unreadable: 'Não foi possível ler o armazenamento do celular. Nada foi alterado.',
    corrupt: 'Os dados salvos estão danificados. Nada foi alterado.',
    newer:
      'Eles foram salvos por uma versão mais nova do app. Atualize o app para abrir. Nada foi alterado.',
    exportRaw: 'Exportar os dados brutos',
    useLastGoodCopy: 'Usar a última cópia boa',
    copyOf: 'Essa cópia é de {{date}}.',
    useLastGoodCopyWarning:
      'O que mudou depois dessa cópia será perdido. Exporte os dados brutos antes, se puder precisar deles.',
    erase: 'Apagar e recomeçar',
    eraseWarning: 'Todas as listas, fotos e outros registros deste celular serão apagados.',
    failed: 'Não deu certo. Confira o espaço livre e tente de novo.',
    usedLastGoodCopy:
      'O celular perdeu os dados e a última cópia boa foi restaurada. Confira suas alterações mais recentes.',
  },
};
