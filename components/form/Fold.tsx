import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme/metrics';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Txt } from '../ui/Txt';

type Props = { label: string; startsOpen?: boolean; children: ReactNode };

/** Optional fields behind one tap. It does not close again, so an error can never be hidden. */
export function Fold({ label, startsOpen = false, children }: Props) {
  const [wasOpened, setWasOpened] = useState(startsOpen);
  if (wasOpened) return children;
  return (
    <Tappable onPress={() => setWasOpened(true)} style={styles.toggle}>
      <Txt kind="strong" tone="brand">
        {label}
      </Txt>
      <Icon name="chevron-down" tone="brand" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight,
  },
});
