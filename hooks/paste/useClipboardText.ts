import { getStringAsync } from 'expo-clipboard';
import { isBlank } from '@/domain/text';
import { useDialogs } from '../useDialogs';
import { useTexts } from '../useTexts';

/** Blank if nothing was copied, or if the system keeps it from us. */
export const clipboardText = () => getStringAsync().catch(() => '');

/** For a Paste button: the copied text, or a word on why there is none. */
export function useClipboardText() {
  const { notify } = useDialogs();
  const { t } = useTexts();
  return async () => {
    const text = await clipboardText();
    if (!isBlank(text)) return text;
    notify(t('paste.nothingCopied'), { isError: true });
  };
}
