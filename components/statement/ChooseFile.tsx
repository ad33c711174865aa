import { MAX_STATEMENT_BYTES } from '@/domain/statement/credit';
import { useTexts } from '@/hooks/useTexts';
import type { ReadFailure } from '@/services/statement';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Notice } from '../ui/Notice';
import { PillButton } from '../ui/PillButton';
import { Scroll } from '../ui/Scroll';
import { Txt } from '../ui/Txt';

type Props = { failure?: ReadFailure | { reason: 'notReceived' }; onPick(): Promise<void> };

const STEPS = [
  ['export', 'business-outline'],
  ['choose', 'document-text-outline'],
  ['check', 'checkmark-done-outline'],
] as const;

export function ChooseFile({ failure, onPick }: Props) {
  const { t } = useTexts();
  const facts = {
    megabytes: MAX_STATEMENT_BYTES / 1_000_000,
    row: (failure && 'row' in failure && failure.row) || '',
  };
  return (
    <Scroll>
      {failure && <Notice kind="error" text={t(`statement.refused.${failure.reason}`, facts)} />}
      <Card>
        <Txt kind="subtitle">{t('statement.intro')}</Txt>
        {STEPS.map(([step, icon]) => (
          <Row key={step} gap="cardGap">
            <IconTile name={icon} />
            <Txt kind="note" tone="inkSoft" fill>
              {t(`statement.steps.${step}`, facts)}
            </Txt>
          </Row>
        ))}
      </Card>
      <PillButton icon="folder-open-outline" label={t('statement.pick')} onPress={onPick} />
      <Row>
        <Icon name="lock-closed-outline" size={16} tone="inkHint" />
        <Txt kind="caption" tone="inkHint" fill>
          {t('statement.private')}
        </Txt>
      </Row>
    </Scroll>
  );
}
