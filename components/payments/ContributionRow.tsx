import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate, formatDayAndMonth } from '@/domain/calendar';
import { isDue, type Entry } from '@/domain/payments/ledger';
import { useCommand } from '@/hooks/useCommand';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { useToday } from '@/hooks/useToday';
import { markPaid } from '@/store/commands/payments';
import { useAppStore } from '@/store/hooks';
import { size } from '@/theme/metrics';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { RoundButton } from '../ui/RoundButton';
import { Tappable } from '../ui/Tappable';
import { Txt } from '../ui/Txt';

type Props = {
  listId: string;
  entry: Entry;
  namesGift: boolean;
  onRemind(person: string): void;
  /** Called with the row's id just before it is marked as paid. */
  onTick?(id: string): void;
};

/** Its height is the same paid or not, so a tick never moves the rows below it. */
export const ContributionRow = memo(function ContributionRow(props: Props) {
  const { listId, entry, namesGift, onRemind, onTick } = props;
  const stack = useStack();
  const store = useAppStore();
  const { run } = useCommand();
  const { t, money, language } = useTexts();
  const today = useToday();
  const { id, contributor: name, amount, status, date } = entry.contribution;
  const isPaid = status === 'paid';
  const day = (date.slice(0, 4) === today.slice(0, 4) ? formatDayAndMonth : formatDate)(
    date,
    language,
  );
  const purpose = entry.gift?.name ?? t('payments.wholeList');
  const edit = () => stack.navigate('ContributionEditor', { listId, contributionId: id });

  function tick() {
    if (store.getState().records.contributions[id]?.status === 'paid') return;
    onTick?.(id);
    run(markPaid(id), {
      undoable: t('payments.markedPaid', { name, amount: money(amount) }),
      secondAction: { label: t('payments.correct'), onPress: edit },
    });
  }

  return (
    <Row gap="hair">
      {isPaid ? (
        // Not a button, so the second tap of a double tap does nothing.
        <View style={styles.slot}>
          <Icon name="checkmark-circle" size={24} tone="success" />
        </View>
      ) : (
        <RoundButton
          icon="ellipse-outline"
          tone="outline"
          label={t('payments.markPaid', { name })}
          onPress={tick}
        />
      )}
      <Tappable onPress={edit} style={styles.body}>
        <Row spread wrap gap="hair">
          <Txt kind="strong">{name}</Txt>
          <Txt kind="strong" tone={isPaid ? 'success' : 'amber'}>
            {money(amount)}
          </Txt>
        </Row>
        <Txt kind="caption" tone="inkHint" numberOfLines={1}>
          {[t(`payments.statuses.${status}`), namesGift && purpose, day]
            .filter(Boolean)
            .join(' · ')}
        </Txt>
      </Tappable>
      {!isDue(entry) ? (
        <View style={styles.slot} />
      ) : (
        <RoundButton
          icon="paper-plane-outline"
          tone="brand"
          label={t('payments.remind.title', { name })}
          onPress={() => onRemind(entry.person)}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  body: { flex: 1, justifyContent: 'center' },
  slot: { width: size.touch, alignItems: 'center' },
});
