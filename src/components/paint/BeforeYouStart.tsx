import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { colorName } from '@/src/core/design/color';
import { colorsOf } from '@/src/core/design/palettes';
import type { Design } from '@/src/core/design/schema';
import { lengthText, type Board } from '@/src/core/guide/lengths';

export function BeforeYouStart({ design, board }: { design: Design; board: Board | null }) {
  const { t } = useTranslation();
  const [ground] = colorsOf(design);
  const points = [
    ['color-fill', t('setup.ground', { color: colorName(ground), hex: ground })],
    ['resize', board ? t('setup.straightedge', { length: lengthText(2, board) }) : t('setup.straightedgeAny')],
    ['locate', t('setup.marks')],
    ['square-outline', t('setup.cutting')],
    ['ellipse-outline', t('setup.alreadyCut')],
  ] as const;
  return (
    <Card title={t('setup.before')} icon="hammer">
      {points.map(([icon, text]) => (
        <View key={icon} className="flex-row gap-3">
          <Icon name={icon} tone="secondary" />
          <Text className="flex-1">{text}</Text>
        </View>
      ))}
    </Card>
  );
}
