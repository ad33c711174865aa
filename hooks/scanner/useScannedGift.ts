import { useRef, useState } from 'react';
import { lookUpBarcode } from '@/domain/scanner/catalogue';
import { placeholderName, type Finding } from '@/domain/scanner/finding';
import { suggest } from '@/domain/scanner/suggestion';
import { keepPhoto } from '@/services/photos/pick';
import { saveGift } from '@/store/commands/gifts';
import { useAppStore } from '@/store/hooks';
import { useGiftForm } from '../gifts/useGiftForm';
import { useCommand } from '../useCommand';
import { useDialogs } from '../useDialogs';
import { useLeaveGuard } from '../useLeaveGuard';
import { useTexts } from '../useTexts';

export type ScannedGift = {
  id: string;
  listId: string;
  finding: Finding;
  /** The shop that the user is in, if they have said. */
  shop: string | undefined;
  onSaved(shop: string | undefined): void;
  onDropped(): void;
};

/** The form of a gift that has just been read. Every field may stay blank. */
export function useScannedGift({ id, listId, finding, shop, onSaved, onDropped }: ScannedGift) {
  const store = useAppStore();
  const { run } = useCommand();
  const { confirm, notify, absorbSecondTap } = useDialogs();
  const { t } = useTexts();
  const [known] = useState(() => lookUpBarcode(store.getState().records, finding.barcode ?? ''));
  const { listNames, ...suggested } = suggest(known.sources, { store: shop });
  const form = useGiftForm({
    ...finding,
    ...suggested,
    name: suggested.name ?? placeholderName(finding),
    store: shop ?? suggested.store,
  });
  const { isDirty } = form.formState;
  const isSaved = useRef(false);
  useLeaveGuard(isDirty, isSaved);

  async function keepShot(picture: Promise<string | undefined>) {
    const name = await picture.then((uri) => uri && keepPhoto(uri)).catch(() => undefined);
    if (name) form.setValue('photoPath', name, { shouldDirty: true });
    else notify(t('scanner.noShot'), { isError: true });
    return !!name;
  }

  return {
    form,
    friends: known.friends,
    listNames,

    takeShot(picture: Promise<string | undefined>) {
      const work = keepShot(picture);
      form.waitForPhoto(work);
      return work;
    },

    save: () =>
      form.handleSubmit((fields) => {
        if (isSaved.current) return;
        isSaved.current = run(saveGift(listId, id, fields));
        if (!isSaved.current) return;
        absorbSecondTap();
        // A shop that came from another list is not where the user is.
        onSaved(fields.store === suggested.store ? undefined : fields.store);
      })(),

    async drop() {
      const question = {
        title: t('fields.discard.title'),
        body: t('fields.discard.body'),
        confirm: t('fields.discard.confirm'),
        cancel: t('fields.discard.cancel'),
        destructive: true,
      };
      if (!isDirty || (await confirm(question))) onDropped();
    },
  };
}
