import { useEffect, useEffectEvent, useState } from 'react';
import { openingChoice } from '@/domain/guest/amounts';
import { choiceFor, draftFor } from '@/domain/guest/memory';
import type { SharedGift } from '@/types/sharedList';
import type { Giving } from './useGiving';

/** A write stores the whole saved list, which is too much for each keystroke. */
const DRAFT_DELAY_MS = 400;

/** The choice being filled in. It is stored, since Android may kill the app during a Pix. */
export function useChoiceDraft(giving: Giving, gift: SharedGift | undefined, most: number) {
  const [opening] = useState(() => openingChoice(giving.memory, gift, most));
  const [choice, setChoice] = useState(opening);
  const [confirmed, setConfirmed] = useState(opening);

  const keep = useEffectEvent(giving.keepDraft);
  useEffect(() => {
    if (choice === confirmed) return;
    const timer = setTimeout(() => keep(choice), DRAFT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [choice, confirmed]);

  // A change that was closed unconfirmed must not come back as if it were what the user gives.
  const close = useEffectEvent(() => {
    const { memory } = giving;
    if (choiceFor(memory.items, gift) && draftFor(memory, gift)) giving.dropDraft(gift);
  });
  useEffect(() => () => close(), []);

  function confirm() {
    setConfirmed(choice);
    return giving.choose(choice);
  }

  return { choice, setChoice, confirm };
}
