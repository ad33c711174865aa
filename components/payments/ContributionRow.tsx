import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Entry } from '@/domain/payments/ledger';
import { useCommand } from '@/hooks/useCommand';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { markPaid } from '@/store/commands/payments';
import { useAppStore } from '@/store/hooks';
import { size } from '@/theme/metrics';
import { Row } from '../ui/Flex';
import { RoundButton } from '../ui/RoundButton';
import { Tappable } from '../ui/Tappable';
import { Txt } from '../ui/Txt';

type Props = { entry: Entry; namesGift: boolean; onRemind(entry: Entry): void };

export const ContributionRow = memo(function ContributionRow({
  entry,
  namesGift,
  onRemind,
}: Props) {
  const stack = useStack();
  const store = useAppStore();
  const { run } = useCommand();
  const { t, money, date } = useTexts();
  const { id, contributor: name, amount, status } = entry.contribution;
  const giftId = entry.gift.id;
  const isPaid = status === 'paid';
  const edit = () => stack.navigate('ContributionEditor', { giftId, contributionId: id });

  function tick() {
    if (store.getState().records.contributions[id]?.status === 'paid') return;
    run(markPaid(id), {
      undoable: t('payments.markedPaid', { name, amount: money(amount) }),
      secondAction: { label: t('payments.correct'), onPress: edit },
    });
  }

  return (
    <Row gap="hair">
      {isPaid ? (
        <RoundButton
          icon="checkmark-circle"
          tone="success"
          label={t('payments.editOf', { name })}
          onPress={edit}
        />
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
        <Txt kind="caption" tone="inkHint">
          {[
            t(`payments.statuses.${status}`),
            date(entry.contribution.date),
            namesGift && entry.gift.name,
          ]
            .filter(Boolean)
            .join(' · ')}
        </Txt>
      </Tappable>
      {isPaid || entry.isFunded ? (
        <View style={styles.spacer} />
      ) : (
        <RoundButton
          icon="paper-plane-outline"
          tone="brand"
          label={t('payments.remind.title', { name })}
          onPress={() => onRemind(entry)}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  body: { flex: 1, justifyContent: 'center' },
  spacer: { width: size.touch },
});
