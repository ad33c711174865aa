import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { layering as onPhones } from './layering';

const FILL = { display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0 } as const;
const HIDDEN = { ...FILL, visibility: 'hidden' } as const;

function Layer({ children }: { children: ReactElement }) {
  return <div style={useIsFocused() ? FILL : HIDDEN}>{children}</div>;
}

/**
 * Screens behind the front one are invisible but keep their size. With the navigators' own
 * `display: none`, a list loses its place and, measuring every card as zero, draws them all.
 */
export const layering: typeof onPhones = {
  stackOptions: { presentation: 'transparentModal' },
  detachInactiveTabs: false,
  screenLayout: ({ children }) => <Layer>{children}</Layer>,
};
