import { useEffect, useState } from 'react';
import { photos } from '@/services/photos';

/** The address of a stored photo; undefined while it loads and when its file is missing. */
export function usePhotoUri(name: string | undefined) {
  const [found, setFound] = useState<{ name: string; uri?: string }>();
  useEffect(() => {
    let isCurrent = true;
    if (name) {
      photos.uriOf(name).then(
        (uri) => isCurrent && setFound({ name, uri }),
        () => undefined,
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [name]);
  return found && found.name === name ? found.uri : undefined;
}
