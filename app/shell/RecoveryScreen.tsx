import { useEffect, useState } from 'react';
import { RestoreBackupButton } from '@/components/backup/RestoreBackupButton';
import { Interruption } from '@/components/shell/Interruption';
import { PillButton } from '@/components/ui/PillButton';
import { useDialogs } from '@/hooks/useDialogs';
import { useTexts } from '@/hooks/useTexts';
import { clearSharedFiles, shareTextFile } from '@/services/files';
import { asRestored, EMPTY_STATE, type SavedState } from '@/store/persistence/format';
import type { LoadFault, Vault } from '@/store/persistence/vault';
import { Shell } from './Shell';

type Props = { vault: Vault; fault: LoadFault; onRestart(): Promise<void> };

async function restartWith({ vault, onRestart }: Props, state: Partial<SavedState>) {
  const isReplaced = await vault.replace(asRestored({ ...EMPTY_STATE, ...state }));
  if (!isReplaced) return false;
  await clearSharedFiles().catch(() => undefined);
  await onRestart();
  return true;
}

function Choices(props: Props) {
  const { vault, fault, onRestart } = props;
  const { confirm, notify } = useDialogs();
  const { t } = useTexts();
  const [spare, setSpare] = useState<SavedState>();
  useEffect(() => void vault.readSpare().then(setSpare), [vault]);

  const report = () => notify(t('shell.recovery.failed'), { isError: true });

  async function exportRaw() {
    const text = await vault.exportRaw();
    await shareTextFile({ text, name: 'raw-data.json', mimeType: 'application/json' }).catch(
      report,
    );
  }

  async function replace(kind: 'useSpare' | 'erase', state: SavedState) {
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
          {spare && (
            <PillButton
              look="soft"
              label={t('shell.recovery.useSpare')}
              onPress={() => replace('useSpare', spare)}
            />
          )}
          <RestoreBackupButton onRestore={(data) => restartWith(props, data)} />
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
