import { useCallback, useLayoutEffect, useState } from 'preact/hooks';
import { giftNumberIn } from '../domain/share/giftAddress';

/** What came of a tap on "Avisar". */
export type Outcome = 'shared' | 'copied' | 'cancelled' | 'refused';

/** One gift's form, or the message to the owner. */
export type Sheet = { gift: number } | { outcome: Outcome | undefined };

const sheetInHistory = (): Sheet | undefined => history.state?.sheet;

function remember(sheet: Sheet) {
  if (sheetInHistory()) return history.replaceState({ sheet }, '');
  // Closing must leave the list where it is by then, not where it was.
  history.scrollRestoration = 'manual';
  history.pushState({ sheet }, '');
}

/** A link to one gift becomes the list's own link, with that gift open on top of it. */
function openingSheet() {
  const gift = giftNumberIn(location.hash);
  if (gift !== undefined) {
    history.replaceState(null, '', location.hash.replace(/\.[^.]*$/, ''));
    remember({ gift });
  }
  return sheetInHistory();
}

/** An open sheet is an entry in the history: Back closes it, and a reload brings it back. */
export function useSheet() {
  const [sheet, setSheet] = useState(openingSheet);
  useLayoutEffect(() => {
    const follow = () => {
      setSheet(sheetInHistory());
      setTimeout(() => (history.scrollRestoration = 'auto'));
    };
    addEventListener('popstate', follow);
    return () => removeEventListener('popstate', follow);
  }, []);
  const show = useCallback((next: Sheet) => {
    remember(next);
    setSheet(next);
  }, []);
  return { sheet, show, close: () => sheetInHistory() && history.back() };
}

export type Sheets = ReturnType<typeof useSheet>;
