import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';
import type { View } from 'react-native';
import { withPngOf } from '@/services/capture';
import { shareFile, shareTextFile } from '@/services/files';
import { shareMessage } from '@/services/shareMessage';
import { saveNow } from '@/store/commands/wholeState';
import { useAppDispatch } from '@/store/hooks';
import { useDialogs } from './useDialogs';
import { useTexts } from './useTexts';

/**
 * Hands things to other apps. Each resolves to false if it failed, which it says, or if the user is
 * known to have backed out.
 */
export function useHandOff() {
  const dispatch = useAppDispatch();
  const { notify } = useDialogs();
  const { t } = useTexts();

  /** `work` resolves to false if the user backed out. */
  async function attempt(work: () => Promise<unknown>, failure: string = t('common.shareFailed')) {
    try {
      await dispatch(saveNow());
      return (await work()) !== false;
    } catch {
      notify(failure, { isError: true });
      return false;
    }
  }

  async function copy(text: string, copied: string) {
    const isCopied = await Clipboard.setStringAsync(text).catch(() => false);
    notify(isCopied ? copied : t('common.copyFailed'), { isError: !isCopied });
    return isCopied;
  }

  return {
    attempt,
    copy,
    /** A browser without a share sheet gets the text copied. */
    send: (text: string) => {
      const share = shareMessage;
      return share ? attempt(() => share(text)) : copy(text, t('common.copiedForChat'));
    },
    sendAsFile: (text: string, name: string) =>
      attempt(() => shareTextFile({ text, name, mimeType: 'text/plain' })),
    sendPicture: (view: View | null, name: string) =>
      attempt(async () => {
        if (!view) throw new Error('The picture is no longer on screen.');
        await withPngOf(view, (uri) => shareFile({ uri, name, mimeType: 'image/png' }));
      }),
    openLink: (url: string) => attempt(() => Linking.openURL(url), t('common.openFailed')),
  };
}
