import { Page } from '@/src/components/ui/Page';

export const ArticleScreen = () => <Page title="Article" />;
