import { ActivityIndicator } from 'react-native-paper';
import { ChooseFile } from '@/components/statement/ChooseFile';
import { MarkPaidButton } from '@/components/statement/MarkPaidButton';
import { StatementReview } from '@/components/statement/StatementReview';
import { Page } from '@/components/ui/Page';
import { RoundButton } from '@/components/ui/RoundButton';
import { TopBar } from '@/components/ui/TopBar';
import { useStatement } from '@/hooks/statement/useStatement';
import type { ScreenProps } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';

type Params = {
  listId?: string;
  /** The address of a file that another app shared, or null for one that could not be received. */
  sharedUri?: string | null;
};

const NOT_RECEIVED = { reason: 'notReceived' } as const;

export function Statement({ route }: ScreenProps<Params>) {
  const { listId, sharedUri } = route.params;
  const { t } = useTexts();
  const { state, pick, choose, apply } = useStatement(sharedUri ?? undefined);
  const lines = state.phase === 'reviewing' ? state.review.lines : [];
  return (
    <Page footer={lines.length > 0 && <MarkPaidButton lines={lines} onPress={apply} />}>
      <TopBar title={t('statement.title')}>
        {lines.length > 0 && (
          <RoundButton
            icon="folder-open-outline"
            label={t('statement.pickAnother')}
            onPress={pick}
          />
        )}
      </TopBar>
      {state.phase === 'choosing' && (
        <ChooseFile
          failure={state.failure ?? (sharedUri === null ? NOT_RECEIVED : undefined)}
          onPick={pick}
        />
      )}
      {state.phase === 'reading' && <ActivityIndicator aria-label={t('statement.reading')} />}
      {state.phase === 'reviewing' && (
        <StatementReview review={state.review} listId={listId} onChoose={choose} onPick={pick} />
      )}
    </Page>
  );
}
