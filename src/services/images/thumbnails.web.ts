// A browser has no file store, so its designs are always drawn as vectors.
import type * as phone from './thumbnails';

export const thumbnailName: typeof phone.thumbnailName = () => '';
export const writeThumbnail: typeof phone.writeThumbnail = async () => {};
export const removeThumbnails: typeof phone.removeThumbnails = async () => {};
export const thumbnailUri: typeof phone.thumbnailUri = () => null;
