// Draws the app's icon and splash from its own geometry.
import { Resvg } from '@resvg/resvg-js';
import { writeFileSync } from 'node:fs';
import { THEMES } from '@/constants/theme';
import { gallery } from '@/src/core/content/gallery';
import { pictureSvg } from '@/src/core/figure/svg';

const sign = gallery().find(({ id }) => id === 'berks-eight-point')!.design;

function draw(name: string, pixels: number, share: number, background?: string) {
  const svg = pictureSvg({ sign, width: pixels, height: pixels, share, filled: false });
  writeFileSync(`assets/images/${name}.png`, new Resvg(svg, { background }).render().asPng());
}

draw('icon', 1024, 0.8, THEMES.light.primary);
// Android may crop an adaptive icon to the middle 61 per cent.
draw('adaptive-icon', 1024, 0.56);
draw('splash', 768, 1);
draw('favicon', 96, 1);
