import { useEffect, useEffectEvent } from 'react';
import { recoverPickedPhoto } from '@/services/photos/pick';
import { useAppStore } from '@/store/hooks';
import { deviceSlice } from '@/store/slices/device';
import type { GiftForm } from './useGiftForm';
import { useStack } from '../useStack';

const { giftDraftKept } = deviceSlice.actions;

/**
 * Carries a gift form across Android killing the app during a pick. Call the result before one;
 * from then on the draft follows the form.
 */
export function useGiftDraft(form: GiftForm, listId: string, giftId: string) {
  const store = useAppStore();
  const ownDraft = () => {
    const draft = store.getState().device.giftDraft;
    return draft?.giftId === giftId ? draft : undefined;
  };

  function keep() {
    // Of a stored gift only the changes are kept, so that they never undo a later save.
    const opened: Record<string, unknown> =
      (store.getState().records.gifts[giftId] && form.formState.defaultValues) ?? {};
    const changed = Object.entries(form.getValues()).filter(
      ([name, value]) => value !== opened[name],
    );
    store.dispatch(giftDraftKept({ listId, giftId, values: Object.fromEntries(changed) }));
  }

  async function recoverPhoto() {
    const photo = await recoverPickedPhoto();
    if (photo.ok && photo.value) form.setValue('photoPath', photo.value, { shouldDirty: true });
    return true;
  }

  const follow = useEffectEvent(() => {
    const draft = ownDraft();
    if (draft) {
      form.reset({ ...form.getValues(), ...draft.values }, { keepDefaultValues: true });
      form.waitForPhoto(recoverPhoto());
    }
    const stop = form.subscribe({
      formState: { values: true },
      callback: () => ownDraft() && keep(),
    });
    return () => {
      stop();
      if (ownDraft()) store.dispatch(giftDraftKept(undefined));
    };
  });
  useEffect(() => follow(), []);

  return keep;
}

/** At launch, reopens the form that was left for a picker. */
export function useReopenedGiftDraft() {
  const store = useAppStore();
  const stack = useStack();
  const reopen = useEffectEvent(() => {
    const { device, records } = store.getState();
    if (!device.giftDraft || !records.lists[device.giftDraft.listId]) return;
    const { listId, giftId } = device.giftDraft;
    stack.navigate('ListDetail', { listId });
    stack.navigate('GiftEditor', { listId, giftId });
  });
  useEffect(() => reopen(), []);
}
