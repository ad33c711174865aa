import { readLink } from '../domain/share/readLink';

// Built as the page's first script, so that the list is decoded while the rest downloads.

export { toAppLink } from '../domain/share/readLink';
export { encodeReplyLink } from '../domain/share/reply';

export const readAddress = () => ({ fragment: location.hash, read: readLink(location.hash) });

export const firstAddress = readAddress();
