export { encodeQrLink, encodeShareLink } from './encodeLink';
export { decodeShareLink, readLink, readLinks, toAppLink } from './readLink';
export { encodeReplyLink } from './reply';
export { shortenStoreLink } from './shortenStoreLink';
export { toSharedList, type ShareInput } from './toSharedList';
