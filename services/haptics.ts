import * as Haptics from 'expo-haptics';

const ignore = () => undefined;

export const haptics = {
  tap: () => void Haptics.selectionAsync().catch(ignore),
  success: () =>
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore),
};
