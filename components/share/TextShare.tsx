import { useMemo } from 'react';
import { listAsText } from '@/domain/share/export/listText';
import { toSharedList } from '@/domain/share';
import { useHandOff } from '@/hooks/useHandOff';
import type { ListShare } from '@/hooks/share/useListShare';
import { listWordsOf } from '@/hooks/share/listWordsOf';
import { useTexts } from '@/hooks/useTexts';
import { Notice } from '../ui/Notice';
import { Quote } from '../ui/Quote';
import { CopyOrSend } from './CopyOrSend';

const PREVIEW_LINES = 40;
/** One WhatsApp message; Android's share sheet itself fails somewhere above this. */
const MAX_MESSAGE_LENGTH = 65_000;

export function TextShare({ input, afterHandOff }: ListShare) {
  const texts = useTexts();
  const { t } = texts;
  const { copy, send, sendAsFile } = useHandOff();
  const text = useMemo(() => {
    const list = toSharedList(input);
    return listAsText(list, listWordsOf(list, texts));
  }, [input, texts]);
  const lines = text.split('\n', PREVIEW_LINES + 1);
  const fitsMessage = text.length <= MAX_MESSAGE_LENGTH;
  return (
    <>
      {!fitsMessage && <Notice text={t('share.text.asFile')} />}
      <CopyOrSend
        copyLabel={t('share.text.copy')}
        onCopy={fitsMessage ? () => afterHandOff(copy(text, t('share.text.copied'))) : undefined}
        onSend={() =>
          afterHandOff(fitsMessage ? send(text) : sendAsFile(text, `${t('share.fileName')}.txt`))
        }
      />
      <Quote>{lines.map((line, index) => (index < PREVIEW_LINES ? line : '…')).join('\n')}</Quote>
    </>
  );
}
