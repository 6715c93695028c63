import type { MotifKind } from '../design/schema';

/**
 * SVG path data in a box 100 wide, with its top facing outward. Only absolute M, L, C and Z, one segment a letter.
 * The details lie on the body and take the accent colour.
 */
export interface MotifArt {
  body: string;
  details: string;
}

const heart = {
  body: 'M50 98C40 78 3 60 3 31C3 6 40 0 50 28C60 0 97 6 97 31C97 60 60 78 50 98Z',
  details: 'M50 72C44 61 25 51 25 36C25 24 44 24 50 44C56 24 75 24 75 36C75 51 56 61 50 72Z',
};

export const MOTIF_ART: Record<MotifKind, MotifArt> = { bird: heart, tulip: heart, heart, leaf: heart };
