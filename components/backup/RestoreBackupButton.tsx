import { useEffect, useRef, useState } from 'react';
import { MAX_FILE_BYTES, type Backup } from '@/domain/backup/format';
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
import { describeBackup } from './describeBackup';

type Props = { onRestore(data: Omit<SavedState, 'device'>): Promise<boolean> };
type Outcome = { ok: true } | StagingFailure;

function OutcomeNotice({ outcome }: { outcome: Outcome }) {
  const { t } = useTexts();
  if (outcome.ok) return <Notice kind="success" text={t('backup.restore.done')} />;
  const cause =
    'place' in outcome && outcome.place
      ? t('backup.refused.damagedAt', { place: outcome.place })
      : t(`backup.refused.${outcome.reason}`, { max: MAX_FILE_BYTES / 1e9 });
  return <Notice kind="error" text={`${cause} ${t('backup.restore.unchanged')}`} />;
}

/** Picks a file, checks all of it, says what it holds, and asks before replacing anything. */
export function RestoreBackupButton({ onRestore }: Props) {
  const { confirm } = useDialogs();
  const { t, date } = useTexts();
  const [share, setShare] = useState<number>();
  const [outcome, setOutcome] = useState<Outcome>();
  const isShown = useRef(false);
  useEffect(() => {
    isShown.current = true;
    return () => void (isShown.current = false);
  }, []);

  const ask = ({ exportedAt, records }: Backup) =>
    confirm({
      title: t('backup.restore.question'),
      body: t('backup.restore.holds', {
        date: date(toCalendarDate(new Date(exportedAt))),
        contents: describeBackup(records, t),
      }),
      confirm: t('backup.restore.replace'),
      destructive: true,
    });

  async function restore(): Promise<Outcome | undefined> {
    const file = await pickFile().catch(() => 'unreadable' as const);
    if (!file) return undefined;
    if (file === 'unreadable') return fail(file);
    setShare(0);
    const staged = await stageBackup(file, setShare);
    setShare(undefined);
    if (!staged.ok) return staged;

    const { records, preferences } = staged.value;
    const isWanted = isShown.current && (await ask(staged.value));
    if (isWanted && (await onRestore({ records, preferences }))) return { ok: true };
    await discardPhotos(records);
    return isWanted ? fail('noSpace') : undefined;
  }

  return (
    <>
      <PillButton
        look="soft"
        icon="folder-open-outline"
        label={t('backup.restore.action')}
        onPress={() => {
          setOutcome(undefined);
          return restore().then(setOutcome);
        }}
      />
      {share !== undefined && <BackupProgress label={t('backup.restore.busy')} share={share} />}
      {outcome && <OutcomeNotice outcome={outcome} />}
    </>
  );
}
