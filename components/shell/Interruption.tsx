import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { space } from '@/theme/metrics';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Txt } from '../ui/Txt';

type Props = { icon: IconName; title: string; body: string; children: ReactNode };

/** A whole-screen message, with the ways on, for when the app cannot run as usual. */
export function Interruption({ icon, title, body, children }: Props) {
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <IconTile name={icon} large />
        <Txt kind="headline" role="heading">
          {title}
        </Txt>
        <Txt tone="inkSoft">{body}</Txt>
        {children}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: space.cardGap, padding: space.gutter },
});
