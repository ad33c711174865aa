/** A browser's copy is an object URL. */
export const discardCached = (uri: string) => URL.revokeObjectURL(uri);
