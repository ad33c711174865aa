import { fold } from '../text';
import type { Source } from './catalogue';
import { isUnnamed } from './unnamed';

export const SUGGESTED_FIELDS = ['name', 'price', 'store', 'photoPath'] as const;
export type SuggestedField = (typeof SUGGESTED_FIELDS)[number];

export type Suggestion = Partial<Pick<Source, SuggestedField>> & { listNames: string[] };

/** A price is true only of its own shop, so the two come from one gift, or agree with the form. */
function offerIn(sources: Source[], { price, store }: Partial<Record<SuggestedField, string>>) {
  if (price) return undefined;
  const usable = store ? sources.filter((gift) => fold(gift.store ?? '') === fold(store)) : sources;
  return usable.find((gift) => gift.price !== undefined) ?? usable.find((gift) => gift.store);
}

/** What to put in the fields that the user left blank. `own` holds what they typed or chose. */
export function suggest(
  sources: Source[],
  own: Partial<Record<SuggestedField, string>>,
): Suggestion {
  const named = own.name ? undefined : sources.find((gift) => !isUnnamed(gift));
  const pictured = own.photoPath ? undefined : sources.find(({ photoPath }) => photoPath);
  const offer = offerIn(sources, own);
  const store = own.store ? undefined : offer?.store;
  const used = [named, pictured, (store || offer?.price !== undefined) && offer];
  return {
    name: named?.name,
    photoPath: pictured?.photoPath,
    price: offer?.price,
    store,
    listNames: [...new Set(used.flatMap((gift) => (gift ? gift.listName : [])))],
  };
}
