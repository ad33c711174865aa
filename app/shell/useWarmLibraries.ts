import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import { useEffect } from 'react';

const AFTER_ENTRANCE_MS = 400;

/** A module runs when one of its exports is first named. */
const warm = () => [BottomSheetModal, FlashList];

/** Starts the large libraries that the first tap will need, while the user is still reading Home. */
export function useWarmLibraries() {
  useEffect(() => {
    const timer = setTimeout(warm, AFTER_ENTRANCE_MS);
    return () => clearTimeout(timer);
  }, []);
}
