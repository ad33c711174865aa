import type { Question } from '@/hooks/useDialogs';
import { useTexts } from '@/hooks/useTexts';
import { Row } from '../ui/Flex';
import { PillButton } from '../ui/PillButton';
import { Sheet } from '../ui/Sheet';
import { Txt } from '../ui/Txt';

type Props = { question: Question; onAnswer(isConfirmed: boolean): void };

export function ConfirmSheet({ question, onAnswer }: Props) {
  const { t } = useTexts();
  const { title, body, confirm, cancel = t('common.cancel'), destructive } = question;
  return (
    <Sheet title={title} onClose={() => onAnswer(false)}>
      {body && <Txt tone="inkSoft">{body}</Txt>}
      <Row wrap>
        <PillButton grow look="soft" label={cancel} onPress={() => onAnswer(false)} />
        <PillButton
          grow
          look={destructive ? 'danger' : 'solid'}
          label={confirm}
          onPress={() => onAnswer(true)}
        />
      </Row>
    </Sheet>
  );
}
