import type { ScreenProps } from '@/hooks/useStack';

const OpenLink: (props: ScreenProps<{ text: string }>) => null = () => null;

export const sharingScreens = { OpenLink };
