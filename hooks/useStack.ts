import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

type Routes = ReactNavigation.RootParamList;

/** The props of a screen. The navigator derives each route's parameters from them. */
export type ScreenProps<Params> = { route: { params: Params } };

export const useStack = () =>
  useNavigation<NativeStackNavigationProp<{ [Name in keyof Routes]: Routes[Name] }>>();

/** Leaves the screen once, however often it is called. */
export function useLeave() {
  const stack = useStack();
  return () => {
    if (stack.isFocused()) stack.goBack();
  };
}
