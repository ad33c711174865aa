import { isUnnamed } from '@/domain/scanner/unnamed';
import { hostOf } from '@/domain/storeLink';
import type { Row as PasteRow } from '@/hooks/paste/usePreview';
import { themedStyles } from '@/hooks/usePalette';
import { useTexts } from '@/hooks/useTexts';
import { radius, space } from '@/theme/metrics';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { RoundButton } from '../ui/RoundButton';
import { Tag } from '../ui/Tag';
import { Tappable } from '../ui/Tappable';
import { Txt } from '../ui/Txt';

type Props = { row: PasteRow; fits: boolean; onToggle(): void; onEdit(): void };

export function PreviewCard({ row, fits, onToggle, onEdit }: Props) {
  const styles = useStyles();
  const { t, money } = useTexts();
  const { gift, isIncluded, doubt, lines } = row;
  const facts = [
    gift.quantity > 1 && t('paste.units', { count: gift.quantity }),
    gift.price !== undefined && money(gift.price),
    gift.category,
    gift.store,
    gift.link && (gift.store ? t('gifts.fieldWords.link') : hostOf(gift.link)),
  ].filter(Boolean);
  const warnings = [
    doubt && t(`paste.doubts.${doubt}`),
    isIncluded && !fits && t('paste.doesNotFit'),
    isUnnamed(gift) && t('scanner.unnamed.tag'),
    gift.unread && t('paste.unread', { text: gift.unread }),
  ].filter((warning) => typeof warning === 'string');

  return (
    <Row gap="hair" style={styles.card}>
      <Tappable role="checkbox" aria-checked={isIncluded} onPress={onToggle} style={styles.choice}>
        <Icon
          name={isIncluded ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          tone={isIncluded ? 'brand' : 'inkHint'}
        />
        <Column fill gap="hair">
          <Txt kind="strong" tone={isIncluded ? 'ink' : 'inkHint'} numberOfLines={3}>
            {gift.name}
          </Txt>
          {facts.length > 0 && (
            <Txt kind="note" tone="inkSoft">
              {facts.join(' · ')}
            </Txt>
          )}
          {gift.notes && (
            <Txt kind="caption" tone="inkHint" numberOfLines={2}>
              {gift.notes}
            </Txt>
          )}
          {(warnings.length > 0 || lines > 1) && (
            <Row wrap gap="hair">
              {lines > 1 && <Tag label={t('paste.merged', { count: lines })} />}
              {warnings.map((label) => (
                <Tag key={label} tone="amber" label={label} />
              ))}
            </Row>
          )}
        </Column>
      </Tappable>
      <RoundButton
        icon="create-outline"
        tone="inkSoft"
        label={t('paste.correct', { name: gift.name })}
        onPress={onEdit}
      />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { paddingRight: space.hair, borderRadius: radius.card, backgroundColor: colors.card },
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.cardGap,
    paddingVertical: space.cardGap,
    paddingLeft: space.cardGap,
  },
}));
