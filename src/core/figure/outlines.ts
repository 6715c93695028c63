import { lineTo, type Path } from './path';
import { add, polar } from './plane';

/** A layer's path data. The fill is painted first and then the accent, unless `accentFirst`. */
export interface Outlines {
  fill: string;
  accent: string;
  outline: string;
  accentFirst?: boolean;
  /** An edge of the accent that takes no outline. */
  bareEdge?: string;
}

/** The radii to fill out to, which differ from the layer's own only under later paint. */
export interface Edges {
  inner: number;
  outer: number;
}

/**
 * Two colours that only touch let the ground show through as a hairline, so the lower one is carried
 * this far under the upper.
 */
export const TUCK = 0.008;

/** Follows the ray at `turn` between two radii, bowed to one side by no more than a third of `room`. */
export function tuckedAlongRay(turn: number, from: number, to: number, room: number): Path {
  const bow = Math.sign(room) * Math.min(TUCK, Math.abs(to - from) / 8, Math.abs(room) / 3);
  return [lineTo(add(polar((from + to) / 2, turn), polar(bow, turn + 0.25))), lineTo(polar(to, turn))];
}
