import { progressOf } from '@/domain/payments/groupGift';
import { useTexts } from '@/hooks/useTexts';
import { Column, Row } from '../ui/Flex';
import { Meter } from '../ui/Meter';
import { Txt } from '../ui/Txt';

type Props = { sums: Parameters<typeof progressOf>[0] };

export function GiftProgress({ sums }: Props) {
  const { t, money } = useTexts();
  const { percent, funded, excess, remaining } = progressOf(sums);
  const tone = funded ? 'success' : 'brand';
  const state = !funded
    ? t('payments.toGo', { amount: money(remaining) })
    : excess > 0
      ? t('payments.over', { amount: money(excess) })
      : t('payments.funded');
  return (
    <Column gap="hair">
      <Row spread>
        <Txt kind="label" fill>
          {t('payments.paidOf', { paid: money(sums.paid), goal: money(sums.goal) })}
        </Txt>
        <Txt kind="strong" tone={tone}>{`${percent}%`}</Txt>
      </Row>
      <Meter percent={percent} tone={tone} label={t('payments.progress')} />
      <Txt kind="caption" tone={funded ? 'success' : 'inkHint'}>
        {state}
      </Txt>
    </Column>
  );
}
