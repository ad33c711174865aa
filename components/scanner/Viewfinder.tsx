import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDialogs } from '@/hooks/useDialogs';
import { useTexts } from '@/hooks/useTexts';
import { cameraColors } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';
import { Row } from '../ui/Flex';
import { PillButton } from '../ui/PillButton';
import { RoundButton } from '../ui/RoundButton';
import { CameraFeed, type CameraFeedProps } from './CameraFeed';

const MAX_ZOOM = 3;

type Props = Pick<CameraFeedProps, 'paused' | 'onRead' | 'onFault'> & {
  isRunning: boolean;
  /** A square frame, for QR codes. */
  square: boolean;
  onReady(): void;
};

export function Viewfinder({ isRunning, square, onReady, ...feed }: Props) {
  const { t } = useTexts();
  const { notify } = useDialogs();
  const [zoom, setZoom] = useState(1);
  const [torch, setTorch] = useState(false);
  const [hasTorch, setHasTorch] = useState(true);

  return (
    <View style={styles.window}>
      {isRunning && (
        <CameraFeed
          {...feed}
          torch={torch}
          zoom={zoom}
          onReady={(camera) => {
            setHasTorch(camera.hasTorch);
            onReady();
          }}
        />
      )}
      <View style={styles.aim}>
        <View style={[styles.frame, square && styles.square]} />
      </View>
      <Row spread style={styles.controls}>
        <RoundButton
          filled
          icon={torch ? 'flashlight' : 'flashlight-outline'}
          tone={torch ? 'brand' : 'ink'}
          label={t(torch ? 'scanner.torchOff' : 'scanner.torchOn')}
          onPress={() =>
            hasTorch || torch ? setTorch(!torch) : notify(t('scanner.noTorch'), { isError: true })
          }
        />
        <PillButton
          small
          look="soft"
          label={t('scanner.zoom', { level: zoom })}
          onPress={() => setZoom((zoom % MAX_ZOOM) + 1)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    flex: 1,
    minHeight: 200,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radius.hero,
    backgroundColor: cameraColors.blank,
  },
  aim: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    borderRadius: radius.hero,
    alignItems: 'center',
    justifyContent: 'center',
  },
  frame: {
    width: '86%',
    maxHeight: '56%',
    aspectRatio: 1.5,
    borderRadius: radius.card,
    borderWidth: 3,
    borderColor: cameraColors.mark,
    // Dims everything around the frame.
    boxShadow: `0 0 0 1000px ${cameraColors.veil}`,
  },
  square: { maxHeight: '70%', aspectRatio: 1 },
  controls: { padding: space.cardGap },
});
