/** Puts work off until it is first needed, which keeps it out of start-up. */
export function once<T extends object>(make: () => T): () => T {
  let made: T | undefined;
  return () => (made ??= make());
}
