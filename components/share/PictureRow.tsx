import { useEffect, useEffectEvent } from 'react';
import { Image, StyleSheet } from 'react-native';
import { PICTURE_PHOTO_SIDE } from '@/domain/share/export/imagePages';
import { factsLine, priceLine, type ListWords } from '@/domain/share/export/listWords';
import { tidy } from '@/domain/text';
import { usePhotoUri } from '@/hooks/gifts/usePhotoUri';
import { palettes } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';
import type { SharedGift } from '@/types/sharedList';
import { Column, Row } from '../ui/Flex';
import { PictureText } from './PictureText';

type Props = {
  gift: SharedGift;
  photo: string | undefined;
  words: ListWords;
  /** Called once the photo has loaded, or has turned out to be missing. */
  onSettled(): void;
};

export function PictureRow({ gift, photo, words, onSettled }: Props) {
  const uri = usePhotoUri(photo);
  const settle = useEffectEvent(onSettled);
  useEffect(() => {
    if (uri === null) settle();
  }, [uri]);
  return (
    <Row gap="cardGap" style={styles.row}>
      {/* Not expo-image: a capture could catch its fade, and html2canvas would stretch it. */}
      {uri && (
        <Image
          aria-hidden
          source={{ uri }}
          fadeDuration={0}
          onLoadEnd={onSettled}
          style={styles.photo}
        />
      )}
      <Column fill>
        <Row style={styles.title}>
          <PictureText kind="label" tone={gift.taken ? 'inkHint' : 'ink'} fill text={gift.name} />
          <PictureText
            kind="label"
            tone="brand"
            style={styles.price}
            text={priceLine(gift, words)}
          />
        </Row>
        <PictureText tone="inkSoft" text={factsLine(gift, words)} />
        <PictureText tone="inkHint" text={gift.notes && tidy(gift.notes)} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: space.fieldGap,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: palettes.light.divider,
  },
  title: { alignItems: 'flex-start' },
  price: { flexShrink: 0 },
  photo: {
    width: PICTURE_PHOTO_SIDE,
    height: PICTURE_PHOTO_SIDE,
    borderRadius: radius.field,
    backgroundColor: palettes.light.tile,
  },
});
