import { totalsOfGivers, type Giver } from '@/domain/givers/byPerson';
import { useTexts } from '@/hooks/useTexts';
import { Card } from '../ui/Card';
import { Column } from '../ui/Flex';
import { Txt } from '../ui/Txt';

export function GiverTotals({ givers, listName }: { givers: readonly Giver[]; listName: string }) {
  const { t, money } = useTexts();
  const totals = totalsOfGivers(givers);
  const lines = [
    totals.given > 0 && t('givers.totals.gifts', totals),
    totals.money > 0 &&
      t('givers.totals.money', { paid: money(totals.paid), total: money(totals.money) }),
    totals.people > 0 && t('givers.totals.thanks', totals),
  ];
  return (
    <Card>
      <Column gap="hair">
        <Txt kind="subtitle">{listName}</Txt>
        <Txt kind="note" tone="inkSoft">
          {lines.filter(Boolean).join('\n')}
        </Txt>
      </Column>
    </Card>
  );
}
