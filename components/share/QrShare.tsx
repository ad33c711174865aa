import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import type { View } from 'react-native';
import { encodeQrLink, toSharedList } from '@/domain/share';
import { useHandOff } from '@/hooks/useHandOff';
import type { ListShare } from '@/hooks/share/useListShare';
import { listWordsOf } from '@/hooks/share/listWordsOf';
import { useTexts } from '@/hooks/useTexts';
import { viewerUrl } from '@/services/viewerUrl';
import { PillButton } from '../ui/PillButton';
import { OmittedNotice } from './OmittedNotice';
import { PictureCard } from './PictureCard';

/** About as long as a guest needs to point a camera. */
const SCANNING_MS = 3000;

export function QrShare({ input, markGiven, afterHandOff }: ListShare) {
  const texts = useTexts();
  const { t } = texts;
  const { sendPicture } = useHandOff();
  const { url, omitted } = useMemo(() => encodeQrLink(input, viewerUrl()), [input]);
  const { subtitle } = listWordsOf(toSharedList({ ...input, gifts: [] }), texts);
  const card = useRef<View>(null);

  // A code on screen may be scanned, but a glance at it must not clear "changed since shared".
  const countAsShared = useEffectEvent(markGiven);
  const wasNeverShared = input.list.sharedVersion === undefined;
  useEffect(() => {
    if (wasNeverShared) return countAsShared();
    const timer = setTimeout(() => countAsShared(), SCANNING_MS);
    return () => clearTimeout(timer);
  }, [wasNeverShared]);

  return (
    <>
      <OmittedNotice omitted={omitted} about="qr" />
      <PictureCard ref={card} list={input.list} subtitle={subtitle} qrUrl={url} />
      <PillButton
        icon="download-outline"
        label={t('share.qr.save')}
        onPress={() => afterHandOff(sendPicture(card.current, `${t('share.fileName')}-qr.png`))}
      />
    </>
  );
}
