import { valueOf, type Line, type Question } from '@/domain/givers/replies/verdict';
import { factWords, lineText } from '@/hooks/givers/giverWords';
import type { ReviewRow } from '@/hooks/givers/useReplyReview';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { Card } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { Column, Row } from '../ui/Flex';
import { Notice } from '../ui/Notice';
import { Tag } from '../ui/Tag';
import { Txt } from '../ui/Txt';
import { LetDownButton } from './LetDownButton';

type OnAnswer = (id: string, value: string) => void;

const TAGS = {
  waiting: { icon: 'help-circle', tone: 'amber' },
  ready: { icon: 'add-circle-outline', tone: 'success' },
  done: { icon: 'checkmark-circle', tone: 'success' },
  readOnly: { icon: 'lock-closed', tone: 'amber' },
  unknownList: { icon: 'arrow-redo-outline', tone: 'amber' },
  recorded: { icon: 'checkmark', tone: 'inkSoft' },
  repeated: { icon: 'copy-outline', tone: 'inkSoft' },
  replaced: { icon: 'swap-horizontal', tone: 'inkSoft' },
} as const;

function LineText({ line }: { line: Line }) {
  const texts = useTexts();
  const isOut = line.state === 'withdrawn' || line.state === 'leftOut';
  const state = line.state && texts.t(`givers.replies.states.${line.state}`);
  return (
    <Txt kind="note" tone={isOut ? 'amber' : 'inkSoft'}>
      {[lineText(line, texts), state].filter(Boolean).join(' · ')}
    </Txt>
  );
}

function Asked({ question, onAnswer }: { question: Question; onAnswer: OnAnswer }) {
  const texts = useTexts();
  const text = texts.t(`givers.replies.questions.${question.kind}`, factWords(question, texts));
  return (
    <Column gap="tight">
      <Txt kind="label">{text}</Txt>
      <Chips
        label={text}
        choices={question.options.map((option) => ({
          value: valueOf(option),
          label: texts.t(`givers.replies.options.${option.kind}`, factWords(option, texts)),
        }))}
        value={question.answer && valueOf(question.answer)}
        onChange={(value) => onAnswer(question.id, value)}
      />
    </Column>
  );
}

type Props = ReviewRow & { listName: string | undefined; onAnswer: OnAnswer };

/** One reply: who gives what, what will come of it, and what only the owner can decide. */
export function VerdictCard({ verdict, isDone, listName, onAnswer }: Props) {
  const stack = useStack();
  const texts = useTexts();
  const { t } = texts;
  const status = isDone ? 'done' : verdict.status;
  return (
    <Card>
      <Column gap="hair">
        <Row spread wrap gap="hair">
          <Txt kind="strong">{verdict.giver}</Txt>
          <Tag {...TAGS[status]} label={t(`givers.replies.statuses.${status}`)} />
        </Row>
        {listName && (
          <Txt kind="caption" tone="inkHint">
            {listName}
          </Txt>
        )}
        {verdict.lines.map((line, index) => (
          <LineText key={index} line={line} />
        ))}
        {verdict.lines.length === 0 && (
          <Txt kind="note" tone="inkSoft">
            {t('givers.replies.givesNothing')}
          </Txt>
        )}
        {(status === 'unknownList' || status === 'repeated' || status === 'replaced') && (
          <Txt kind="caption" tone="inkHint">
            {t(`givers.replies.because.${status}`)}
          </Txt>
        )}
      </Column>
      {status === 'readOnly' && (
        <Notice
          kind="warning"
          text={t('givers.replies.because.readOnly')}
          action={{ label: t('common.seePremium'), onPress: () => stack.navigate('Paywall', {}) }}
        />
      )}
      {verdict.notes.map((note, index) => (
        <Notice key={index} text={t(`givers.replies.notes.${note.kind}`, factWords(note, texts))} />
      ))}
      {!isDone &&
        verdict.questions.map((question) => (
          <Asked key={question.id} question={question} onAnswer={onAnswer} />
        ))}
      {verdict.letDown.length > 0 && <LetDownButton verdict={verdict} withLink={isDone} />}
    </Card>
  );
}
