import type { ReactNode } from 'react';
import { usePrinting } from '@/hooks/share/usePrinting';
import { useTexts } from '@/hooks/useTexts';
import type { Gift } from '@/types/gift';
import { Column, Row } from '../ui/Flex';
import { Meter } from '../ui/Meter';
import { PillButton } from '../ui/PillButton';
import { Txt } from '../ui/Txt';

type Props = {
  gifts: readonly Gift[];
  pageWith(thumbnails: Map<number, string>): string;
  onPrinted(): void;
  /** The button beside Print. */
  children: ReactNode;
};

/** The Print button, and under it the progress of the photos while they are prepared. */
export function PrintRow({ gifts, pageWith, onPrinted, children }: Props) {
  const { t } = useTexts();
  const { print, cancel, percent } = usePrinting(gifts);
  return (
    <>
      <Row wrap>
        <PillButton
          grow
          look="soft"
          icon="print-outline"
          label={t('share.image.print')}
          onPress={async () => (await print(pageWith)) && onPrinted()}
        />
        {children}
      </Row>
      {percent !== undefined && (
        <Row gap="cardGap">
          <Column fill gap="hair">
            <Txt kind="note" tone="inkSoft">
              {t('share.image.preparing')}
            </Txt>
            <Meter percent={percent} label={t('share.image.preparing')} />
          </Column>
          <PillButton small look="plain" label={t('common.cancel')} onPress={cancel} />
        </Row>
      )}
    </>
  );
}
