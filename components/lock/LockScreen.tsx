import { useEffect, useState } from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useTexts } from '@/hooks/useTexts';
import { appLock } from '@/services/appLock';
import { space } from '@/theme/metrics';
import { Interruption } from '../shell/Interruption';
import { IconTile } from '../ui/IconTile';
import { Notice } from '../ui/Notice';
import { PillButton } from '../ui/PillButton';
import { PinCheck } from './PinCheck';

type Props = {
  /** Present when the keychain could not be read, so no PIN can be checked. */
  onRetry?(): Promise<void>;
  onErase(): Promise<boolean>;
};

/** On a shorter screen the icon would push the way out below the edge. */
const ROOMY_HEIGHT = 660;

function WayOut({ onErase, onCancel }: Pick<Props, 'onErase'> & { onCancel(): void }) {
  const { t } = useTexts();
  const [stage, setStage] = useState<'explain' | 'confirm' | 'failed'>('explain');
  const erase = async () => (await onErase()) || setStage('failed');
  const cancel = <PillButton look="soft" label={t('common.cancel')} onPress={onCancel} />;

  if (stage === 'explain') {
    return (
      <Interruption icon="key-outline" title={t('lock.forgot.title')} body={t('lock.forgot.body')}>
        {cancel}
        <PillButton
          look="plain"
          label={t('lock.forgot.erase')}
          onPress={() => setStage('confirm')}
        />
      </Interruption>
    );
  }
  // Cancel takes the place of the button above, so a double tap cannot erase.
  return (
    <Interruption icon="trash-outline" title={t('lock.erase.title')} body={t('lock.erase.body')}>
      {stage === 'failed' && <Notice kind="error" text={t('shell.recovery.failed')} />}
      <PillButton look="danger" label={t('lock.erase.confirm')} onPress={erase} />
      {cancel}
    </Interruption>
  );
}

export function LockScreen({ onRetry, onErase }: Props) {
  const { t } = useTexts();
  const { height } = useWindowDimensions();
  const [hasForgotten, setHasForgotten] = useState(false);

  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return;
    // Back must not reach the screens behind the lock.
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => back.remove();
  }, []);

  if (hasForgotten) return <WayOut onErase={onErase} onCancel={() => setHasForgotten(false)} />;
  const wayOut = (label: string) => (
    <PillButton look="plain" label={label} onPress={() => setHasForgotten(true)} />
  );
  if (onRetry) {
    return (
      <Interruption
        icon="lock-closed-outline"
        title={t('lock.unreadable.title')}
        body={t('lock.unreadable.body')}
      >
        <PillButton label={t('common.retry')} onPress={onRetry} />
        {wayOut(t('lock.unreadable.wayOut'))}
      </Interruption>
    );
  }
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        {height >= ROOMY_HEIGHT && <IconTile name="lock-closed-outline" large />}
        <PinCheck prompt={t('lock.enter')} onSubmit={appLock.unlock} />
        {wayOut(t('lock.forgot.action'))}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.cardGap,
    padding: space.gutter,
  },
});
