import { useMemo } from 'react';
import { repliesIn } from '@/domain/givers/replies/repliesIn';
import type { Verdict } from '@/domain/givers/replies/verdict';
import type { FoundLink } from '@/domain/share/readLink';
import { useBackToList } from '@/hooks/givers/useBackToList';
import { useOneReview } from '@/hooks/givers/useOneReview';
import { useReplyReview } from '@/hooks/givers/useReplyReview';
import { useUndecidedGuard } from '@/hooks/givers/useUndecidedGuard';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import { CardList } from '../ui/CardList';
import { Column } from '../ui/Flex';
import { Notice } from '../ui/Notice';
import { Page } from '../ui/Page';
import { PillButton } from '../ui/PillButton';
import { TopBar } from '../ui/TopBar';
import { Txt } from '../ui/Txt';
import { OtherLinks } from './OtherLinks';
import { RecordedCard } from './RecordedCard';
import { VerdictCard } from './VerdictCard';

/** All the links of a paste together: a verdict for each reply, and one tap that records them. */
export function ReplyReview({ links }: { links: readonly FoundLink[] }) {
  const backToList = useBackToList();
  const { t } = useTexts();
  const allLists = useAppSelector((state) => state.records.lists);
  const replies = useMemo(() => repliesIn(links), [links]);
  const { rows, ready, waiting, recorded, answer, record, undo } = useReplyReview(replies);
  const isFinished = ready.length + waiting === 0;
  useOneReview(isFinished);
  // Once some are recorded, the screen looks done.
  useUndecidedGuard(recorded.length > 0 ? ready.length + waiting : 0);

  const listsOf = (verdicts: readonly Verdict[]) =>
    [...new Set(verdicts.map(({ listId }) => listId))].flatMap((id = '') => allLists[id] ?? []);
  const lists = listsOf(rows.map(({ verdict }) => verdict));
  const [list] = lists;
  const seeList = () => list && backToList(list.id);

  const header = (
    <>
      {lists.length === 1 && <Txt tone="inkSoft">{list?.name}</Txt>}
      {recorded.length > 0 && (
        <RecordedCard
          count={recorded.length}
          lists={listsOf(recorded)}
          onUndo={undo}
          onSeeList={seeList}
        />
      )}
      {list && isFinished && recorded.length === 0 && (
        <Notice
          text={t('givers.replies.nothingNew')}
          action={{ label: t('givers.replies.seeList'), onPress: seeList }}
        />
      )}
      <OtherLinks links={links} />
      {replies.some(({ items }) => items.some(({ amount }) => amount)) && !isFinished && (
        <Txt kind="caption" tone="inkHint">
          {t('givers.replies.noProof')}
        </Txt>
      )}
    </>
  );

  const footer = (
    <Column gap="tight">
      {waiting > 0 && (
        <Txt kind="note" tone="amber" center>
          {t('givers.replies.waiting', { count: waiting })}
        </Txt>
      )}
      {ready.length > 0 && (
        <PillButton label={t('givers.replies.record', { count: ready.length })} onPress={record} />
      )}
    </Column>
  );

  return (
    <Page footer={isFinished ? undefined : footer}>
      <TopBar
        title={
          replies.length > 0
            ? t('givers.replies.title', { count: replies.length })
            : t('givers.replies.linksTitle')
        }
      />
      <CardList
        // Starts from the top again, where what was recorded is told.
        key={recorded.length}
        items={rows}
        keyOf={({ verdict }) => String(verdict.index)}
        render={(row) => (
          <VerdictCard
            {...row}
            listName={lists.length > 1 ? allLists[row.verdict.listId ?? '']?.name : undefined}
            onAnswer={answer}
          />
        )}
        header={header}
      />
    </Page>
  );
}
