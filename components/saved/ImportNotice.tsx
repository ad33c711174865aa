import { useState } from 'react';
import { CHANGE_KINDS } from '@/domain/saved/changes';
import { useTexts } from '@/hooks/useTexts';
import type { ImportNews } from '@/store/commands/saved';
import { Notice } from '../ui/Notice';

const NAMES_AT_FIRST = 5;

/** What importing a link did to the saved list. */
export function ImportNotice({ news }: { news: ImportNews }) {
  const { t } = useTexts();
  const [most, setMost] = useState(NAMES_AT_FIRST);
  const changes = news.kind === 'newer' ? news.changes : undefined;
  const groups = CHANGE_KINDS.flatMap((kind) => {
    const all = changes?.gifts[kind];
    return all ? { kind, names: all.slice(0, most), more: Math.max(all.length - most, 0) } : [];
  });
  const lines = [
    t(`saved.news.${news.kind}`),
    ...groups.map(({ kind, names, more }) =>
      t(`saved.changes.${kind}`, { names: names.join(', ') + (more ? ` (+${more})` : '') }),
    ),
    changes?.details && t('saved.changes.details'),
  ];
  const showAll = { label: t('saved.changes.showAll'), onPress: () => setMost(Infinity) };
  return (
    <Notice
      kind={news.kind === 'older' ? 'warning' : 'success'}
      text={lines.filter(Boolean).join('\n')}
      action={groups.some(({ more }) => more) ? showAll : undefined}
    />
  );
}
