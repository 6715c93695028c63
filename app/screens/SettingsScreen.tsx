import { Settings } from '@/src/components/settings/Settings';

export const SettingsScreen = () => <Settings />;
