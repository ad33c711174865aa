import { useTexts } from '@/hooks/useTexts';
import { Row } from '../ui/Flex';
import { PillButton } from '../ui/PillButton';

type Props = {
  copyLabel: string;
  /** Absent for what is too long to paste. */
  onCopy: (() => unknown) | undefined;
  onSend(): unknown;
};

export function CopyOrSend({ copyLabel, onCopy, onSend }: Props) {
  const { t } = useTexts();
  return (
    <Row wrap>
      {onCopy && (
        <PillButton grow look="soft" icon="copy-outline" label={copyLabel} onPress={onCopy} />
      )}
      <PillButton grow icon="paper-plane-outline" label={t('share.send')} onPress={onSend} />
    </Row>
  );
}
