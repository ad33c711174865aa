import { useEffect, useEffectEvent } from 'react';
import { recoverPickedPhoto } from '@/services/photos/pick';
import { useAppStore } from '@/store/hooks';
import { deviceSlice } from '@/store/slices/device';
import type { GiftForm } from './useGiftForm';
import { useStack } from '../useStack';

const { giftDraftKept } = deviceSlice.actions;

/** Carries a gift form across Android killing the app during a pick. Call the result before one. */
export function useGiftDraft(form: GiftForm, listId: string, giftId: string) {
  const store = useAppStore();

  const resume = useEffectEvent(async () => {
    const draft = store.getState().device.giftDraft;
    if (draft?.giftId !== giftId) return;
    form.reset({ ...form.getValues(), ...draft.values }, { keepDefaultValues: true });
    const photo = await recoverPickedPhoto();
    if (photo.ok && photo.value) form.setValue('photoPath', photo.value, { shouldDirty: true });
  });

  useEffect(() => {
    void resume();
    return () => {
      if (store.getState().device.giftDraft) store.dispatch(giftDraftKept(undefined));
    };
  }, [store]);

  return () => void store.dispatch(giftDraftKept({ listId, giftId, values: form.getValues() }));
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
