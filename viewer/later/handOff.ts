import type { Outcome } from '../useSheet';

/** The browsers inside chat apps often refuse the Clipboard API, yet allow this older way. */
function copyBySelecting(text: string) {
  const focused = document.activeElement as HTMLElement | null;
  const box = document.createElement('textarea');
  Object.assign(box, { value: text, readOnly: true, className: 'unseen' });
  // Nothing outside an open sheet can be selected.
  (document.querySelector('dialog[open]') ?? document.body).append(box);
  box.focus({ preventScroll: true });
  box.setSelectionRange(0, text.length);
  const isCopied = document.execCommand('copy');
  box.remove();
  focused?.focus({ preventScroll: true });
  return isCopied;
}

/** Whether `text` reached the clipboard. */
export async function copyText(text: string) {
  try {
    await navigator.clipboard.writeText(text);
    return true;
  } catch {
    return copyBySelecting(text);
  }
}

/** Opens the share sheet, or copies where there is none. Nothing, if that sheet is already open. */
export async function handOff(text: string): Promise<Outcome | undefined> {
  try {
    await navigator.share({ text });
    return 'shared';
  } catch (error) {
    const { name } = error as Error;
    if (name === 'AbortError') return 'cancelled';
    if (name === 'InvalidStateError') return undefined;
    return (await copyText(text)) ? 'copied' : 'refused';
  }
}
