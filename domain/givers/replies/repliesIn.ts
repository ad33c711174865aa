import type { Choice, Choices } from '../../share/choices';
import { hash } from '../../share/hash';
import type { FoundLink } from '../../share/readLink';
import type { Reply } from '../../share/reply';

/** Release 1's reply has no mark, so its id stands in. Revision 0 says that it is one of those. */
const fromRelease1 = ({ id, shareId, guest, giftNumber, giftName, amount }: Reply): Choices => ({
  shareId,
  mark: id,
  revision: 0,
  guest,
  items: [
    { gift: { number: giftNumber, name: giftName }, quantity: amount ? undefined : 1, amount },
  ],
});

/** Whether the mark is one guest's own. Namesakes who sent the same release 1 reply share one. */
export const isMarked = (reply?: { revision: number }) => reply !== undefined && reply.revision > 0;

/** The replies among a text's links, of either kind. */
export const repliesIn = (links: readonly FoundLink[]): Choices[] =>
  links.flatMap((link) => {
    if (!link.ok || link.value.kind === 'list') return [];
    return link.value.kind === 'reply' ? fromRelease1(link.value.reply) : link.value.choices;
  });

export const numberOf = ({ gift }: Choice) => gift?.number ?? 0;

/** The name counts too, since restoring an old backup can hand a gift's number out again. */
export const digestOf = ({ gift, quantity = 0, amount = 0 }: Choice) =>
  `${gift?.number ?? 0} ${quantity} ${amount} ${hash(gift?.name ?? '')}`;

/** In place of a digest, for what stays recorded though the reply does not have it. */
export const UNSAID = '-';
