import { useEffect, useEffectEvent } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { factsLine, type ListWords } from '@/domain/share/export/listWords';
import { usePhotoUri } from '@/hooks/gifts/usePhotoUri';
import { palettes } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';
import type { SharedGift } from '@/types/sharedList';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Txt } from '../ui/Txt';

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
  const price = words.price(gift);
  const facts = factsLine(gift, words);
  return (
    <Row gap="cardGap" style={styles.row}>
      <View aria-hidden style={styles.thumbnail}>
        <Icon name="gift-outline" tone="outline" />
        {/* Not expo-image: a capture could catch its fade, and html2canvas would stretch it. */}
        {uri && (
          <Image
            source={{ uri }}
            fadeDuration={0}
            onLoadEnd={onSettled}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <Column fill>
        <Txt kind="label" allowFontScaling={false}>
          {gift.name}
        </Txt>
        <Txt kind="caption" tone="inkSoft" allowFontScaling={false}>
          <Txt kind="caption" tone="brand" allowFontScaling={false}>
            {price}
          </Txt>
          {price && facts ? ` · ${facts}` : facts}
        </Txt>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.fieldGap },
  thumbnail: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: palettes.light.tile,
  },
});
