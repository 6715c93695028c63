import { Page } from '@/src/components/ui/Page';

export const PaintSetupScreen = () => <Page title="PaintSetup" />;
