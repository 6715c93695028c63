import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';

export function RemedyBanner() {
  const { t } = useTranslation();
  return (
    <View className="mb-2 flex-row items-center justify-center gap-2 bg-text px-4 py-2">
      <Icon name="warning" size={16} tone="surface" />
      <Text variant="label" tone="surface" className="shrink">
        {t('remedies.banner')}
      </Text>
    </View>
  );
}
