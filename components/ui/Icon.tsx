import Ionicons from '@expo/vector-icons/Ionicons';
import { usePalette } from '@/hooks/usePalette';
import type { Tone } from '@/theme/colors';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; tone?: Tone };

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 20, tone = 'ink' }: Props) {
  return <Ionicons name={name} size={size} color={usePalette()[tone]} aria-hidden />;
}
