import type { ParamListBase } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { ScreenProps } from '@/hooks/useStack';
import { backupScreens } from './backup/screens';
import { dateScreens } from './dates/screens';
import { giftScreens } from './gifts/screens';
import { listScreens } from './lists/screens';
import { lockScreens } from './lock/screens';
import { moreScreens } from './more/screens';
import { paymentScreens } from './payments/screens';
import { plannerScreens } from './planner/screens';
import { premiumScreens } from './premium/screens';
import { santaScreens } from './santa/screens';
import { scannerScreens } from './scanner/screens';
import { savedScreens } from './saved/screens';
import { giverScreens } from './givers/screens';
import { pasteScreens } from './paste/screens';
import { statementScreens } from './statement/screens';
import { layering } from './shell/layering';
import { NO_HEADER } from './shell/noHeader';
import { HomeTabs } from './tabs/HomeTabs';

/** Each is a function, so that its modules run only when the screen first opens. */
const screens = {
  Home: () => HomeTabs,
  ...listScreens,
  ...giftScreens,
  ...savedScreens,
  ...paymentScreens,
  ...giverScreens,
  ...pasteScreens,
  ...statementScreens,
  ...scannerScreens,
  ...santaScreens,
  ...plannerScreens,
  ...dateScreens,
  ...moreScreens,
  ...lockScreens,
  ...backupScreens,
  ...premiumScreens,
};

type ParamsOf<Screen> = Screen extends (...args: infer Args) => unknown
  ? Args extends [ScreenProps<infer Params>]
    ? Params
    : undefined
  : never;
type Routes = { [Name in keyof typeof screens]: ParamsOf<ReturnType<(typeof screens)[Name]>> };

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation looks here
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged into the library's
    interface RootParamList extends Routes {}
  }
}

const Stack = createNativeStackNavigator<ParamListBase>();

export function RootNavigator() {
  return (
    <Stack.Navigator
      screenOptions={{ ...NO_HEADER, ...layering.stackOptions }}
      screenLayout={layering.screenLayout}
    >
      {Object.entries(screens).map(([name, screen]) => (
        <Stack.Screen key={name} name={name} getComponent={screen as () => ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
