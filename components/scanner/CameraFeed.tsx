import { CameraView } from 'expo-camera';
import { useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { Read } from '@/domain/scanner/identify';
import type { CameraFault } from '@/services/scanner/cameraAccess';
import { SYMBOLS, toRead } from '@/services/scanner/nativeRead';

export type CameraFeedProps = {
  /** Reads are not wanted for now, so a feed may save the work. */
  paused: boolean;
  torch: boolean;
  /** 1, 2 or 3 times. */
  zoom: number;
  onReady(camera: { hasTorch: boolean }): void;
  onRead(read: Read): void;
  onFault(fault: CameraFault): void;
};

/** The zoom is a share of the lens's range: exponential on iOS, linear on Android. */
const zoomShare = (times: number) =>
  times === 1 ? 0 : Platform.OS === 'ios' ? Math.log(times) / Math.log(100) : times / 8;

const SETTINGS = { barcodeTypes: SYMBOLS };
/** CameraX's wording, which expo-camera passes on. */
const NO_CAMERA = /no available camera|available cameras: 0/i;

/** The camera runs for as long as this is mounted. `autofocus` is left off: on, it locks. */
export function CameraFeed({ torch, zoom, onReady, onRead, onFault }: CameraFeedProps) {
  const camera = useRef<CameraView>(null);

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
      zoom={zoomShare(zoom)}
      barcodeScannerSettings={SETTINGS}
      onCameraReady={ready}
      onBarcodeScanned={(event) => onRead(toRead(event))}
      onMountError={({ message }) => onFault(NO_CAMERA.test(message) ? 'noCamera' : 'failed')}
    />
  );
}
