import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from '@/src/core/figure/plane';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** A drag previews and then ends or is cancelled. A tap, a stepper, a key or a screen reader commits at once. */
export interface SliderActions {
  begin: () => void;
  preview: (value: number) => void;
  end: () => void;
  cancel: () => void;
  commit: (value: number) => void;
}

interface SliderProps {
  label: string;
  /** A whole number. */
  value: number;
  min: number;
  max: number;
  suffix?: string;
  /** Must be stable. */
  actions: SliderActions;
}

const THUMB = 24;
const KEY_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  PageDown: -10,
  PageUp: 10,
};

function gestureFor(label: string, actions: SliderActions, valueAt: (x: number) => number) {
  // A drag starts only sideways, so that the sheet still scrolls under a finger that lands on the track.
  const drag = Gesture.Pan()
    .withTestId(label)
    .runOnJS(true)
    .activeOffsetX([-3, 3])
    .failOffsetY([-12, 12])
    .onStart(({ x }) => (actions.begin(), actions.preview(valueAt(x))))
    .onUpdate(({ x }) => actions.preview(valueAt(x)))
    .onEnd((_, released) => (released ? actions.end() : actions.cancel()));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(8)
    .onEnd(({ x }, tapped) => tapped && actions.commit(valueAt(x)));
  return Gesture.Race(drag, tap);
}

export function Slider({ label, value, min, max, suffix = '', actions }: SliderProps) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const travel = Math.max(1, width - THUMB);
  const gesture = useMemo(
    () => gestureFor(label, actions, (x) => Math.round(min + clamp((x - THUMB / 2) / travel, 0, 1) * (max - min))),
    [actions, label, max, min, travel],
  );
  // A slider that goes away under the finger takes its preview with it.
  const { cancel } = actions;
  useEffect(() => cancel, [cancel]);

  const step = (by: number) => actions.commit(clamp(value + by, min, max));
  const keys = {
    onKeyDown(event: { key: string; preventDefault: () => void }) {
      const by = KEY_STEPS[event.key];
      if (by === undefined) return;
      event.preventDefault();
      step(by);
    },
  };
  const left = ((value - min) / (max - min)) * travel;
  const field = label.toLowerCase();
  return (
    <View>
      <View className="flex-row justify-between">
        <Text variant="label" tone="secondary">
          {label}
        </Text>
        <Text variant="label">{`${value}${suffix}`}</Text>
      </View>
      <View className="flex-row items-center">
        <IconButton
          icon="remove"
          label={t('fields.less', { field })}
          disabled={value <= min}
          onPress={() => step(-1)}
        />
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            accessible
            collapsable={false}
            role="slider"
            tabIndex={0}
            aria-label={label}
            aria-valuemin={min}
            aria-valuemax={max}
            aria-valuenow={value}
            aria-valuetext={`${value}${suffix}`}
            accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
            onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 1 : -1)}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            className="h-11 flex-1 justify-center"
            {...keys}
          >
            <View className="h-1.5 rounded-full bg-border" />
            <View className="absolute h-1.5 rounded-full bg-primary" style={{ width: left + THUMB / 2 }} />
            <View className="absolute h-6 w-6 rounded-full border-2 border-surface bg-primary" style={{ left }} />
          </View>
        </GestureDetector>
        <IconButton icon="add" label={t('fields.more', { field })} disabled={value >= max} onPress={() => step(1)} />
      </View>
    </View>
  );
}
