import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { atLocalNoon, toCalendarDate } from '@/domain/calendar';
import { useIsLocked } from '@/hooks/lock/useLock';
import { usePalette } from '@/hooks/usePalette';
import { useTexts } from '@/hooks/useTexts';
import { useToday } from '@/hooks/useToday';
import { palettes } from '@/theme/colors';
import { Icon } from '../ui/Icon';
import { RoundButton } from '../ui/RoundButton';
import { Tappable } from '../ui/Tappable';
import { Txt } from '../ui/Txt';
import { useBoxStyles } from './Labelled';

export type DateBoxProps = { label: string; value: string; onChange(value: string): void };

export function DateBox({ label, value, onChange }: DateBoxProps) {
  const { box } = useBoxStyles();
  const colors = usePalette();
  const { t, date, language } = useTexts();
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);
  const isInline = Platform.OS === 'ios';
  // Android's dialog is a window of its own, which would stay above the lock.
  if (useIsLocked() && isPicking && !isInline) setIsPicking(false);
  const shown = value ? date(value) : t('fields.chooseDate');

  function toggle() {
    Keyboard.dismiss();
    // The inline calendar opens on today, and reports only a change from it.
    if (isInline && !value) onChange(today);
    setIsPicking(!isPicking);
  }

  return (
    <>
      <View style={box}>
        <Icon name="calendar-outline" tone="inkHint" />
        <Tappable aria-label={`${label}, ${shown}`} onPress={toggle} style={styles.value}>
          <Txt tone={value ? 'ink' : 'inkHint'}>{shown}</Txt>
        </Tappable>
        {value !== '' && (
          <RoundButton
            icon="close"
            label={t('fields.clearDate')}
            onPress={() => {
              setIsPicking(false);
              onChange('');
            }}
          />
        )}
      </View>
      {isPicking && (
        <DateTimePicker
          mode="date"
          display={isInline ? 'inline' : 'default'}
          locale={language}
          accentColor={colors.brand}
          themeVariant={colors === palettes.dark ? 'dark' : 'light'}
          value={atLocalNoon(value || today)}
          onDismiss={() => setIsPicking(false)}
          onValueChange={(_, picked) => {
            setIsPicking(isInline);
            onChange(toCalendarDate(picked));
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, justifyContent: 'center' } });
