import type { CameraState } from '@/hooks/scanner/useCameraAccess';
import { useTexts } from '@/hooks/useTexts';
import { openCameraSettings } from '@/services/scanner/cameraAccess';
import { EmptyCard } from '../ui/EmptyCard';

const ICONS = {
  unasked: 'barcode-outline',
  denied: 'camera-outline',
  blocked: 'lock-closed-outline',
  noCamera: 'videocam-off-outline',
  failed: 'alert-circle-outline',
} as const;

type Props = { state: Exclude<CameraState, 'granted'>; onAsk(): Promise<void> };

/** Stands in for the viewfinder: why there is no picture, and the way to get one. */
export function CameraGate({ state, onAsk }: Props) {
  const { t } = useTexts();
  const allow = { label: t('scanner.camera.allow'), onPress: onAsk };
  const retry = { label: t('common.retry'), onPress: onAsk };
  const settings = openCameraSettings && {
    label: t('scanner.camera.settings'),
    onPress: openCameraSettings,
  };
  const actions = {
    unasked: allow,
    denied: allow,
    blocked: settings ?? retry,
    noCamera: undefined,
    failed: retry,
  };
  return (
    <EmptyCard
      icon={ICONS[state]}
      title={t(`scanner.camera.${state}.title`)}
      body={t(`scanner.camera.${state}.body`)}
      action={actions[state]}
    />
  );
}
