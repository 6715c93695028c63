import type * as phone from './widget';

/** A browser has no home screen. */
export const publishWidget: typeof phone.publishWidget = async () => false;
