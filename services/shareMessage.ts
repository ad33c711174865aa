import { Share } from 'react-native';

// Android ignores `url`, so links travel inside the message.
export const shareMessage: ((message: string) => Promise<unknown>) | undefined = (message) =>
  Share.share({ message });
