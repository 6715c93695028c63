import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface CardProps {
  title?: string;
  icon?: IconName;
  children: ReactNode;
}

export function Card({ title, icon, children }: CardProps) {
  return (
    <View className="gap-3 rounded-xl border border-border bg-surface p-4">
      {title !== undefined && (
        <View className="flex-row items-center gap-2">
          {icon && <Icon name={icon} />}
          <Text role="heading" aria-level={2} variant="heading" className="flex-1">
            {title}
          </Text>
        </View>
      )}
      {children}
    </View>
  );
}
