import { useState } from 'react';
import { lookUpBarcode } from '@/domain/scanner/catalogue';
import type { Finding } from '@/domain/scanner/finding';
import type { Code } from '@/domain/scanner/identify';
import { haptics } from '@/services/haptics';
import { newId } from '@/services/ids';
import { pickAndReadPicture, type PictureProblem } from '@/services/scanner/gallery';
import { saveNow } from '@/store/commands/wholeState';
import { useAppStore } from '@/store/hooks';
import { useCommand } from '../useCommand';
import { useStack } from '../useStack';

/** With both ids the scanner fills that gift's form; with a list alone it adds gifts in a row. */
export type ScanTarget = { listId?: string; giftId?: string };

/** The one message under the viewfinder. */
export type ScanStatus =
  | { about: 'code'; code: Code }
  | { about: 'choices'; codes: Code[] }
  | { about: 'picture'; problem: PictureProblem }
  | { about: 'added'; giftId: string; code: Code };

/** Decides what each code leads to, whether it was scanned, typed or found in a picture. */
export function useScanFlow({ listId, giftId }: ScanTarget) {
  const store = useAppStore();
  const stack = useStack();
  const { withRoom } = useCommand();
  const [status, setStatus] = useState<ScanStatus>();
  const [draft, setDraft] = useState<{ id: string; code: Code; finding: Finding }>();
  const [addedIds, setAddedIds] = useState<string[]>([]);
  /** The shop typed for an earlier gift of this run. */
  const [shop, setShop] = useState<string>();
  const [isReadingPicture, setIsReadingPicture] = useState(false);

  /** Makes a product, a link or a shop's code part of a gift. */
  function keep(code: Code) {
    if (!listId || !stack.isFocused()) return;
    const { kind, text } = code;
    const finding = kind === 'link' ? { link: text } : { barcode: text };
    if (giftId) return stack.popTo('GiftEditor', { listId, scanned: finding }, { merge: true });

    setStatus({ about: 'code', code });
    if (lookUpBarcode(store.getState().records, text, { listId }).duplicate) return;
    withRoom('gifts', () => setDraft((open) => open ?? { id: newId(), code, finding }), listId);
  }

  function take(code: Code) {
    // Reads that were under way still arrive after the screen is left.
    if (!stack.isFocused()) return;
    if (code.kind === 'share' || code.kind === 'product') haptics.success();
    if (code.kind === 'share') stack.replace('OpenLink', { text: code.text });
    else if (code.kind === 'product' && listId) keep(code);
    else setStatus({ about: 'code', code });
  }

  async function readFromGallery() {
    setStatus(undefined);
    setIsReadingPicture(true);
    await store.dispatch(saveNow());
    const found = await pickAndReadPicture();
    setIsReadingPicture(false);
    if (!found.ok) setStatus({ about: 'picture', problem: found.reason });
    else if (found.value && 'code' in found.value) take(found.value.code);
    else if (found.value) setStatus({ about: 'choices', codes: found.value.choices });
  }

  function onSaved(nextShop: string | undefined) {
    if (!draft) return;
    setDraft(undefined);
    setShop(nextShop);
    setAddedIds((ids) => [...new Set([...ids, draft.id])]);
    setStatus({ about: 'added', giftId: draft.id, code: draft.code });
  }

  return {
    status,
    draft,
    shop,
    addedIds,
    isReadingPicture,
    take,
    keep,
    readFromGallery,
    onSaved,
    dropDraft: () => setDraft(undefined),
  };
}
