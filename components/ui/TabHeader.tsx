import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/theme/metrics';
import { Column, Row } from './Flex';
import { Txt } from './Txt';

type Props = { title: string; subtitle?: string; children?: ReactNode };

/** The head of a tab. Its children are filled `RoundButton`s. */
export function TabHeader({ title, subtitle, children }: Props) {
  const marginTop = useSafeAreaInsets().top;
  return (
    <Row style={[styles.header, { marginTop }]}>
      <Column fill>
        <Txt kind="display" role="heading">
          {title}
        </Txt>
        {subtitle && (
          <Txt kind="note" tone="inkSoft">
            {subtitle}
          </Txt>
        )}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.gutter, paddingVertical: space.fieldGap },
});
