import { memo } from 'react';
import { formatDayAndMonth } from '@/domain/calendar';
import { contributorOf } from '@/domain/statement/choices';
import { pledgesIn, type Line, type Use } from '@/domain/statement/review';
import { restOf } from '@/domain/statement/settle';
import { sumOf } from '@/domain/payments/listMoney';
import { usePurposeName } from '@/hooks/statement/usePurposeName';
import { themedStyles } from '@/hooks/usePalette';
import { useTexts } from '@/hooks/useTexts';
import { radius, space } from '@/theme/metrics';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { RoundButton } from '../ui/RoundButton';
import { Tappable } from '../ui/Tappable';
import { Txt } from '../ui/Txt';

type Props = {
  line: Line;
  listId?: string;
  onChoose(key: string, use: Use | undefined): void;
  onEdit(line: Line): void;
};

/** A credit, and what it would pay. One with no use yet opens the choice of one. */
export const CreditRow = memo(function CreditRow({ line, listId, onChoose, onEdit }: Props) {
  const styles = useStyles();
  const { t, money, language } = useTexts();
  const nameOf = usePurposeName(listId);
  const { credit, use, warning, doubt, isTicked } = line;
  const pledges = pledgesIn(use);
  const targets = use && 'payment' in use ? [use.payment] : pledges;
  const payer = contributorOf(credit) || credit.text || t('statement.noDescription');
  const name = targets[0]?.contributor ?? payer;
  const date = formatDayAndMonth(credit.date, language);
  const pledged = sumOf(pledges);
  const rest = restOf(line);
  const notes = [
    warning && t(`statement.doubts.${warning}`),
    doubt && doubt !== 'amount' && doubt !== 'returned' && t(`statement.doubts.${doubt}`),
    pledged > 0 && pledged !== credit.amount && t('statement.pledged', { amount: money(pledged) }),
    rest > 0 && t('statement.rest', { amount: money(rest) }),
  ].filter(Boolean);

  const icon = isTicked ? 'checkmark-circle' : use ? 'ellipse-outline' : 'add-circle-outline';
  return (
    <Row gap="hair" style={styles.card}>
      <Tappable
        {...(use && { role: 'checkbox', 'aria-checked': isTicked })}
        onPress={() => (use ? onChoose(credit.key, isTicked ? undefined : use) : onEdit(line))}
        style={[styles.body, !use && styles.alone]}
      >
        <Icon name={icon} size={24} tone={isTicked ? 'success' : use ? 'outline' : 'brand'} />
        <Column fill>
          <Row spread wrap gap="hair">
            <Txt kind="strong" numberOfLines={2}>
              {name}
            </Txt>
            <Txt kind="strong">{money(credit.amount)}</Txt>
          </Row>
          {use && (
            <Txt kind="note" tone="inkSoft" numberOfLines={pledges.length || 1}>
              {targets.map(nameOf).join(' + ')}
            </Txt>
          )}
          <Txt kind="caption" tone="inkHint">
            {use ? t('statement.source', { payer, date }) : date}
          </Txt>
          {notes.length > 0 && (
            <Txt kind="caption" tone="amber">
              {notes.join(' ')}
            </Txt>
          )}
        </Column>
      </Tappable>
      {use && (
        <RoundButton
          icon="swap-horizontal"
          tone="inkHint"
          label={t('statement.change', { payer })}
          onPress={() => onEdit(line)}
        />
      )}
    </Row>
  );
});

const useStyles = themedStyles((colors) => ({
  card: { paddingRight: space.hair, borderRadius: radius.card, backgroundColor: colors.card },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.cardGap,
    paddingVertical: space.cardGap,
    paddingLeft: space.cardGap,
  },
  alone: { paddingRight: space.cardGap },
}));
