import { colorsOf } from '../design/palettes';
import type { Sign } from '../design/schema';
import { figureOf, STROKE_WIDTH } from './figure';

/** The sign as SVG elements inside VIEW_BOX: the board, then one group for each visible layer. */
export function signMarkup(sign: Sign): string {
  const colors = colorsOf(sign);
  const { boardRadius, layers } = figureOf(sign);
  const groups = layers.map(({ layer, shapes }, i) => {
    const paths = shapes.map(({ part, slot, d }) =>
      part === 'outline'
        ? `<path d="${d}" fill="none" stroke="${colors[slot]}" stroke-width="${STROKE_WIDTH}" stroke-linejoin="round" stroke-linecap="round"/>`
        : `<path d="${d}" fill="${colors[slot]}"/>`,
    );
    return `<g id="layer-${i + 1}-${layer.kind}">${paths.join('')}</g>`;
  });
  return [`<circle r="${boardRadius}" fill="${colors[0]}"/>`, ...groups].join('\n');
}
