import { FlatList, View } from 'react-native';
import { themedStyles } from '@/hooks/usePalette';
import { radius, space } from '@/theme/metrics';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

export type Choice<T> = { value: T; label: string; icon?: IconName };

type Props<T> = {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly Choice<T>[];
  /** An array makes the chips checkboxes; `onChange` then gives the one that was toggled. */
  value: T | readonly T[] | undefined;
  onChange(value: NoInfer<T>): void;
  /** One line that scrolls sideways, in place of wrapping. It draws only the chips near the view. */
  scroll?: boolean;
};

/** One choice among a few. */
export function Chips<T extends string>({ label, choices, value, onChange, scroll }: Props<T>) {
  const styles = useStyles();
  const isMultiple = typeof value === 'object';
  const group = { role: isMultiple ? 'group' : 'radiogroup', 'aria-label': label } as const;

  function chip(choice: Choice<T>) {
    const isChosen = isMultiple ? value.includes(choice.value) : choice.value === value;
    const tone = isChosen ? 'onBrand' : 'ink';
    return (
      <Tappable
        key={choice.value}
        role={isMultiple ? 'checkbox' : 'radio'}
        aria-checked={isChosen}
        onPress={() => onChange(choice.value)}
        style={[styles.chip, scroll ? styles.inLine : styles.wrapped, isChosen && styles.chosen]}
      >
        {choice.icon && <Icon name={choice.icon} size={16} tone={tone} />}
        <Txt kind="label" tone={tone}>
          {choice.label}
        </Txt>
      </Tappable>
    );
  }

  if (!scroll) {
    return (
      <View {...group} style={styles.wrap}>
        {choices.map(chip)}
      </View>
    );
  }
  return (
    <FlatList
      {...group}
      testID="chip-line"
      horizontal
      data={choices}
      keyExtractor={(choice) => `:${choice.value}`}
      renderItem={({ item }) => chip(item)}
      initialNumToRender={8}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={styles.inset}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.tight },
  bleed: { marginHorizontal: -space.gutter, flexGrow: 0, flexShrink: 0 },
  inset: { paddingLeft: space.gutter, paddingRight: space.gutter - space.tight },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.fieldGap,
    borderRadius: radius.pill,
    backgroundColor: colors.tile,
  },
  inLine: { marginRight: space.tight },
  wrapped: { maxWidth: '100%' },
  chosen: { backgroundColor: colors.brand },
}));
