import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTexts } from '@/hooks/useTexts';
import type { Tone } from '@/theme/colors';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

/** About what the narrowest phone shows in three lines. */
const isLong = (text: string) => text.length > 100 || text.split('\n').length > 3;

/** A description. A long one shows its start, and a tap shows the rest. */
export function FoldedText({ text, tone }: { text: string; tone?: Tone }) {
  const { t } = useTexts();
  const [isOpen, setIsOpen] = useState(false);
  const folds = isLong(text);
  const body = (
    <Txt kind="note" tone={tone} numberOfLines={folds && !isOpen ? 2 : undefined}>
      {text}
    </Txt>
  );
  if (!folds) return body;
  return (
    <Tappable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)}>
      {body}
      <Txt kind="label" tone={tone} style={styles.link}>
        {t(isOpen ? 'common.readLess' : 'common.readMore')}
      </Txt>
    </Tappable>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
