import { readLink } from '../domain/share/readLink';

// Built as the page's first script, so that the list is decoded while the rest downloads.

export const readAddress = () => ({ fragment: location.hash, read: readLink(location.hash) });

export const firstAddress = readAddress();
