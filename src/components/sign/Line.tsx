import { memo } from 'react';
import { Path } from 'react-native-svg';

interface LineProps {
  d: string;
  color: string;
  width: number;
  dashed?: boolean;
  opacity?: number;
}

/** A stroked path with round ends. */
export const Line = memo(function Line({ d, color, width, dashed, opacity }: LineProps) {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeOpacity={opacity}
      strokeLinejoin="round"
      strokeLinecap="round"
      strokeDasharray={dashed ? [3 * width, 4 * width] : undefined}
    />
  );
});
