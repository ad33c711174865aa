import { CHANGE_KINDS } from '@/domain/saved/changes';
import { useTexts } from '@/hooks/useTexts';
import type { ImportNews } from '@/store/commands/saved';
import { Notice } from '../ui/Notice';

const NAMES_SHOWN = 5;

/** What importing a link did to the saved list. */
export function ImportNotice({ news }: { news: ImportNews }) {
  const { t } = useTexts();
  const lines: string[] = [t(`saved.news.${news.kind}`)];
  if (news.kind === 'newer') {
    for (const kind of CHANGE_KINDS) {
      const all = news.changes[kind];
      const rest = all.length > NAMES_SHOWN ? ` (+${all.length - NAMES_SHOWN})` : '';
      const names = all.slice(0, NAMES_SHOWN).join(', ') + rest;
      if (names) lines.push(t(`saved.changes.${kind}`, { names }));
    }
    if (news.changes.details) lines.push(t('saved.changes.details'));
  }
  return <Notice kind={news.kind === 'older' ? 'warning' : 'success'} text={lines.join('\n')} />;
}
