import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TabBar, type TabName } from '@/components/shell/TabBar';
import { Entrance } from '@/components/ui/Entrance';
import { useReopenedGiftDraft } from '@/hooks/gifts/useGiftDraft';
import { useIncomingLinks } from '@/hooks/saved/useIncomingLinks';
import { layering } from '../shell/layering';
import { NO_HEADER } from '../shell/noHeader';
import { useWarmLibraries } from '../shell/useWarmLibraries';
import { ListsTab } from './ListsTab';
import { MoreTab } from './MoreTab';
import { PlannerTab } from './PlannerTab';
import { SantaTab } from './SantaTab';
import { SavedTab } from './SavedTab';

const Tabs = createBottomTabNavigator<Record<TabName, undefined>>();

// Stacked screens slide in by themselves.
function layOutTab({ children }: { children: ReactElement }) {
  const tab = <Entrance style={styles.tab}>{children}</Entrance>;
  return layering.screenLayout?.({ children: tab }) ?? tab;
}

export function HomeTabs() {
  useReopenedGiftDraft();
  useIncomingLinks();
  useWarmLibraries();
  return (
    <Tabs.Navigator
      screenOptions={NO_HEADER}
      screenLayout={layOutTab}
      detachInactiveScreens={layering.detachInactiveTabs}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Lists" getComponent={() => ListsTab} />
      <Tabs.Screen name="Saved" getComponent={() => SavedTab} />
      <Tabs.Screen name="Santa" getComponent={() => SantaTab} />
      <Tabs.Screen name="Planner" getComponent={() => PlannerTab} />
      <Tabs.Screen name="More" getComponent={() => MoreTab} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({ tab: { flex: 1 } });
