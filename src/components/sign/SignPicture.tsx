import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colorsOf, type Colors } from '@/src/core/design/palettes';
import type { Sign } from '@/src/core/design/schema';
import { figureOf, STROKE_WIDTH, type LayerFigure } from '@/src/core/figure/figure';
import { VIEW_BOX } from '@/src/core/figure/path';

const LayerPaths = memo(function LayerPaths({ figure, colors }: { figure: LayerFigure; colors: Colors }) {
  return (
    <G>
      {figure.shapes.map(({ part, slot, d }) =>
        part === 'outline' ? (
          <Path
            key={part}
            d={d}
            fill="none"
            stroke={colors[slot]}
            strokeWidth={STROKE_WIDTH}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
        ) : (
          <Path key={part} d={d} fill={colors[slot]} />
        ),
      )}
    </G>
  );
});

/** The board and its layers, for use inside an Svg. Only layers that changed are drawn again. */
export function SignPaths({ sign }: { sign: Sign }) {
  const colors = colorsOf(sign);
  const { boardRadius, layers } = figureOf(sign);
  return (
    <>
      <Circle r={boardRadius} fill={colors[0]} />
      {layers.map((figure, i) => (
        <LayerPaths key={i} figure={figure} colors={colors} />
      ))}
    </>
  );
}

interface SignPictureProps {
  sign: Sign;
  size: number;
  /** Without one, the picture is hidden from screen readers. */
  label?: string;
  testID?: string;
}

export const SignPicture = memo(function SignPicture({ sign, size, label, testID }: SignPictureProps) {
  return (
    <View testID={testID} role="img" accessible={!!label} aria-label={label} aria-hidden={!label}>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <SignPaths sign={sign} />
      </Svg>
    </View>
  );
});
