import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** A label over a wrapping row of radio buttons. */
export function ChoiceGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View className="gap-1">
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1.5">
        {children}
      </View>
    </View>
  );
}
