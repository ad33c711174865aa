import { useMemo } from 'react';
import { listAsText } from '@/domain/export/listText';
import { toSharedList } from '@/domain/share';
import { useHandOff } from '@/hooks/useHandOff';
import type { ListShare } from '@/hooks/useListShare';
import { useListWords } from '@/hooks/useListWords';
import { useTexts } from '@/hooks/useTexts';
import { Row } from '../ui/Flex';
import { Notice } from '../ui/Notice';
import { PillButton } from '../ui/PillButton';
import { Quote } from '../ui/Quote';

const PREVIEW_LINES = 40;
/** One WhatsApp message; Android's share sheet itself fails somewhere above this. */
const MAX_MESSAGE_LENGTH = 65_000;

export function TextShare({ input, afterHandOff }: ListShare) {
  const { t } = useTexts();
  const { copy, send, sendAsFile } = useHandOff();
  const list = useMemo(() => toSharedList(input), [input]);
  const words = useListWords(list);
  const text = useMemo(() => listAsText(list, words), [list, words]);
  const lines = text.split('\n', PREVIEW_LINES + 1);
  const fitsMessage = text.length <= MAX_MESSAGE_LENGTH;
  return (
    <>
      {!fitsMessage && <Notice text={t('sharing.text.asFile')} />}
      <Row wrap>
        {fitsMessage && (
          <PillButton
            grow
            look="soft"
            icon="copy-outline"
            label={t('sharing.text.copy')}
            onPress={() => afterHandOff(copy(text, t('sharing.text.copied')))}
          />
        )}
        <PillButton
          grow
          icon="paper-plane-outline"
          label={t('sharing.send')}
          onPress={() =>
            afterHandOff(
              fitsMessage ? send(text) : sendAsFile(text, `${t('sharing.fileName')}.txt`),
            )
          }
        />
      </Row>
      <Quote>{lines.map((line, index) => (index < PREVIEW_LINES ? line : '…')).join('\n')}</Quote>
    </>
  );
}
