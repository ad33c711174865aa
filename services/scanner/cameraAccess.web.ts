import type * as Native from './cameraAccess';
import { faultOf, stopStream } from './webCamera';

const ACCESS = { granted: 'granted', prompt: 'unasked', denied: 'blocked' } as const;

export const checkCameraAccess: typeof Native.checkCameraAccess = async () => {
  // A page served without HTTPS has no `mediaDevices`.
  const devices = (await navigator.mediaDevices?.enumerateDevices()) ?? [];
  if (!devices.some(({ kind }) => kind === 'videoinput')) return 'noCamera';
  return navigator.permissions.query({ name: 'camera' }).then(
    ({ state }) => ACCESS[state],
    // Firefox before 132 does not know this permission's name.
    () => 'unasked',
  );
};

export const askCameraAccess: typeof Native.askCameraAccess = async () => {
  try {
    stopStream(await navigator.mediaDevices.getUserMedia({ video: true }));
    return 'granted';
  } catch (error) {
    const fault = faultOf(error);
    // The viewfinder meets the same failure, and reports it with a way to retry.
    if (fault === 'failed') return 'granted';
    if (fault === 'noCamera') return fault;
    return (await checkCameraAccess()) === 'blocked' ? 'blocked' : 'denied';
  }
};

export const openCameraSettings: typeof Native.openCameraSettings = undefined;
