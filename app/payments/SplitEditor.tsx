import { useRef, useState } from 'react';
import { CorrectionSheet } from '@/components/payments/split/CorrectionSheet';
import { rowsOf } from '@/components/payments/split/rows';
import { SplitFields } from '@/components/payments/split/SplitFields';
import { SplitRow } from '@/components/payments/split/SplitRow';
import { CardList } from '@/components/ui/CardList';
import { Gone } from '@/components/ui/Gone';
import { Page } from '@/components/ui/Page';
import { PillButton } from '@/components/ui/PillButton';
import { ReadOnlyNotice } from '@/components/ui/ReadOnlyNotice';
import { TopBar } from '@/components/ui/TopBar';
import { Txt } from '@/components/ui/Txt';
import type { Candidate } from '@/domain/payments/split';
import { useSplit } from '@/hooks/payments/useSplit';
import { useCommand } from '@/hooks/useCommand';
import { useDialogs } from '@/hooks/useDialogs';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useReadOnly } from '@/hooks/useReadOnly';
import { useLeave, type ScreenProps } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { splitAmong } from '@/store/commands/payments';
import { useAppSelector } from '@/store/hooks';
import type { Gift } from '@/types/gift';

function Editor({ gift }: { gift: Gift }) {
  const leave = useLeave();
  const { run } = useCommand();
  const { notify, absorbSecondTap } = useDialogs();
  const { t } = useTexts();
  const split = useSplit(gift);
  const limit = useReadOnly('gifts', gift.id);
  const [corrected, correct] = useState<Candidate>();
  const [wasTried, setWasTried] = useState(false);
  const isSaved = useRef(false);
  useLeaveGuard(split.names !== '', isSaved);

  function save() {
    if (isSaved.current) return;
    setWasTried(true);
    const { request, namesFault, totalFault } = split;
    const count = request.people.length;
    const fault = namesFault ?? (count === 0 ? t('payments.split.errors.noNames') : totalFault);
    // The fields may be scrolled out of sight.
    if (fault) return notify(fault, { isError: true });
    isSaved.current = run(splitAmong(gift.id, request), {
      undoable: t('payments.split.done', { count }),
    });
    if (!isSaved.current) return;
    absorbSecondTap();
    leave();
  }

  return (
    <Page>
      <TopBar title={t('payments.split.title')}>
        <PillButton look="plain" label={t('common.save')} onPress={save} />
      </TopBar>
      <CardList
        items={rowsOf(split)}
        keyOf={({ key }) => key}
        kindOf={({ kind }) => kind}
        render={(row) => <SplitRow row={row} split={split} onCorrect={correct} />}
        header={
          <>
            <ReadOnlyNotice limit={limit} />
            <Txt tone="inkSoft">{gift.name}</Txt>
            <SplitFields split={split} wasTried={wasTried} autoFocus={!limit} />
          </>
        }
      />
      {corrected && (
        <CorrectionSheet
          person={corrected.person}
          onDone={(fields) => split.correct(corrected.key, fields)}
          onClose={() => correct(undefined)}
        />
      )}
    </Page>
  );
}

export function SplitEditor({ route }: ScreenProps<{ giftId: string }>) {
  const gift = useAppSelector((state) => state.records.gifts[route.params.giftId]);
  return gift ? <Editor gift={gift} /> : <Gone />;
}
