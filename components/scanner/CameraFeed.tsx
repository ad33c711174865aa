import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type Ref } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { Read } from '@/domain/scanner/identify';
import type { CameraFault } from '@/services/scanner/cameraAccess';
import { SYMBOLS, toRead } from '@/services/scanner/nativeRead';

/** `shoot` gives the address of a JPEG of what is in view. */
export type Shutter = { shoot(): Promise<string | undefined> };

export type CameraFeedProps = {
  ref: Ref<Shutter>;
  /** Reads are not wanted for now, so a feed may save the work. */
  paused: boolean;
  torch: boolean;
  /** No zoom, some, or more. How much that is depends on the lens. */
  zoom: 0 | 1 | 2;
  onReady(camera: { hasTorch: boolean }): void;
  onRead(read: Read): void;
  onFault(fault: CameraFault): void;
};

/** Shares of the lens's own range, which is exponential on iOS and linear on Android. */
const ZOOM_SHARES = Platform.OS === 'ios' ? [0, 0.15, 0.27] : [0, 0.3, 0.6];

const SETTINGS = { barcodeTypes: SYMBOLS };
/** CameraX's wording, which expo-camera passes on. */
const NO_CAMERA = /no available camera|available cameras: 0/i;

/** The camera runs for as long as this is mounted. `autofocus` is left off: on, it locks. */
export function CameraFeed({ ref, torch, zoom, onReady, onRead, onFault }: CameraFeedProps) {
  const camera = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    shoot: async () => (await camera.current?.takePictureAsync({ shutterSound: false }))?.uri,
  }));

  async function ready() {
    onReady({ hasTorch: true });
    if (Platform.OS !== 'ios') return;
    // Without a camera, iOS reports no error and shows black.
    const lenses = await camera.current?.getAvailableLensesAsync().catch(() => undefined);
    if (lenses?.length === 0) onFault('noCamera');
  }

  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      enableTorch={torch}
      zoom={ZOOM_SHARES[zoom]}
      barcodeScannerSettings={SETTINGS}
      onCameraReady={ready}
      onBarcodeScanned={(event) => onRead(toRead(event))}
      onMountError={({ message }) => onFault(NO_CAMERA.test(message) ? 'noCamera' : 'failed')}
    />
  );
}
