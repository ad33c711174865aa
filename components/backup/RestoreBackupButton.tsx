import { useEffect, useRef, useState } from 'react';
import type { Backup } from '@/domain/backup/format';
import { toCalendarDate } from '@/domain/calendar';
import { useDialogs } from '@/hooks/useDialogs';
import { useTexts } from '@/hooks/useTexts';
import { discardPhotos, stageBackup, type StagingFailure } from '@/services/backup';
import { pickFile } from '@/services/files';
import type { SavedState } from '@/store/persistence/format';
import { fail } from '@/types/result';
import { Notice } from '../ui/Notice';
import { PillButton } from '../ui/PillButton';
import { BackupProgress } from './BackupProgress';
import { describeBackup, describeFault, sideEffectsOf, SIZE_LIMITS } from './describeBackup';

type Props = {
  current: Omit<SavedState, 'records'>;
  onRestore(data: Omit<SavedState, 'device'>): Promise<boolean>;
};
type Outcome = { ok: true } | StagingFailure;

function OutcomeNotice({ outcome }: { outcome: Outcome }) {
  const { t } = useTexts();
  if (outcome.ok) return <Notice kind="success" text={t('backup.restore.done')} />;
  const cause =
    outcome.reason === 'badRecord'
      ? `${t('backup.refused.badRecord')} ${describeFault(outcome.fault, t)}`
      : t(`backup.refused.${outcome.reason}`, SIZE_LIMITS);
  return <Notice kind="error" text={`${cause} ${t('backup.restore.unchanged')}`} />;
}

/** Picks a file, checks all of it, says what it holds, and asks before replacing anything. */
export function RestoreBackupButton({ current, onRestore }: Props) {
  const { confirm } = useDialogs();
  const { t, date } = useTexts();
  const [progress, setProgress] = useState<{ step: 'checking' | 'replacing'; share: number }>();
  const [outcome, setOutcome] = useState<Outcome>();
  const isShown = useRef(false);
  useEffect(() => {
    isShown.current = true;
    return () => void (isShown.current = false);
  }, []);

  const ask = (backup: Backup) =>
    confirm({
      title: t('backup.restore.question'),
      body: [
        t('backup.restore.holds', {
          date: date(toCalendarDate(new Date(backup.exportedAt))),
          contents: describeBackup(backup.records, t),
        }),
        sideEffectsOf(backup, current, t),
        t('backup.restore.final'),
      ]
        .filter(Boolean)
        .join('\n\n'),
      confirm: t('backup.restore.replace'),
      destructive: true,
    });

  async function replaceIfWanted(backup: Backup) {
    const { records, preferences } = backup;
    const isWanted = isShown.current && (await ask(backup));
    if (isWanted) setProgress({ step: 'replacing', share: 1 });
    const isReplaced = isWanted && (await onRestore({ records, preferences }));
    if (!isReplaced) await discardPhotos(records);
    if (!isWanted) return;
    setProgress(undefined);
    setOutcome(isReplaced ? { ok: true } : fail('noSpace'));
  }

  async function pickAndCheck() {
    setOutcome(undefined);
    const file = await pickFile().catch(() => setOutcome(fail('unreadable')));
    if (!file) return;
    const report = (share: number) => setProgress({ step: 'checking', share });
    report(0);
    const staged = await stageBackup(file, report);
    setProgress(undefined);
    if (staged.ok) void replaceIfWanted(staged.value);
    else setOutcome(staged);
  }

  return (
    <>
      {progress && (
        <BackupProgress label={t(`backup.restore.${progress.step}`)} share={progress.share} />
      )}
      {outcome && <OutcomeNotice outcome={outcome} />}
      <PillButton
        look="soft"
        icon="folder-open-outline"
        label={t('backup.restore.action')}
        disabled={progress !== undefined}
        onPress={pickAndCheck}
      />
    </>
  );
}
