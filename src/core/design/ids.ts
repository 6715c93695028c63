/** Unique on one device, and safe in a link, a storage key and a file name. */
export const newId = () => Date.now().toString(36) + Math.random().toString(36).slice(2, 10);
