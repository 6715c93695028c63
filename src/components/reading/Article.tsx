import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import { Missing } from '@/src/components/ui/Missing';
import { Page, PageScroll } from '@/src/components/ui/Page';
import { Text } from '@/src/components/ui/Text';
import { lore, type LoreBlock } from '@/src/core/content/lore';

const BADGES = {
  documented: { icon: 'library', tone: 'primary', look: 'border-primary/10 bg-primary/10' },
  trade_story: { icon: 'pricetag', tone: 'surface', look: 'border-secondary bg-secondary' },
  our_reading: { icon: 'glasses', tone: 'text', look: 'border-secondary bg-surface' },
} as const;

function Block({ text, status, source }: LoreBlock) {
  const { t } = useTranslation();
  const { icon, tone, look } = BADGES[status];
  return (
    <View testID="lore-block">
      <Card>
        <View className={`flex-row items-center gap-1.5 self-start rounded-full border px-2.5 py-1 ${look}`}>
          <Icon name={icon} size={14} tone={tone} />
          <Text variant="tiny" tone={tone}>
            {t(`lore.${status}`)}
          </Text>
        </View>
        <Text variant="book">{text}</Text>
        {source?.split('\n').map((line) => (
          <Text key={line} selectable variant="fine" tone="secondary">
            {`${t('lore.source')}: ${line}`}
          </Text>
        ))}
      </Card>
    </View>
  );
}

export function Article({ id }: { id: string }) {
  const { t } = useTranslation();
  const article = lore().find((one) => one.id === id);
  if (!article) return <Missing title={t('lore.missing')} hint={t('lore.missingHint')} />;
  return (
    <Page title={t('tabs.Lore')}>
      <PageScroll>
        <Text role="heading" aria-level={2} variant="title">
          {article.title}
        </Text>
        {article.blocks.map((block) => (
          <Block key={block.text} {...block} />
        ))}
      </PageScroll>
    </Page>
  );
}
