import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { PaletteContext } from '@/hooks/usePalette';
import { useTexts } from '@/hooks/useTexts';
import { palettes } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';
import type { SharedList } from '@/types/sharedList';
import { OccasionArt } from '../lists/OccasionArt';
import { Column, Row } from '../ui/Flex';
import { QrCode } from '../ui/QrCode';
import { PictureText } from './PictureText';

type Props = {
  ref: Ref<View>;
  list: Pick<SharedList, 'name' | 'occasion'>;
  subtitle: string;
  description?: string | undefined;
  qrUrl?: string | undefined;
  footer?: string;
  /** `PictureRow`s. */
  children?: ReactNode;
};

/** What gets captured as a PNG. It is always light. */
export function PictureCard({ ref, list, subtitle, description, qrUrl, footer, children }: Props) {
  const { t } = useTexts();
  return (
    <PaletteContext value={palettes.light}>
      <View ref={ref} collapsable={false} style={styles.card}>
        <Row gap="cardGap" style={styles.head}>
          <Column fill gap="hair">
            <PictureText kind="title" tone="onBrand" text={list.name} />
            <PictureText tone="onBrand" text={subtitle} />
          </Column>
          <OccasionArt occasion={list.occasion} size={56} />
        </Row>
        <PictureText text={description} style={styles.description} />
        {children && <View>{children}</View>}
        {qrUrl && <QrCode text={qrUrl} label={t('share.qr.label')} />}
        <PictureText
          tone="inkSoft"
          center
          style={styles.foot}
          text={[qrUrl && t('share.qr.caption'), footer].filter(Boolean).join('\n')}
        />
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.tight, backgroundColor: palettes.light.page },
  head: {
    padding: space.fieldGap,
    borderBottomLeftRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
    backgroundColor: palettes.light.brand,
  },
  description: { paddingHorizontal: space.fieldGap },
  foot: { paddingHorizontal: space.cardGap, paddingBottom: space.cardGap },
});
