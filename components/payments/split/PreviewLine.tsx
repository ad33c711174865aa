import { StyleSheet, View } from 'react-native';
import { size } from '@/theme/metrics';
import { Column, Row } from '../../ui/Flex';
import { Icon } from '../../ui/Icon';
import { Tappable } from '../../ui/Tappable';
import { Txt } from '../../ui/Txt';

type Props = {
  name: string;
  amount?: string | undefined;
  isPaid?: boolean;
  caption: string;
  /** A box for whether the row counts. */
  box?: { label: string; isChecked: boolean; onChange(isChecked: boolean): void } | undefined;
  onPress?(): void;
};

export function PreviewLine({ name, amount, isPaid, caption, box, onPress }: Props) {
  const isOut = box?.isChecked === false;
  const body = (
    <>
      <Row spread wrap gap="hair">
        <Txt kind="strong" tone={isOut ? 'inkHint' : 'ink'}>
          {name}
        </Txt>
        {amount && (
          <Txt kind="strong" tone={isPaid ? 'success' : 'amber'}>
            {amount}
          </Txt>
        )}
      </Row>
      <Txt kind="caption" tone="inkHint">
        {caption}
      </Txt>
    </>
  );
  return (
    <Row gap="hair">
      {box ? (
        <Tappable
          role="checkbox"
          aria-label={box.label}
          aria-checked={box.isChecked}
          onPress={() => box.onChange(isOut)}
          style={styles.slot}
        >
          <Icon
            name={isOut ? 'square-outline' : 'checkbox'}
            size={24}
            tone={isOut ? 'outline' : 'brand'}
          />
        </Tappable>
      ) : (
        <View style={styles.slot}>
          <Icon name="checkmark-circle" size={24} tone="success" />
        </View>
      )}
      {onPress ? (
        <Tappable onPress={onPress} style={styles.body}>
          {body}
        </Tappable>
      ) : (
        <Column fill>{body}</Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  slot: { width: size.touch, alignItems: 'center', justifyContent: 'center' },
  body: { flex: 1, justifyContent: 'center' },
});
