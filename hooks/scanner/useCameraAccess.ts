import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import {
  askCameraAccess,
  checkCameraAccess,
  type CameraAccess,
  type CameraFault,
} from '@/services/scanner/cameraAccess';

export type CameraState = CameraAccess | CameraFault;

/** Android may claim that it cannot ask again when it still would, so ask before believing it. */
async function firstState() {
  const access = await checkCameraAccess();
  return access === 'blocked' ? askCameraAccess() : access;
}

/** `state` is absent until the system has answered. */
export function useCameraAccess() {
  const [state, setState] = useState<CameraState>();

  useEffect(() => {
    firstState().then(setState, () => setState('failed'));
    // The user may be back from the settings.
    const returning = AppState.addEventListener('change', async (status) => {
      if (status !== 'active') return;
      const access = await checkCameraAccess().catch(() => undefined);
      if (access === 'granted') setState(access);
    });
    return () => returning.remove();
  }, []);

  return {
    state,
    ask: () => askCameraAccess().then(setState, () => setState('failed')),
    onFault: (fault: CameraFault) => setState(fault),
  };
}
