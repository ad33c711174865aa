import { useTexts } from '@/hooks/useTexts';
import { Column, Row } from '../ui/Flex';
import { PillButton } from '../ui/PillButton';
import { Txt } from '../ui/Txt';

type Props = { text: string; isFirst: boolean; onBringBack(): void };

export function SkippedLine({ text, isFirst, onBringBack }: Props) {
  const { t } = useTexts();
  return (
    <Column gap="tight">
      {isFirst && (
        <Column>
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
