import type { Picture } from '@/src/core/figure/picture';

/** How an export ended. With `denied` the system may ask again; with `blocked` only its settings can allow it. */
export type Outcome = 'saved' | 'shared' | 'downloaded' | 'denied' | 'blocked';

/** Each call rejects when the file cannot be made or handed over. */
export interface Exporter {
  savePng: (picture: Picture, fileName: string) => Promise<Outcome>;
  sharePng: (picture: Picture, fileName: string) => Promise<Outcome>;
  shareSvg: (svg: string, fileName: string) => Promise<Outcome>;
}
