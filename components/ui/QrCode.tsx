import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { qrColors } from '@/theme/colors';

/** Four modules of margin. A code has at least ten modules to a character, which sizes one. */
const quietZoneOf = (side: number, text: string) => (4 * side) / Math.sqrt(10 * text.length);

type Props = { text: string; label: string; maxWidth?: number };

/** Fills the width it is given. `text` must be at most 2,000 characters: past 2,953 this throws. */
export const QrCode = memo(function QrCode({ text, label, maxWidth }: Props) {
  const [side, setSide] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setSide(Math.floor(nativeEvent.layout.width))}
      style={[styles.square, { maxWidth }]}
    >
      {side > 0 && (
        <QRCode
          value={text}
          size={side}
          ecl="L"
          quietZone={quietZoneOf(side, text)}
          color={qrColors.ink}
          backgroundColor={qrColors.paper}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  square: { width: '100%', aspectRatio: 1, alignSelf: 'center', backgroundColor: qrColors.paper },
});
