import { useMemo, useState } from 'react';
import type { Line, Review, Use } from '@/domain/statement/review';
import { useTexts } from '@/hooks/useTexts';
import { CardList } from '../ui/CardList';
import { EmptyCard } from '../ui/EmptyCard';
import { Column } from '../ui/Flex';
import { Notice } from '../ui/Notice';
import { Txt } from '../ui/Txt';
import { CreditRow } from './CreditRow';
import { UseSheet } from './UseSheet';

type Props = {
  review: Review;
  listId?: string;
  onChoose(key: string, use: Use | undefined): void;
  onPick(): Promise<void>;
};

// What needs a look comes first: under 25 ticked rows, nobody would see it.
const SECTIONS = ['doubtful', 'sure', 'other'] as const;

type Heading = { section: Line['section']; count: number };

export function StatementReview({ review, listId, onChoose, onPick }: Props) {
  const { t } = useTexts();
  const [edited, edit] = useState<Line>();
  const { lines, recorded } = review;
  const rows = useMemo(
    () =>
      SECTIONS.flatMap((section): (Heading | Line)[] => {
        const members = lines.filter((line) => line.section === section);
        return members.length > 0 ? [{ section, count: members.length }, ...members] : [];
      }),
    [lines],
  );

  return (
    <>
      <CardList
        items={rows}
        keyOf={(row) => ('credit' in row ? row.credit.key : row.section)}
        kindOf={(row) => ('credit' in row ? 'credit' : 'heading')}
        render={(row) =>
          'credit' in row ? (
            <CreditRow line={row} listId={listId} onChoose={onChoose} onEdit={edit} />
          ) : (
            <Column>
              <Txt kind="subtitle">{`${t(`statement.sections.${row.section}`)} (${row.count})`}</Txt>
              <Txt kind="caption" tone="inkHint">
                {t(`statement.sectionHints.${row.section}`)}
              </Txt>
            </Column>
          )
        }
        header={recorded > 0 && <Notice text={t('statement.recorded', { count: recorded })} />}
        empty={
          <EmptyCard
            icon="checkmark-done-outline"
            title={t('statement.nothingNew')}
            action={{ label: t('statement.pickAnother'), onPress: onPick }}
          />
        }
      />
      {edited && (
        <UseSheet
          credit={edited.credit}
          lines={lines}
          listId={listId}
          onClose={() => edit(undefined)}
          onChoose={(use) => {
            onChoose(edited.credit.key, use);
            edit(undefined);
          }}
        />
      )}
    </>
  );
}
