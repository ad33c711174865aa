import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '@/hooks/useBackButton';
import { usePalette } from '@/hooks/usePalette';
import { useTexts } from '@/hooks/useTexts';
import { radius, size, space } from '@/theme/metrics';
import { MAX_LENGTH } from '@/types/fields';
import { useBoxStyles } from '../form/Labelled';
import { Row } from './Flex';
import { Icon } from './Icon';
import { RoundButton } from './RoundButton';

type Props = { label: string; value: string; onChange(text: string): void; onClose(): void };

/** Takes a `TopBar`'s place while the user searches. Paper's has buttons under 44 points. */
export function SearchBar({ label, value, onChange, onClose }: Props) {
  const { t } = useTexts();
  const colors = usePalette();
  const field = useBoxStyles();
  const paddingTop = useSafeAreaInsets().top + space.tight;
  useBackButton(onClose, useIsFocused());
  return (
    <Row gap="hair" style={[styles.bar, { paddingTop }]}>
      <RoundButton icon="arrow-back" label={t('common.closeSearch')} onPress={onClose} />
      <View style={[field.box, styles.box]}>
        <Icon name="search" size={18} tone="inkHint" />
        <TextInput
          autoFocus
          autoCorrect={false}
          enterKeyHint="search"
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.inkHint}
          cursorColor={colors.ink}
          maxFontSizeMultiplier={2}
          maxLength={MAX_LENGTH.name}
          value={value}
          onChangeText={onChange}
          style={[field.input, styles.input]}
        />
        {value !== '' && (
          <RoundButton icon="close" label={t('common.clearSearch')} onPress={() => onChange('')} />
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: space.tight, paddingRight: space.gutter, paddingBottom: space.cardGap },
  box: { flex: 1, minHeight: size.touch, borderRadius: radius.pill },
  input: { minHeight: size.touch },
});
