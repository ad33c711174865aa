import { useEffect, useState } from 'react';
import { photos } from '@/services/photos';

/** The address of a stored photo: undefined while it is looked up, null if there is none. */
export function usePhotoUri(name: string | undefined): string | null | undefined {
  const [found, setFound] = useState<{ name: string; uri: string | null }>();
  useEffect(() => {
    if (!name) return;
    let isCurrent = true;
    void photos
      .uriOf(name)
      .catch(() => undefined)
      .then((uri) => isCurrent && setFound({ name, uri: uri ?? null }));
    return () => {
      isCurrent = false;
    };
  }, [name]);
  if (!name) return null;
  return found?.name === name ? found.uri : undefined;
}
