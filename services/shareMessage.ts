import { Share } from 'react-native';

// Android ignores `url`, so links travel inside the message.
async function share(message: string) {
  return (await Share.share({ message })).action !== Share.dismissedAction;
}

/** Resolves to false if the user backed out. Android never tells, so there it is always true. */
export const shareMessage: ((message: string) => Promise<boolean>) | undefined = share;
