import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from './Text';

interface EmptyProps {
  picture?: ReactNode;
  title: string;
  hint: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function Empty({ picture, title, hint, children }: EmptyProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-3 p-6"
    >
      {picture}
      <Text role="heading" aria-level={2} variant="title" className="text-center">
        {title}
      </Text>
      <Text tone="secondary" className="max-w-sm text-center">
        {hint}
      </Text>
      <View className="w-full max-w-xs gap-2 pt-2">{children}</View>
    </ScrollView>
  );
}
