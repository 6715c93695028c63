import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  text: string;
  icon?: IconName;
  /** Buttons that act on the notice. */
  children?: ReactNode;
}

export function Notice({ text, icon = 'alert-circle', children }: NoticeProps) {
  return (
    <View className="gap-2 rounded-xl border border-primary/40 bg-primary/10 p-3">
      <View className="flex-row items-center gap-2">
        <Icon name={icon} />
        <Text role="alert" aria-live="polite" variant="small" className="flex-1">
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}
