import type { Read } from '@/domain/scanner/identify';
import type { CameraFault } from './cameraAccess';
import { loadDecoder, redraw, type Copy } from './webDecoder';

/** A dense share code needs more than the 640 pixels that browsers give by default. */
const VIDEO = { facingMode: 'environment', width: { ideal: 1920 }, height: { ideal: 1080 } };
/** Leaves the page time to answer taps between frames. */
const REST_MS = 50;

/** Frames take turns among these, so that a still, blurred picture does not repeat one misread. */
const copiesFor = (side: number): Copy[] => [
  { side },
  { side: 800, sharpen: 4 },
  { side: 1000, sharpen: 3 },
];

export function faultOf(error: unknown): CameraFault {
  const name = error instanceof DOMException ? error.name : '';
  if (name === 'NotAllowedError') return 'blocked';
  return name === 'NotFoundError' ? 'noCamera' : 'failed';
}

export const stopStream = (stream: MediaStream) =>
  stream.getTracks().forEach((track) => track.stop());

/** What the viewfinder shows now, as the address of a JPEG. */
export function snapshot(video: HTMLVideoElement): string {
  const { videoWidth, videoHeight, clientWidth, clientHeight } = video;
  const scale = Math.min(videoWidth / clientWidth, videoHeight / clientHeight);
  const [width, height] = [clientWidth * scale, clientHeight * scale];
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d')?.drawImage(video, (width - videoWidth) / 2, (height - videoHeight) / 2);
  return canvas.toDataURL('image/jpeg', 0.95);
}

type Watcher = {
  /** Asked before each frame. */
  settings: () => { paused: boolean; zoom: number };
  onReady: (track: MediaStreamTrack) => void;
  onRead: (read: Read) => void;
};

/** Shows the camera in `video` and decodes it until `signal` aborts. Rejects if either fails. */
export async function watchCamera(video: HTMLVideoElement, signal: AbortSignal, watcher: Watcher) {
  const decoder = loadDecoder();
  // Awaited below, but it may fail while the camera is still starting.
  decoder.catch(() => undefined);
  const stream = await navigator.mediaDevices.getUserMedia({ video: VIDEO });
  signal.addEventListener('abort', () => stopStream(stream));
  try {
    const [track] = stream.getVideoTracks();
    if (signal.aborted || !track) return;
    video.srcObject = stream;
    const [decode] = await Promise.all([decoder, video.play()]);
    watcher.onReady(track);

    for (let frame = 0; !signal.aborted; frame++) {
      if (track.readyState === 'ended') throw new Error('The camera stopped.');
      const { paused, zoom } = watcher.settings();
      const size = { width: video.videoWidth, height: video.videoHeight };
      const copies = copiesFor(Math.max(size.width, size.height));
      const copy = copies[frame % copies.length];
      if (copy && !paused && size.width > 0) {
        const reads = await decode(redraw(video, size, { ...copy, zoom }));
        if (!signal.aborted) reads.forEach(watcher.onRead);
      }
      await new Promise((resolve) => setTimeout(resolve, REST_MS));
    }
  } finally {
    stopStream(stream);
  }
}
