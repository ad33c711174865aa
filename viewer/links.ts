import { readLink } from '../domain/share/readLink';
import { readStored, seenKey } from './storage';

// Built as the page's first script, so that the list is decoded while the rest downloads.

export const readAddress = () => ({ fragment: location.hash, read: readLink(location.hash) });

export const firstAddress = readAddress();

const { read } = firstAddress;

/** Asked here, since the first read of storage blocks until the browser has opened it. */
export const isNewList =
  read.ok && read.value.kind === 'list' && !readStored(seenKey(read.value.list.shareId));
