import { Page } from '@/src/components/ui/Page';

export const SettingsScreen = () => <Page title="Settings" />;
