import type { SignLayer } from '../design/schema';
import { scallopMeasures } from './measures';
import { TUCK, type Edges, type Outlines } from './outlines';
import { arcTo, chained, circle, pathData } from './path';
import { polar } from './plane';

/** The row of arcs, clockwise for direction 1. */
function row(band: Parameters<typeof scallopMeasures>[0], turns: number[], direction: 1 | -1): string {
  const { half, rCenter, radius, rCusp, halfSpan } = scallopMeasures(band);
  const arc = { center: polar(rCenter, 0), radius, from: -direction * halfSpan, span: 2 * direction * halfSpan };
  return chained(polar(rCusp, -direction * half), arcTo(arc), direction === 1 ? turns : [...turns].reverse());
}

export function scallopOutlines(layer: SignLayer, turns: number[], edges: Edges): Outlines {
  const { rInner, rOuter, scallops, accentSlot } = layer;
  const { rCusp } = scallopMeasures(layer);
  const arcs = row(layer, turns, 1);
  // The gaps reach in to a slightly flatter row through the same cusps, which the fill then covers.
  const flatter = { rInner: rCusp, rOuter: Math.max(rOuter - TUCK, (rCusp + rOuter) / 2), scallops };
  return {
    fill: arcs + pathData(circle(edges.inner <= rCusp ? edges.inner : rInner, -1)),
    accent: accentSlot === null ? '' : pathData(circle(edges.outer)) + row(flatter, turns, -1),
    outline: arcs + pathData(circle(rInner)),
    accentFirst: true,
    bareEdge: accentSlot === null ? '' : pathData(circle(rOuter)),
  };
}
