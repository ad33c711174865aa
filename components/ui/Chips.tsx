import { ScrollView, View } from 'react-native';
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
  /** One line that scrolls sideways, in place of wrapping. */
  scroll?: boolean;
};

/** One choice among a few. */
export function Chips<T extends string>({ label, choices, value, onChange, scroll }: Props<T>) {
  const styles = useStyles();
  const isMultiple = typeof value === 'object';
  const group = (
    <View
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.group, !scroll && styles.wrap]}
    >
      {choices.map((choice) => {
        const isChosen = isMultiple ? value.includes(choice.value) : choice.value === value;
        const tone = isChosen ? 'onBrand' : 'ink';
        return (
          <Tappable
            key={choice.value}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={isChosen}
            onPress={() => onChange(choice.value)}
            style={[styles.chip, isChosen && styles.chosen]}
          >
            {choice.icon && <Icon name={choice.icon} size={16} tone={tone} />}
            <Txt kind="label" tone={tone}>
              {choice.label}
            </Txt>
          </Tappable>
        );
      })}
    </View>
  );
  if (!scroll) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={styles.inset}
    >
      {group}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { flexDirection: 'row', gap: space.tight },
  wrap: { flexWrap: 'wrap' },
  bleed: { marginHorizontal: -space.gutter, flexGrow: 0 },
  inset: { paddingHorizontal: space.gutter },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.fieldGap,
    borderRadius: radius.pill,
    backgroundColor: colors.tile,
  },
  chosen: { backgroundColor: colors.brand },
}));
