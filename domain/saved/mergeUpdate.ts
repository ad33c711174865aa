import type { SharedList } from '../../types/sharedList';

/**
 * The saved copy after a link that may be lighter: it updates what it carries, and what it says it
 * left out stays as it was. `omitted` remains the link's, so that its full form can still follow.
 */
export function mergeUpdate(saved: SharedList, incoming: SharedList) {
  const { omitted } = incoming;
  const earlier = new Map(saved.gifts.map((gift) => [gift.number, gift]));
  let keepsEarlier = false;

  function keep<T>(isOmitted: boolean, carried: T | undefined, old: T | undefined) {
    if (!isOmitted || carried !== undefined || old === undefined) return carried;
    keepsEarlier = true;
    return old;
  }

  const gifts = incoming.gifts.map((gift) => {
    const old = earlier.get(gift.number);
    earlier.delete(gift.number);
    return {
      ...gift,
      notes: keep(omitted.notes, gift.notes, old?.notes),
      link: keep(omitted.links, gift.link, old?.link),
    };
  });
  const leftOut = omitted.gifts > 0 ? [...earlier.values()] : [];
  const payload: SharedList = {
    ...incoming,
    description: keep(omitted.notes, incoming.description, saved.description),
    gifts: [...gifts, ...leftOut].sort((a, b) => a.number - b.number),
  };
  return { payload, keepsEarlier: keepsEarlier || leftOut.length > 0 };
}
