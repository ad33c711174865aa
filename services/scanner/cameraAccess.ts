import { Camera, type PermissionResponse } from 'expo-camera';
import { Linking } from 'react-native';

/** `denied` may be asked again; `blocked` can be changed only in the settings. */
export type CameraAccess = 'granted' | 'unasked' | 'denied' | 'blocked' | 'noCamera';
/** Why a camera that we may use did not start. */
export type CameraFault = 'noCamera' | 'blocked' | 'failed';

function toAccess({ granted, status, canAskAgain }: PermissionResponse): CameraAccess {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'unasked';
  return canAskAgain ? 'denied' : 'blocked';
}

export const checkCameraAccess = async () => toAccess(await Camera.getCameraPermissionsAsync());

export const askCameraAccess = async () => toAccess(await Camera.requestCameraPermissionsAsync());

/** Absent where the app cannot open them, as in a browser. */
export const openCameraSettings: (() => Promise<void>) | undefined = () => Linking.openSettings();
