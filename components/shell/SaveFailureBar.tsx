import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useTexts } from '@/hooks/useTexts';
import { saveNow } from '@/store/commands/wholeState';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { space } from '@/theme/metrics';
import { Notice } from '../ui/Notice';

/** Stays on every screen until the changes are on the device. */
export function SaveFailureBar() {
  const dispatch = useAppDispatch();
  const { t } = useTexts();
  if (!useAppSelector((state) => state.saving.failed)) return null;
  return (
    <SafeAreaView edges={['bottom']} style={styles.bar}>
      <Notice
        kind="error"
        text={t('shell.saveFailed')}
        action={{ label: t('common.retry'), onPress: () => dispatch(saveNow()) }}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ bar: { padding: space.tight } });
