import type * as Phone from './screenPrivacy';

/** A page can stop neither screenshots nor the browser's tab previews. */
export const keepScreenPrivate: typeof Phone.keepScreenPrivate = () => () => {};
