import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { faultOf, snapshot, watchCamera } from '@/services/scanner/webCamera';
import type { CameraFeedProps } from './CameraFeed';

const COVER = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

/**
 * In place of expo-camera's web view, which fetches its decoder from a CDN, looks at three frames
 * a second, and leaves the camera on when unmounted while starting.
 */
export function CameraFeed({ ref, ...props }: CameraFeedProps) {
  const { paused, torch } = props;
  const zoom = props.zoom + 1;
  const video = useRef<HTMLVideoElement>(null);
  const [torchTrack, setTorchTrack] = useState<MediaStreamTrack>();
  useImperativeHandle(ref, () => ({
    shoot: async () => (video.current ? snapshot(video.current) : undefined),
  }));

  const settings = useEffectEvent(() => ({ paused, zoom }));
  const onRead = useEffectEvent(props.onRead);
  const onFault = useEffectEvent(props.onFault);
  const onReady = useEffectEvent((track: MediaStreamTrack) => {
    const hasTorch = 'torch' in track.getSettings();
    if (hasTorch) setTorchTrack(track);
    props.onReady({ hasTorch });
  });

  useEffect(() => {
    if (!video.current) return;
    const watch = new AbortController();
    watchCamera(video.current, watch.signal, { settings, onRead, onReady }).catch((error) => {
      if (!watch.signal.aborted) onFault(faultOf(error));
    });
    return () => watch.abort();
  }, []);

  useEffect(() => {
    const light = { torch } as MediaTrackConstraintSet;
    // A track that has ended refuses, and the watch reports that.
    torchTrack?.applyConstraints({ advanced: [light] }).catch(() => undefined);
  }, [torchTrack, torch]);

  return <video ref={video} muted playsInline aria-hidden style={{ ...COVER, scale: zoom }} />;
}
