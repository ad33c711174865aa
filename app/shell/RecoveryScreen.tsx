import { useEffect, useState } from 'react';
import { RestoreBackupButton } from '@/components/backup/RestoreBackupButton';
import { Interruption } from '@/components/shell/Interruption';
import { PillButton } from '@/components/ui/PillButton';
import { Txt } from '@/components/ui/Txt';
import { asRestored } from '@/domain/backup/asRestored';
import { toCalendarDate } from '@/domain/calendar';
import { useDialogs } from '@/hooks/useDialogs';
import { useTexts } from '@/hooks/useTexts';
import { clearCache, shareTextFile } from '@/services/files';
import { EMPTY_STATE, type SavedState } from '@/store/persistence/format';
import type { LastGoodCopy, LoadFault, StateStorage } from '@/store/persistence/stateStorage';
import { Shell } from './Shell';

type Props = { stateStorage: StateStorage; fault: LoadFault; onRestart(): Promise<void> };

async function restartWith({ stateStorage, onRestart }: Props, state: Partial<SavedState>) {
  const lastKnown = (await stateStorage.readLastGoodCopy())?.state ?? EMPTY_STATE;
  const isReplaced = await stateStorage.replace(
    asRestored({ ...EMPTY_STATE, ...state }, lastKnown, new Date()),
  );
  if (!isReplaced) return false;
  await clearCache().catch(() => undefined);
  await onRestart();
  return true;
}

function Choices(props: Props) {
  const { stateStorage, fault, onRestart } = props;
  const { confirm, notify } = useDialogs();
  const { t, date } = useTexts();
  const [lastGoodCopy, setLastGoodCopy] = useState<LastGoodCopy>();
  useEffect(() => void stateStorage.readLastGoodCopy().then(setLastGoodCopy), [stateStorage]);

  const report = () => notify(t('shell.recovery.failed'), { isError: true });

  async function exportRaw() {
    const text = await stateStorage.exportRaw();
    await shareTextFile({ text, name: 'raw-data.json', mimeType: 'application/json' }).catch(
      report,
    );
  }

  async function replace(kind: 'useLastGoodCopy' | 'erase', state: SavedState) {
    const label = t(`shell.recovery.${kind}`);
    const body = t(`shell.recovery.${kind}Warning`);
    if (!(await confirm({ title: label, body, confirm: label, destructive: true }))) return;
    if (!(await restartWith(props, state))) report();
  }

  return (
    <Interruption
      icon="medkit-outline"
      title={t('shell.recovery.title')}
      body={t(`shell.recovery.${fault}`)}
    >
      <PillButton icon="refresh" label={t('common.retry')} onPress={onRestart} />
      <PillButton look="soft" label={t('shell.recovery.exportRaw')} onPress={exportRaw} />
      {fault !== 'newer' && (
        <>
          {lastGoodCopy && (
            <PillButton
              look="soft"
              label={t('shell.recovery.useLastGoodCopy')}
              onPress={() => replace('useLastGoodCopy', lastGoodCopy.state)}
            />
          )}
          {lastGoodCopy?.writtenAt && (
            <Txt kind="caption" tone="inkSoft" center>
              {t('shell.recovery.copyOf', {
                date: date(toCalendarDate(new Date(lastGoodCopy.writtenAt))),
              })}
            </Txt>
          )}
          <RestoreBackupButton
            current={EMPTY_STATE}
            onRestore={(data) => restartWith(props, data)}
          />
          <PillButton
            look="plain"
            label={t('shell.recovery.erase')}
            onPress={() => replace('erase', EMPTY_STATE)}
          />
        </>
      )}
    </Interruption>
  );
}

/** Shown when the saved data does not load. Nothing is written until the user chooses to. */
export function RecoveryScreen(props: Props) {
  return (
    <Shell lock={{ firstRun: false, onErase: () => restartWith(props, EMPTY_STATE) }}>
      <Choices {...props} />
    </Shell>
  );
}
