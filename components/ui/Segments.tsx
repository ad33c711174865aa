import { themedStyles } from '@/hooks/usePalette';
import { radius, space } from '@/theme/metrics';
import type { Choice } from './Chips';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

type Props<T> = {
  label: string;
  choices: readonly Choice<T>[];
  value: T;
  onChange(value: NoInfer<T>): void;
};

/** Switches between a few views that share the width. */
export function Segments<T extends string>({ label, choices, value, onChange }: Props<T>) {
  const styles = useStyles();
  return (
    <Row role="tablist" aria-label={label} gap="hair" style={styles.track}>
      {choices.map(({ value: option, label: name, icon }) => {
        const tone = option === value ? 'onBrand' : 'ink';
        return (
          <Tappable
            key={option}
            role="tab"
            aria-selected={option === value}
            onPress={() => onChange(option)}
            style={[styles.segment, option === value && styles.chosen]}
          >
            {icon && <Icon name={icon} tone={tone} />}
            <Txt kind={icon ? 'caption' : 'label'} tone={tone} center maxFontSizeMultiplier={1.3}>
              {name}
            </Txt>
          </Tappable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { padding: space.hair, borderRadius: radius.card, backgroundColor: colors.tile },
  segment: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.hair,
    borderRadius: radius.field,
  },
  chosen: { backgroundColor: colors.brand },
}));
