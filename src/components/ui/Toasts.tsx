import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastProvider } from 'react-native-toast-notifications';
import { Icon } from './Icon';
import { Text } from './Text';

/** Brief messages from `useToast`. They show behind an open sheet, so a sheet shows its own. */
export function Toasts({ children }: { children: ReactNode }) {
  const { top } = useSafeAreaInsets();
  return (
    <ToastProvider
      placement="top"
      offsetTop={top + 56}
      duration={2500}
      swipeEnabled={false}
      renderToast={({ message, type }) => (
        <View className="mx-4 mb-1 flex-row items-center gap-2 rounded-full bg-text px-4 py-2">
          <Icon name={type === 'danger' ? 'alert-circle' : 'checkmark-circle'} size={18} tone="surface" />
          <Text role="alert" aria-live="polite" variant="label" tone="surface" className="shrink">
            {message}
          </Text>
        </View>
      )}
    >
      {children}
    </ToastProvider>
  );
}
