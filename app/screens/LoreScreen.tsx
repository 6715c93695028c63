import { Page } from '@/src/components/ui/Page';

export const LoreScreen = () => <Page title="Lore" />;
