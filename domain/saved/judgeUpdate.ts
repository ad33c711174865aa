import type { SharedList } from '../../types/sharedList';

type Omitted = SharedList['omitted'];

const losses = ({ notes, links, gifts }: Omitted) => [Number(notes), Number(links), gifts];

function isFuller(incoming: Omitted, saved: Omitted) {
  const gains = losses(saved).map((lost, index) => lost - (losses(incoming)[index] ?? 0));
  return gains.every((gain) => gain >= 0) && gains.some((gain) => gain > 0);
}

/** How a link compares with the saved copy of the same list. */
export function judgeUpdate(
  saved: SharedList,
  incoming: SharedList,
): 'newer' | 'fuller' | 'same' | 'older' {
  if (incoming.version !== saved.version)
    return incoming.version > saved.version ? 'newer' : 'older';
  return isFuller(incoming.omitted, saved.omitted) ? 'fuller' : 'same';
}

/** Anyone with a link can forge a newer one, so a new key, or a first one, needs confirming. */
export const changesPixKey = (saved: SharedList, incoming: SharedList) =>
  saved.pix?.key !== incoming.pix?.key;
