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
import { useDialogs } from '../useDialogs';
import { useStack } from '../useStack';
import { useTexts } from '../useTexts';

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
  const { ensureRoom } = useCommand();
  const { notify } = useDialogs();
  const { t } = useTexts();
  const [status, setStatus] = useState<ScanStatus>();
  const [draft, setDraft] = useState<{ id: string; code: Code; finding: Finding }>();
  const [addedIds, setAddedIds] = useState<string[]>([]);
  const [isReadingPicture, setIsReadingPicture] = useState(false);

  /** Makes a product, a link or a shop's code part of a gift. */
  function keep(code: Code) {
    if (!listId || !stack.isFocused()) return;
    const { kind, text } = code;
    setStatus(giftId ? undefined : { about: 'code', code });
    const finding = kind === 'link' ? { link: text } : { barcode: text };
    const duplicate =
      finding.barcode &&
      lookUpBarcode(store.getState().records, text, { listId, giftId }).duplicate;

    if (duplicate) {
      notify(t('scanner.duplicate', { name: duplicate.name }), { isError: true });
      stack[giftId ? 'replace' : 'push']('GiftEditor', { listId, giftId: duplicate.id });
    } else if (giftId) {
      stack.popTo('GiftEditor', { listId, scanned: finding }, { merge: true });
    } else if (ensureRoom('gifts', listId)) {
      setDraft((open) => open ?? { id: newId(), code, finding });
    }
  }

  function take(code: Code) {
    // Reads that were under way still arrive after the screen is left.
    if (!stack.isFocused()) return;
    if (code.kind === 'share' || code.kind === 'product') haptics.success();
    if (code.kind === 'share') stack.replace('OpenLink', { text: code.text });
    else if (code.kind === 'product' && listId) keep(code);
    else setStatus({ about: 'code', code });
  }

  const offer = (codes: Code[]) => setStatus({ about: 'choices', codes });

  async function readFromGallery() {
    setStatus(undefined);
    setIsReadingPicture(true);
    await store.dispatch(saveNow());
    const found = await pickAndReadPicture();
    setIsReadingPicture(false);
    if (!found.ok) setStatus({ about: 'picture', problem: found.reason });
    else if (found.value.length > 1) offer(found.value);
    else found.value.forEach(take);
  }

  function closeDraft(isSaved: boolean) {
    // A sheet takes taps while it slides away, and the next one may be open by then.
    setDraft((open) => (open === draft ? undefined : open));
    if (!draft || !isSaved) return;
    setAddedIds((ids) => [...new Set([...ids, draft.id])]);
    setStatus({ about: 'added', giftId: draft.id, code: draft.code });
  }

  return {
    status,
    draft,
    addedIds,
    isReadingPicture,
    take,
    keep,
    offer,
    readFromGallery,
    closeDraft,
  };
}
