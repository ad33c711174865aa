import { useTexts } from '@/hooks/useTexts';
import { space } from '@/theme/metrics';
import { Column, Row } from '../ui/Flex';
import { PillButton } from '../ui/PillButton';
import { Txt } from '../ui/Txt';

const SECTION = { paddingTop: space.cardGap };

type Props = { text: string; isFirst: boolean; onBringBack(): void };

export function SkippedLine({ text, isFirst, onBringBack }: Props) {
  const { t } = useTexts();
  return (
    <Column gap="tight">
      {isFirst && (
        <Column style={SECTION}>
          <Txt kind="subtitle">{t('paste.skipped.title')}</Txt>
          <Txt kind="note" tone="inkSoft">
            {t('paste.skipped.body')}
          </Txt>
        </Column>
      )}
      <Row>
        <Txt kind="note" tone="inkSoft" numberOfLines={2} fill>
          {text}
        </Txt>
        <PillButton
          small
          look="soft"
          label={t('paste.skipped.bringBack')}
          spokenLabel={`${t('paste.skipped.bringBack')}: ${text}`}
          onPress={onBringBack}
        />
      </Row>
    </Column>
  );
}
