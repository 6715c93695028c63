import { Page } from '@/src/components/ui/Page';

export const AboutScreen = () => <Page title="About" />;
