import { useMemo, useRef } from 'react';
import type { View } from 'react-native';
import { encodeQrLink, toSharedList } from '@/domain/share';
import { useHandOff } from '@/hooks/useHandOff';
import type { ListShare } from '@/hooks/share/useListShare';
import { useListWords } from '@/hooks/share/useListWords';
import { useTexts } from '@/hooks/useTexts';
import { viewerUrl } from '@/services/viewerUrl';
import { PillButton } from '../ui/PillButton';
import { OmittedNotice } from './OmittedNotice';
import { PictureCard } from './PictureCard';

export function QrShare({ input, afterHandOff }: ListShare) {
  const { t } = useTexts();
  const { sendPicture } = useHandOff();
  const { url, omitted } = useMemo(() => encodeQrLink(input, viewerUrl()), [input]);
  const { subtitle } = useListWords(toSharedList({ ...input, gifts: [], contributions: [] }));
  const card = useRef<View>(null);
  return (
    <>
      <OmittedNotice omitted={omitted} about="qr" />
      <PictureCard ref={card} title={input.list.name} subtitle={subtitle} qrUrl={url} />
      <PillButton
        icon="download-outline"
        label={t('share.qr.save')}
        onPress={() => afterHandOff(sendPicture(card.current, `${t('share.fileName')}-qr.png`))}
      />
    </>
  );
}
