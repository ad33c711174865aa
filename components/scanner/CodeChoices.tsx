import type { Code } from '@/domain/scanner/identify';
import { useTexts } from '@/hooks/useTexts';
import { Row } from '../ui/Flex';
import { PillButton } from '../ui/PillButton';
import { Txt } from '../ui/Txt';

/** Reads that disagree or could not be confirmed. The digits printed on the box settle it. */
export function CodeChoices({ codes, onChoose }: { codes: Code[]; onChoose(code: Code): void }) {
  const { t } = useTexts();
  return (
    <>
      <Txt kind="note" center>
        {t('scanner.found.choose', { count: codes.length })}
      </Txt>
      <Row wrap>
        {codes.map((code) => (
          <PillButton key={code.text} grow small label={code.text} onPress={() => onChoose(code)} />
        ))}
      </Row>
    </>
  );
}
