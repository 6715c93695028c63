import { Fragment } from 'react';
import { Text, View } from 'react-native';
import { Circle, Line } from 'react-native-svg';
import { LABEL_HEIGHT, type Label } from '@/src/core/guide/labels';
import type { ConstructionStep } from '@/src/core/guide/step';
import { useTheme } from '@/src/hooks/useTheme';
import { usePointColors } from './usePointColors';

interface NamedPointsProps {
  step: ConstructionStep;
  labels: Label[];
}

/** Inside the Svg: each named point, with a leader to its label. */
export function PointDots({ step, labels }: NamedPointsProps) {
  const { colors } = useTheme();
  const colorOf = usePointColors(step);
  return labels.map(({ name, at: [x, y], middle }, i) => (
    <Fragment key={i}>
      <Line x1={x} y1={y} x2={middle[0]} y2={middle[1]} stroke={colorOf(name)} strokeWidth={1.2} />
      <Circle cx={x} cy={y} r={3.5} fill={colorOf(name)} stroke={colors.surface} strokeWidth={1.2} />
    </Fragment>
  ));
}

/** Over the Svg, at one size however far the drawing is zoomed. */
export function PointLabels({ step, labels }: NamedPointsProps) {
  const colorOf = usePointColors(step);
  return labels.map(({ name, middle: [x, y], width }, i) => (
    <View
      key={i}
      testID="point-label"
      className="absolute items-center justify-center rounded-md border bg-surface"
      style={{
        left: x - width / 2,
        top: y - LABEL_HEIGHT / 2,
        width,
        height: LABEL_HEIGHT,
        borderColor: colorOf(name),
      }}
    >
      <Text
        allowFontScaling={false}
        selectable={false}
        className="font-strong text-[15px]"
        style={{ color: colorOf(name) }}
      >
        {name}
      </Text>
    </View>
  ));
}
