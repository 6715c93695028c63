import { useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

interface SquareProps extends Omit<ViewProps, 'children'> {
  /** Kept clear on each side. */
  margin?: number;
  children: (size: number) => ReactNode;
}

/** Centres the largest square that fits in the room it is given. */
export function Square({ margin = 0, children, className = '', ...rest }: SquareProps) {
  const [size, setSize] = useState(0);
  return (
    <View
      className={className}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that another covers reports no size on the web.
        if (layout.width > 0) setSize(Math.max(0, Math.floor(Math.min(layout.width, layout.height)) - 2 * margin));
      }}
      {...rest}
    >
      <View className="absolute inset-0 items-center justify-center web:[contain:strict]">{children(size)}</View>
    </View>
  );
}
