import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

/** How navigators hold the screens that are not in front. Phones need nothing special. */
export const layering: {
  stackOptions: NativeStackNavigationOptions;
  detachInactiveTabs: boolean;
  screenLayout?(screen: { children: ReactElement }): ReactElement;
} = { stackOptions: {}, detachInactiveTabs: true };
