/** `T` with every key written out, so that the compiler names a forgotten optional field. */
export type Complete<T> = { [Key in keyof Required<T>]: T[Key] };
