import { useHandOff } from '@/hooks/useHandOff';
import type { ListShare } from '@/hooks/share/useListShare';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import { linkFor } from '@/store/selectors/share';
import { Notice } from '../ui/Notice';
import { Quote } from '../ui/Quote';
import { Txt } from '../ui/Txt';
import { CopyOrSend } from './CopyOrSend';
import { OmittedNotice } from './OmittedNotice';

/** Where WhatsApp is reported to start cutting links. */
const CHAT_SAFE_LENGTH = 2250;

export function LinkShare({ input, afterHandOff }: ListShare) {
  const { t } = useTexts();
  const { copy, send } = useHandOff();
  const { url, omitted, oversize, opens } = useAppSelector((state) => linkFor(state, input.list));
  if (!opens) return <Notice kind="warning" text={t('share.link.tooLarge')} />;
  const message = `${t('share.link.message', { name: input.list.name })}\n${url}`;
  return (
    <>
      <Txt kind="note" tone="inkSoft">
        {t('share.link.about')}
      </Txt>
      <Quote numberOfLines={4}>{message}</Quote>
      <OmittedNotice omitted={omitted} about="link" />
      {url.length > CHAT_SAFE_LENGTH && (
        <Notice
          kind={oversize ? 'warning' : 'info'}
          text={t(oversize ? 'share.link.oversize' : 'share.link.long')}
        />
      )}
      <CopyOrSend
        copyLabel={t('share.link.copy')}
        onCopy={() => afterHandOff(copy(url, t('share.link.copied')))}
        onSend={() => afterHandOff(send(message))}
      />
    </>
  );
}
