import type { Occasion } from '@/types/fields';
import type { IconName } from '../ui/Icon';

export const OCCASION_ICONS: Record<Occasion, IconName> = {
  birthday: 'balloon-outline',
  christmas: 'star-outline',
  wedding: 'heart-outline',
  babyShower: 'happy-outline',
  housewarming: 'home-outline',
  other: 'gift-outline',
};
