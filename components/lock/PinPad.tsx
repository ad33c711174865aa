import { useRef, useState } from 'react';
import { View } from 'react-native';
import { isAppPin, PIN_LENGTH } from '@/domain/lock/rules';
import { themedStyles } from '@/hooks/usePalette';
import { useTexts } from '@/hooks/useTexts';
import { useTypedKeys } from '@/hooks/lock/useTypedKeys';
import { radius, size, space } from '@/theme/metrics';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Txt } from '../ui/Txt';

const ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['Backspace', '0', 'Enter'],
];

type Props = {
  prompt: string;
  error?: string;
  disabled?: boolean;
  onSubmit(pin: string): unknown;
};

/** Takes a PIN of 4 to 6 digits, and is empty again once it has been submitted. */
export function PinPad({ prompt, error, disabled, onSubmit }: Props) {
  const styles = useStyles();
  const { t } = useTexts();
  // A ref, so that two taps in one frame neither lose a digit nor submit twice.
  const typed = useRef('');
  const [length, setLength] = useState(0);

  function press(key: string) {
    const pin = typed.current;
    if (disabled) return;
    if (key === 'Backspace') typed.current = pin.slice(0, -1);
    else if (/^\d$/.test(key)) typed.current = (pin + key).slice(0, PIN_LENGTH.max);
    else if (key === 'Enter' && isAppPin(pin)) {
      typed.current = '';
      onSubmit(pin);
    }
    setLength(typed.current.length);
  }
  useTypedKeys(press);

  const labels: Record<string, string> = { Backspace: t('lock.deleteDigit'), Enter: t('lock.ok') };
  return (
    <Column gap="cardGap" style={styles.pad}>
      <Txt kind="title" role="heading" center>
        {prompt}
      </Txt>
      <Row accessible role="img" aria-label={t('lock.typed', { count: length })} gap="cardGap">
        {Array.from({ length: Math.max(length, PIN_LENGTH.min) }, (_, index) => (
          <View key={index} style={[styles.dot, index < length && styles.filled]} />
        ))}
      </Row>
      <Txt kind="note" tone="error" role="alert" center style={styles.error}>
        {error}
      </Txt>
      {ROWS.map((keys) => (
        <Row key={keys[0]} gap="cardGap">
          {keys.map((key) => (
            <Tappable
              key={key}
              aria-label={labels[key]}
              disabled={disabled || (key === 'Enter' && length < PIN_LENGTH.min)}
              onPress={() => press(key)}
              style={[styles.key, key === 'Enter' && styles.filled]}
            >
              {key === 'Backspace' && <Icon name="backspace-outline" size={24} />}
              {key === 'Enter' && <Icon name="checkmark" size={24} tone="onBrand" />}
              {!labels[key] && <Txt kind="headline">{key}</Txt>}
            </Tappable>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  pad: { alignItems: 'center' },
  dot: { width: 14, height: 14, borderRadius: 7, borderWidth: 2, borderColor: colors.brand },
  error: { minHeight: 2 * space.gutter },
  key: {
    width: 80,
    minHeight: size.field,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.tile,
  },
  filled: { backgroundColor: colors.brand },
}));
