import { noteShared } from '@/store/commands/share';
import { useAppStore } from '@/store/hooks';
import { linkFor } from '@/store/selectors/share';
import { useDialogs } from '../useDialogs';
import { useHandOff } from '../useHandOff';
import { useTexts } from '../useTexts';

type Write = (url: string) => string;

/** Messages that carry a list's link. Each call reads the list as it is then, so none goes stale. */
export function useListLink(listId: string) {
  const store = useAppStore();
  const handOff = useHandOff();
  const { notify } = useDialogs();
  const { t } = useTexts();

  function current() {
    const list = store.getState().records.lists[listId];
    const link = list && linkFor(store.getState(), list);
    return link?.opens ? { list, url: link.url } : undefined;
  }

  async function handOver(write: Write, deliver: (message: string) => Promise<boolean>) {
    const now = current();
    if (!now?.list) {
      notify(t('share.link.tooLarge'), { isError: true });
      return false;
    }
    const wentOut = await deliver(write(now.url));
    if (wentOut) store.dispatch(noteShared(now.list));
    return wentOut;
  }

  const invitation: Write = (url) =>
    `${t('share.link.message', { name: current()?.list?.name })}\n${url}`;

  return {
    /** For a preview. Undefined if the list is too large for any link. */
    url: () => current()?.url,
    /** Opens the share sheet, and counts the list as shared unless the user backs out. */
    send: (write = invitation) => handOver(write, handOff.send),
    copy: (write: Write, copied: string) =>
      handOver(write, (message) => handOff.copy(message, copied)),
  };
}
