import { useMemo, useState } from 'react';
import { BackupProgress } from '@/components/backup/BackupProgress';
import { describeBackup, describeFault, SIZE_LIMITS } from '@/components/backup/describeBackup';
import { RestoreBackupButton } from '@/components/backup/RestoreBackupButton';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { PillButton } from '@/components/ui/PillButton';
import { Scroll } from '@/components/ui/Scroll';
import { TopBar } from '@/components/ui/TopBar';
import { Txt } from '@/components/ui/Txt';
import type { SizeRefusal } from '@/domain/backup/format';
import { findNonsense } from '@/domain/records/sense';
import { useTexts } from '@/hooks/useTexts';
import { exportBackup, restoreBackup } from '@/store/commands/backup';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

function ExportButton() {
  const dispatch = useAppDispatch();
  const { t } = useTexts();
  const [share, setShare] = useState<number>();
  const [outcome, setOutcome] = useState<'handedOver' | SizeRefusal | 'notWritten'>();

  async function start() {
    setOutcome(undefined);
    setShare(0);
    const result = await dispatch(exportBackup(setShare));
    setShare(undefined);
    setOutcome(result.ok ? 'handedOver' : result.reason);
  }

  return (
    <>
      <PillButton icon="share-outline" label={t('backup.export.action')} onPress={start} />
      {share !== undefined && <BackupProgress label={t('backup.export.busy')} share={share} />}
      {outcome && (
        <Notice
          kind={outcome === 'handedOver' ? 'info' : 'error'}
          text={t(`backup.export.${outcome}`, SIZE_LIMITS)}
        />
      )}
    </>
  );
}

export function Backup() {
  const dispatch = useAppDispatch();
  const { t } = useTexts();
  const records = useAppSelector((state) => state.records);
  const preferences = useAppSelector((state) => state.preferences);
  const device = useAppSelector((state) => state.device);
  const fault = useMemo(() => findNonsense(records), [records]);
  return (
    <Page>
      <TopBar title={t('backup.title')} />
      <Scroll>
        <Txt tone="inkSoft">{t('backup.about')}</Txt>
        <Card>
          <Txt kind="subtitle">{t('backup.export.title')}</Txt>
          <Txt kind="note" tone="inkSoft">
            {t('backup.export.body', { contents: describeBackup(records, t) })}
          </Txt>
          {fault && (
            <Notice
              kind="warning"
              text={`${t('backup.export.wouldNotRestore')} ${describeFault(fault, t)}`}
            />
          )}
          <ExportButton />
        </Card>
        <Card>
          <Txt kind="subtitle">{t('backup.restore.title')}</Txt>
          <Txt kind="note" tone="inkSoft">
            {t('backup.restore.body')}
          </Txt>
          <RestoreBackupButton
            current={{ preferences, device }}
            onRestore={(data) => dispatch(restoreBackup(data))}
          />
        </Card>
      </Scroll>
    </Page>
  );
}
