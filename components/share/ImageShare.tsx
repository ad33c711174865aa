import { useMemo, useRef, useState } from 'react';
import type { View } from 'react-native';
import { imagePages } from '@/domain/share/export/imagePages';
import { listAsHtml } from '@/domain/share/export/printCard';
import { inWishOrder } from '@/domain/order';
import { encodeQrLink, toSharedList } from '@/domain/share';
import { useHandOff } from '@/hooks/useHandOff';
import type { ListShare } from '@/hooks/share/useListShare';
import { useListWords } from '@/hooks/share/useListWords';
import { useTexts } from '@/hooks/useTexts';
import { thumbnailsOf } from '@/services/photos/thumbnails';
import { printHtml } from '@/services/print';
import { viewerUrl } from '@/services/viewerUrl';
import { Row } from '../ui/Flex';
import { PillButton } from '../ui/PillButton';
import { RoundButton } from '../ui/RoundButton';
import { Txt } from '../ui/Txt';
import { OmittedNotice } from './OmittedNotice';
import { PictureCard } from './PictureCard';
import { PictureRow } from './PictureRow';

function layOut(input: ListShare['input']) {
  const list = toSharedList(input);
  const link = encodeQrLink(input, viewerUrl());
  // Under all the gifts, a code that opens only some of them would mislead.
  const qr = link.omitted.gifts === 0 ? link : undefined;
  const pages = imagePages(inWishOrder(list.gifts), qr !== undefined);
  const photos = new Map(input.gifts.map((gift) => [gift.number, gift.photoPath]));
  return { list, qr, pages, photos };
}

export function ImageShare({ input, markGiven, afterHandOff }: ListShare) {
  const { t } = useTexts();
  const { attempt, sendPicture } = useHandOff();
  const { list, qr, pages, photos } = useMemo(() => layOut(input), [input]);
  const words = useListWords(list);
  const card = useRef<View>(null);
  const [{ index, settled }, setProgress] = useState({ index: 0, settled: [] as number[] });
  const page = pages[index] ?? { gifts: [], hasQr: false };
  const isPaged = pages.length > 1;
  const position = t('share.image.page', { page: index + 1, pages: pages.length });
  const turn = (by: number) =>
    setProgress({ index: (index + by + pages.length) % pages.length, settled: [] });
  const settle = (number: number) =>
    setProgress((now) =>
      now.settled.includes(number) ? now : { ...now, settled: [...now.settled, number] },
    );

  async function sendPage() {
    const name = `${t('share.fileName')}${isPaged ? `-${index + 1}` : ''}.png`;
    const wasSent = await sendPicture(card.current, name);
    if (wasSent) markGiven();
    if (wasSent && index < pages.length - 1) turn(1);
  }

  async function print() {
    const thumbnails = await thumbnailsOf(input.gifts);
    const code = qr && { url: qr.url, caption: t('share.qr.caption') };
    return printHtml(listAsHtml(list, words, { thumbnails, qr: code }));
  }

  return (
    <>
      <Row wrap>
        <PillButton
          grow
          look="soft"
          icon="print-outline"
          label={t('share.image.print')}
          onPress={() => afterHandOff(attempt(print))}
        />
        <PillButton
          grow
          icon="paper-plane-outline"
          label={isPaged ? t('share.image.sendPage', { page: index + 1 }) : t('share.image.send')}
          disabled={!page.gifts.every(({ number }) => settled.includes(number))}
          onPress={sendPage}
        />
      </Row>
      {isPaged && (
        <Row spread>
          <RoundButton
            filled
            icon="chevron-back"
            label={t('share.image.previous')}
            onPress={() => turn(-1)}
          />
          <Txt kind="label">{position}</Txt>
          <RoundButton
            filled
            icon="chevron-forward"
            label={t('share.image.next')}
            onPress={() => turn(1)}
          />
        </Row>
      )}
      {qr && page.hasQr && <OmittedNotice omitted={qr.omitted} about="qr" />}
      <PictureCard
        ref={card}
        title={list.name}
        subtitle={words.subtitle}
        qrUrl={page.hasQr ? qr?.url : undefined}
        footer={isPaged ? position : t('common.appName')}
      >
        {page.gifts.map((gift) => (
          <PictureRow
            key={gift.number}
            gift={gift}
            photo={photos.get(gift.number)}
            words={words}
            onSettled={() => settle(gift.number)}
          />
        ))}
      </PictureCard>
    </>
  );
}
