import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { themedStyles } from '@/hooks/usePalette';
import { useTexts } from '@/hooks/useTexts';
import { radius, space } from '@/theme/metrics';
import { AdBanner } from '../premium/AdBanner';
import { LapseNotice } from '../premium/LapseNotice';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Txt } from '../ui/Txt';

const ICONS = {
  Lists: 'gift',
  Saved: 'bookmark',
  Santa: 'people',
  Planner: 'wallet',
  More: 'grid',
} as const;
export type TabName = keyof typeof ICONS;

const MARGIN = 15;

/** It floats in space of its own, with the ad, so neither can cover content. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { t } = useTexts();
  return (
    <View style={[styles.dock, { paddingBottom: Math.max(insets.bottom, MARGIN) }]}>
      <LapseNotice />
      <AdBanner />
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const name = route.name as TabName;
          const isActive = index === state.index;
          const tone = isActive ? 'brand' : 'inkSoft';
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={isActive}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon
                name={isActive ? ICONS[name] : `${ICONS[name]}-outline`}
                size={24}
                tone={tone}
              />
              <Txt kind="caption" tone={tone} center maxFontSizeMultiplier={1.15}>
                {t(`shell.tabs.${name}`)}
              </Txt>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  dock: {
    gap: space.tight,
    paddingHorizontal: MARGIN,
    paddingTop: space.hair,
    backgroundColor: colors.page,
  },
  bar: { flexDirection: 'row', borderRadius: radius.field, backgroundColor: colors.card },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingVertical: space.tight },
}));
