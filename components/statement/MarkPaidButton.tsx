import { sumOf } from '@/domain/payments/listMoney';
import type { Line } from '@/domain/statement/review';
import { useTexts } from '@/hooks/useTexts';
import { Column } from '../ui/Flex';
import { PillButton } from '../ui/PillButton';
import { Txt } from '../ui/Txt';

export function MarkPaidButton({ lines, onPress }: { lines: readonly Line[]; onPress(): void }) {
  const { t, money } = useTexts();
  const ticked = lines.filter(({ isTicked }) => isTicked).map(({ credit }) => credit);
  const count = ticked.length;
  return (
    <Column gap="tight">
      <Txt kind="caption" tone="inkSoft" center aria-live="polite">
        {t('statement.total', { amount: money(sumOf(ticked)) })}
      </Txt>
      <PillButton
        label={count > 0 ? t('statement.mark', { count }) : t('statement.markNone')}
        disabled={count === 0}
        onPress={onPress}
      />
    </Column>
  );
}
