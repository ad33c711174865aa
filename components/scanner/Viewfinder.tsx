import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDialogs } from '@/hooks/useDialogs';
import { useTexts } from '@/hooks/useTexts';
import { cameraColors } from '@/theme/colors';
import { radius, size, space } from '@/theme/metrics';
import { Row } from '../ui/Flex';
import { useKeyboardState } from '../ui/keyboard';
import { PillButton } from '../ui/PillButton';
import { RoundButton } from '../ui/RoundButton';
import { CameraFeed, type CameraFeedProps, type Shutter } from './CameraFeed';

const ZOOM_STEPS = [
  { label: 'in', next: 1 },
  { label: 'more', next: 2 },
  { label: 'out', next: 0 },
] as const;

type Props = Pick<CameraFeedProps, 'paused' | 'onRead' | 'onFault'> & {
  isRunning: boolean;
  /** A square frame, for QR codes. */
  square: boolean;
  onReady(): void;
  /** Turns the viewfinder into a camera for the box. It is given the picture on its way. */
  onShot?(picture: Promise<string | undefined>): Promise<unknown> | undefined;
};

export function Viewfinder({ isRunning, square, onReady, onShot, ...feed }: Props) {
  const { t } = useTexts();
  const { notify } = useDialogs();
  const shutter = useRef<Shutter>(null);
  const [zoom, setZoom] = useState<CameraFeedProps['zoom']>(0);
  const [torch, setTorch] = useState(false);
  const [started, setStarted] = useState<{ hasTorch: boolean }>();
  if (started && !isRunning) setStarted(undefined);
  const isTyping = useKeyboardState(({ isVisible }) => isVisible);

  function switchTorch() {
    if (torch || started?.hasTorch !== false) setTorch(!torch);
    else notify(t('scanner.noTorch'), { isError: true });
  }

  return (
    <View style={[styles.window, isTyping && styles.squeezed]}>
      {isRunning && (
        <CameraFeed
          {...feed}
          ref={shutter}
          torch={torch}
          zoom={onShot ? 0 : zoom}
          onReady={(camera) => {
            setStarted(camera);
            onReady();
          }}
        />
      )}
      {!onShot && (
        <View style={styles.aim}>
          <View style={[styles.frame, square && styles.square]} />
        </View>
      )}
      <Row spread style={styles.controls}>
        <RoundButton
          filled
          icon={torch ? 'flashlight' : 'flashlight-outline'}
          tone={torch ? 'brand' : 'ink'}
          label={t(torch ? 'scanner.torchOff' : 'scanner.torchOn')}
          onPress={switchTorch}
        />
        {onShot ? (
          <Row fill>
            <PillButton
              grow
              small
              icon="camera"
              label={t('scanner.photograph')}
              disabled={!started}
              onPress={() => shutter.current && onShot(shutter.current.shoot())}
            />
          </Row>
        ) : (
          <PillButton
            small
            look="soft"
            label={t(`scanner.zoom.${ZOOM_STEPS[zoom].label}`)}
            onPress={() => setZoom(ZOOM_STEPS[zoom].next)}
          />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    flex: 1,
    minHeight: 160,
    marginHorizontal: space.gutter,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radius.hero,
    backgroundColor: cameraColors.blank,
  },
  // Just its controls, so that the fields have the room above the keyboard.
  squeezed: { minHeight: size.touch + 2 * space.cardGap },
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
