/** The same keys as the English texts, so that a missing or stray French text fails the type check. */
export type Translation<T> = { [K in keyof T]: T[K] extends string ? string : Translation<T[K]> };
