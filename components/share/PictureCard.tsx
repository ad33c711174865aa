import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { PaletteContext } from '@/hooks/usePalette';
import { useTexts } from '@/hooks/useTexts';
import { palettes } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';
import { QrCode } from '../ui/QrCode';
import { Txt } from '../ui/Txt';

type Props = {
  ref: Ref<View>;
  title: string;
  subtitle: string;
  qrUrl?: string | undefined;
  footer?: string;
  children?: ReactNode;
};

/** What gets captured as a PNG: always light, and untouched by the phone's text size. */
export function PictureCard({ ref, title, subtitle, qrUrl, footer, children }: Props) {
  const { t } = useTexts();
  return (
    <PaletteContext value={palettes.light}>
      <View ref={ref} collapsable={false} style={styles.card}>
        <View style={styles.head}>
          <Txt kind="title" tone="onBrand" allowFontScaling={false}>
            {title}
          </Txt>
          <Txt kind="caption" tone="onBrand" allowFontScaling={false}>
            {subtitle}
          </Txt>
        </View>
        {children}
        {qrUrl && <QrCode text={qrUrl} label={t('share.qr.label')} />}
        <Txt kind="caption" tone="inkSoft" center allowFontScaling={false} style={styles.foot}>
          {[qrUrl && t('share.qr.caption'), footer].filter(Boolean).join('\n')}
        </Txt>
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.tight, backgroundColor: palettes.light.page },
  head: {
    gap: space.hair,
    padding: space.fieldGap,
    borderBottomLeftRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
    backgroundColor: palettes.light.brand,
  },
  foot: { paddingHorizontal: space.cardGap, paddingBottom: space.cardGap },
});
