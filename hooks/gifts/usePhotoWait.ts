import { useEffect, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** The same form, whose submit waits for a photo that is on its way. */
export function usePhotoWait<Typed extends FieldValues, Parsed>(
  form: UseFormReturn<Typed, unknown, Parsed>,
) {
  const loading = useRef<Promise<boolean>>(undefined);
  const isOpen = useRef(false);
  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);

  /** `work` puts the photo in the form. If it gives false, a waiting submit is called off. */
  function waitForPhoto(work: Promise<boolean>) {
    loading.current = work;
    void work.finally(() => {
      if (loading.current === work) loading.current = undefined;
    });
  }

  const handleSubmit =
    (onValid: (values: Parsed) => unknown, onInvalid?: () => unknown) => async () => {
      if (loading.current && !((await loading.current) && isOpen.current)) return;
      await form.handleSubmit(onValid, onInvalid)();
    };

  return { ...form, handleSubmit: handleSubmit as typeof form.handleSubmit, waitForPhoto };
}
