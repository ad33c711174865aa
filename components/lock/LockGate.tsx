import { Fragment, useCallback, useEffect, useState, type ReactNode } from 'react';
import { AppState, Platform, StyleSheet, View } from 'react-native';
import { useLock } from '@/hooks/lock/useLock';
import { themedStyles } from '@/hooks/usePalette';
import { appLock } from '@/services/appLock';
import { clearCache } from '@/services/files';
import { keepScreenPrivate } from '@/services/screenPrivacy';
import { LockScreen } from './LockScreen';

type Props = { firstRun: boolean; onErase(): Promise<boolean>; children: ReactNode };

/**
 * At launch the app is mounted only after the PIN. Later it is hidden rather than unmounted, so
 * that a half-filled form is still there after unlocking.
 */
export function LockGate({ firstRun, onErase, children }: Props) {
  const styles = useStyles();
  const { status } = useLock();
  const isOpen = status === 'open' || status === 'off';
  const [isMounted, setIsMounted] = useState(isOpen);
  const [erasures, setErasures] = useState(0);
  if (isOpen && !isMounted) setIsMounted(true);

  const load = useCallback(() => appLock.load({ firstRun }), [firstRun]);
  useEffect(() => void load(), [load]);

  const hasPin = status !== 'off' && status !== 'loading';
  useEffect(() => (hasPin ? keepScreenPrivate('lock') : undefined), [hasPin]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') appLock.leave();
      if (state === 'active') appLock.comeBack();
    });
    return () => subscription.remove();
  }, []);

  /** The PIN goes last, and the screens start afresh: an open form may hold erased data. */
  async function erase() {
    if (!(await onErase())) return false;
    setErasures((count) => count + 1);
    await clearCache().catch(console.warn);
    return appLock.removePin().then(
      () => true,
      () => false,
    );
  }

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={!isOpen}
        style={[styles.app, !isOpen && styles.hidden]}
      >
        {isMounted && <Fragment key={erasures}>{children}</Fragment>}
      </View>
      {(status === 'locked' || status === 'unreadable') && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <LockScreen onErase={erase} onRetry={status === 'unreadable' ? load : undefined} />
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  app: { flex: 1 },
  hidden: {
    opacity: 0,
    pointerEvents: 'none',
    // A browser's Tab key would still reach what is only transparent.
    ...Platform.select({ web: { visibility: 'hidden' } }),
  },
  cover: { backgroundColor: colors.page },
}));
