import { useMemo, useRef, useState } from 'react';
import type { View } from 'react-native';
import { encodeQrLink, toSharedList } from '@/domain/share';
import { imagePages } from '@/domain/share/export/imagePages';
import { listAsHtml } from '@/domain/share/export/printCard';
import { listWordsOf } from '@/hooks/share/listWordsOf';
import type { ListShare } from '@/hooks/share/useListShare';
import { useHandOff } from '@/hooks/useHandOff';
import { useTexts, type Texts } from '@/hooks/useTexts';
import { viewerUrl } from '@/services/viewerUrl';
import { Row } from '../ui/Flex';
import { PillButton } from '../ui/PillButton';
import { RoundButton } from '../ui/RoundButton';
import { Txt } from '../ui/Txt';
import { OmittedNotice } from './OmittedNotice';
import { PictureCard } from './PictureCard';
import { PictureRow } from './PictureRow';
import { PrintRow } from './PrintRow';

function layOut(input: ListShare['input'], texts: Texts) {
  const list = toSharedList(input);
  const words = listWordsOf(list, texts);
  const link = encodeQrLink(input, viewerUrl());
  // Under all the gifts, a code that opens only some of them would mislead.
  const qr = link.omitted.gifts === 0 ? link : undefined;
  const photos = new Map(input.gifts.map((gift) => [gift.number, gift.photoPath]));
  const pages = imagePages(list, words, {
    hasPhoto: ({ number }) => photos.get(number) !== undefined,
    withQr: qr !== undefined,
  });
  return { list, words, qr, pages, photos };
}

export function ImageShare({ input, markGiven }: ListShare) {
  const texts = useTexts();
  const { t } = texts;
  const { sendPicture } = useHandOff();
  const { list, words, qr, pages, photos } = useMemo(() => layOut(input, texts), [input, texts]);
  const card = useRef<View>(null);
  const [{ index, settled }, setView] = useState({ index: 0, settled: [] as number[] });
  const [sent, setSent] = useState<ReadonlySet<number>>(new Set());
  const page = pages[index] ?? { gifts: [], hasQr: false };
  const isPaged = pages.length > 1;
  const position = t('share.image.page', { page: index + 1, pages: pages.length });
  const turn = (by: number) =>
    setView({ index: (index + by + pages.length) % pages.length, settled: [] });
  const settle = (number: number) =>
    setView((now) =>
      now.settled.includes(number) ? now : { ...now, settled: [...now.settled, number] },
    );

  async function sendPage() {
    const name = `${t('share.fileName')}${isPaged ? `-${index + 1}` : ''}.png`;
    if (!(await sendPicture(card.current, name))) return;
    const sentNow = new Set(sent).add(index);
    setSent(sentNow);
    if (sentNow.size === pages.length) markGiven();
    if (index < pages.length - 1) turn(1);
  }

  const code = qr && { url: qr.url, caption: t('share.qr.caption') };
  return (
    <>
      <PrintRow
        gifts={input.gifts}
        pageWith={(thumbnails) => listAsHtml(list, words, { thumbnails, qr: code })}
        onPrinted={markGiven}
      >
        <PillButton
          grow
          icon="paper-plane-outline"
          label={isPaged ? t('share.image.sendPage', { page: index + 1 }) : t('share.image.send')}
          disabled={!page.gifts.every(({ number }) => settled.includes(number))}
          onPress={sendPage}
        />
      </PrintRow>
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
        list={list}
        subtitle={words.subtitle}
        description={index === 0 ? list.description : undefined}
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
