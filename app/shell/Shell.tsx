import Ionicons from '@expo/vector-icons/Ionicons';
import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ComponentProps, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { LockGate } from '@/components/lock/LockGate';
import { DialogHost } from '@/components/shell/DialogHost';
import { ErrorBoundary } from '@/components/shell/ErrorBoundary';
import type { IconName } from '@/components/ui/Icon';
import { KeyboardProvider } from '@/components/ui/keyboard';
import { PaletteContext } from '@/hooks/usePalette';
import { useSystemLocales } from '@/hooks/useSystemLocales';
import { languageFor, translatorFor } from '@/locales';
import { applySystemLook } from '@/services/systemLook';
import { palettes } from '@/theme/colors';
import { navigationTheme, paperTheme } from '@/theme/libraries';
import { size } from '@/theme/metrics';
import type { Preferences } from '@/types/settings';
import { GestureRoot } from './GestureRoot';

type Props = Partial<Pick<Preferences, 'appearance' | 'language'>> & {
  lock: Omit<ComponentProps<typeof LockGate>, 'children'>;
  children: ReactNode;
};

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => (
    <Ionicons name={name as IconName} size={size} color={color} aria-hidden />
  ),
};

/** Everything that a screen needs around it, with or without loaded records. */
export function Shell({ appearance = 'system', language: chosen, lock, children }: Props) {
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const colors = isDark ? palettes.dark : palettes.light;
  const systemLanguage = languageFor(useSystemLocales());
  const language = chosen ?? systemLanguage;
  const translator = useMemo(() => translatorFor(language), [language]);
  const themes = useMemo(
    () => ({ paper: paperTheme(colors), navigation: navigationTheme(colors) }),
    [colors],
  );

  useEffect(
    () => applySystemLook({ appearance, page: colors.page, language }),
    [appearance, colors, language],
  );

  return (
    <GestureRoot role="main" style={styles.column}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PaperProvider theme={themes.paper} settings={PAPER_SETTINGS}>
            <PaletteContext value={colors}>
              <I18nextProvider i18n={translator}>
                <StatusBar style={isDark ? 'light' : 'dark'} />
                <LockGate {...lock}>
                  <ErrorBoundary>
                    <NavigationContainer
                      theme={themes.navigation}
                      documentTitle={{ formatter: () => translator.t('common.appName') }}
                    >
                      <DialogHost>{children}</DialogHost>
                    </NavigationContainer>
                  </ErrorBoundary>
                </LockGate>
              </I18nextProvider>
            </PaletteContext>
          </PaperProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: size.column, marginHorizontal: 'auto' },
});
